import { formatReading } from '@/src/pinyin/spelling';

import { useSettings } from './settings';

/** Returns a function that formats a reading in the tone style from Settings. */
export function useFormatReading(): (reading: string) => string {
  const toneStyle = useSettings((settings) => settings.toneStyle);
  return (reading) => formatReading(reading, toneStyle);
}
