import type { FlashListRef } from '@shopify/flash-list';
import { createContext, type ReactNode, type Ref, use, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Entry } from '@/src/features/dictionary/entry';
import { layout } from '@/src/theme/layout';

import { EntryRow, type EntryRowProps } from './EntryRow';
import { EntryRowPool } from './EntryRowPool';
import { fitEntryRows } from './fitEntryRows';
import { KeyboardSpacer } from './KeyboardSpacer';
import { useLayoutSize } from './useLayoutSize';
import { VirtualList } from './VirtualList';

const NO_ROWS: readonly never[] = [];
/** Used until the list has been measured. */
const ESTIMATED_WINDOW_SHARE = 2 / 3;

/** Updates the header without rendering the FlashList around it, which would measure itself again. */
const HeaderContext = createContext<ReactNode>(null);

function ListHeader() {
  return use(HeaderContext);
}

interface PooledEntryListProps<Row> {
  ref: Ref<FlashListRef<Row>>;
  header: ReactNode;
  rows: readonly Row[];
  getRowProps(row: Row): EntryRowProps;
}

/**
 * A list whose `rows` are replaced at every keystroke. FlashList unmounts the rows that a short
 * result leaves over, and lays out twice when row heights change, so the first screenful is pooled in
 * its header. A spacer stands in for the other rows until the list is scrolled, because FlashList
 * draws a screenful of its data however tall the header is.
 */
export function PooledEntryList<Row extends { entry: Entry }>({
  ref,
  header,
  rows,
  getRowProps,
}: PooledEntryListProps<Row>) {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const { height: listHeight, onLayout } = useLayoutSize();
  const [isScrolled, setIsScrolled] = useState(false);
  const [scrolledRows, setScrolledRows] = useState<readonly Row[]>();
  if (isScrolled && scrolledRows !== rows) setScrolledRows(rows);
  const showsAllRows = scrolledRows === rows;
  const { rowCount, remainingHeight } = fitEntryRows(
    rows,
    listHeight || windowHeight * ESTIMATED_WINDOW_SHARE,
    fontScale,
  );
  const pooledRows = useMemo(
    () => rows.slice(0, rowCount).map(getRowProps),
    [rows, rowCount, getRowProps],
  );

  const headerContent = (
    <>
      {header}
      <EntryRowPool rows={pooledRows} />
      {!showsAllRows && <View style={{ height: remainingHeight }} />}
    </>
  );

  return (
    <View style={layout.fill} onLayout={onLayout}>
      <HeaderContext value={headerContent}>
        <VirtualList
          ref={ref}
          data={showsAllRows ? rows.slice(rowCount) : NO_ROWS}
          ListHeaderComponent={ListHeader}
          ListFooterComponent={KeyboardSpacer}
          renderItem={({ item: row }) => <EntryRow {...getRowProps(row)} />}
          onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        />
      </HeaderContext>
    </View>
  );
}
