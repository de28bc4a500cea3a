const NUMBER_NAMES = new Map<number, string>([
  ...'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
    .split(' ')
    .entries(),
  [20, 'twenty'],
  [30, 'thirty'],
  [40, 'forty'],
  [50, 'fifty'],
  [60, 'sixty'],
  [70, 'seventy'],
  [80, 'eighty'],
  [90, 'ninety'],
  [100, 'hundred'],
  [1000, 'thousand'],
  [10_000, 'ten thousand'],
]);

/** Senses spell numbers out, so a query of only "6" is read as "six". Other text is unchanged. */
export function spellNumber(text: string): string {
  return /^\d+$/.test(text) ? (NUMBER_NAMES.get(Number(text)) ?? text) : text;
}
