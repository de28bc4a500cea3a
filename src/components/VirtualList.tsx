import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useDeferredValue, useState } from 'react';

const RESTING_DRAW_DISTANCE = 1;
const SCROLLING_DRAW_DISTANCE = 250;
const KEEP_SCROLL_OFFSET = { disabled: true };
/** The default of two rows a batch lays the first screenful out six times. */
const DRAW_IN_ONE_BATCH = { initialDrawBatchSize: 20 };

/** A FlashList that draws no rows beyond the screen until it is scrolled, so it opens sooner. */
export function VirtualList<Item>({
  onScroll,
  ...listProps
}: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const [isScrolled, setIsScrolled] = useState(false);
  // The rows that scroll into view are drawn before those beyond them.
  const drawsAhead = useDeferredValue(isScrolled);
  return (
    <FlashList
      drawDistance={drawsAhead ? SCROLLING_DRAW_DISTANCE : RESTING_DRAW_DISTANCE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      overrideProps={DRAW_IN_ONE_BATCH}
      // iOS ignores a tap on the status bar when more than one list claims it.
      scrollsToTop={isScrolled}
      onScroll={(event) => {
        setIsScrolled(event.nativeEvent.contentOffset.y > 0);
        onScroll?.(event);
      }}
      {...listProps}
    />
  );
}
