import type { Entry } from '@/src/features/dictionary/entry';
import { spacing } from '@/src/theme/metrics';
import { getRowHanziSize, HANZI_LINE_HEIGHT_RATIO, textVariants } from '@/src/theme/typography';

type RowEntry = Pick<Entry, 'hanzi' | 'isLocked'>;

export const ROW_BORDER_WIDTH = 1;
export const ROW_LINE_GAP = 2;

/** A lower bound for the height of an `EntryRow`: its padding, characters and one line of English. */
function getMinRowHeight({ hanzi, isLocked }: RowEntry, fontScale: number): number {
  const hanziHeight = Math.floor(getRowHanziSize(hanzi) * HANZI_LINE_HEIGHT_RATIO);
  const senseHeight = isLocked ? 0 : textVariants.small.lineHeight;
  const fixedHeight = 2 * spacing.control + ROW_BORDER_WIDTH + (isLocked ? 0 : ROW_LINE_GAP);
  // Android does not enlarge all text by `fontScale`, so only a reduction can be relied on.
  return fixedHeight + (hanziHeight + senseHeight) * Math.min(fontScale, 1);
}

/** Returns how many of `rows` are sure to fill `viewportHeight`, and the least height of the others. */
export function fitEntryRows(
  rows: readonly { entry: RowEntry }[],
  viewportHeight: number,
  fontScale: number,
): { rowCount: number; remainingHeight: number } {
  let rowCount = 0;
  let filledHeight = 0;
  let remainingHeight = 0;
  for (const { entry } of rows) {
    const rowHeight = getMinRowHeight(entry, fontScale);
    if (filledHeight > viewportHeight) {
      remainingHeight += rowHeight;
    } else {
      rowCount++;
      filledHeight += rowHeight;
    }
  }
  return { rowCount, remainingHeight };
}
