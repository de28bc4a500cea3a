import type { IndexRange } from '@/src/features/search/markMatch';
import { useSettings } from '@/src/features/settings/settings';
import { formatReading, locateSyllables } from '@/src/pinyin/spelling';

import type { AppTextProps } from './AppText';
import { MarkedText } from './MarkedText';

interface PinyinTextProps extends AppTextProps {
  reading: string;
  markedSyllables?: IndexRange;
}

export function PinyinText({ reading, markedSyllables, ...textProps }: PinyinTextProps) {
  const toneStyle = useSettings((settings) => settings.toneStyle);
  return (
    <MarkedText
      text={formatReading(reading, toneStyle)}
      markedRanges={markedSyllables && [locateSyllables(reading, toneStyle, markedSyllables)]}
      {...textProps}
    />
  );
}
