import { translateWord } from 'american-british-english-translator';

/** Model-written: spellings that the translator package lacks and no suffix rule gives. */
const IRREGULAR_SPELLINGS = {
  doughnut: 'donut',
  enquire: 'inquire',
  enquiry: 'inquiry',
  kerb: 'curb',
  maths: 'math',
  mum: 'mom',
  whisky: 'whiskey',
};

function translateSpelling(word: string, dialect: 'american' | 'british'): string | undefined {
  const translations = translateWord(word, { [dialect]: true, spelling: true, showall: true });
  return Object.values(translations)[0]?.details;
}

/** Maps British spellings to American ones, for each of `words` that has two spellings. */
export function buildAmericanSpellings(words: ReadonlySet<string>): Map<string, string> {
  const spellings = new Map(Object.entries(IRREGULAR_SPELLINGS));
  for (const word of words) {
    const american = translateSpelling(word, 'british');
    // The suffix -ize is productive, so no list holds every verb that has it.
    const british =
      translateSpelling(word, 'american') ??
      word.replace(/(?<=.{3})iz(e[dsr]?|ing|ations?)$/, 'is$1');
    if (american) spellings.set(word, american);
    else if (british !== word) spellings.set(british, word);
  }
  return spellings;
}
