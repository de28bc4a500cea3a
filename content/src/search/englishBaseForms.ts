import lemmatizer from 'wink-lemmatizer';
import lexicon from 'wink-lexicon';

import { BRITISH_WORDS } from './britishEnglish';

const WORD_CLASSES = ['verb', 'noun', 'adjective'] as const;

/** Spells `word` with each regular ending. WordNet lists doubled consonants as irregular. */
function listRegularForms(word: string): string[] {
  const stem = word.replace(/e$/, '').replace(/(?<=[^aeiou])y$/, 'i');
  const plurals = /(s|x|z|ch|sh|[^aeiou]y)$/.test(word) ? [`${stem}es`] : [`${word}s`];
  if (word.endsWith('o')) plurals.push(`${word}es`);
  if (word.endsWith('man')) plurals.push(word.replace(/man$/, 'men'));
  const participle = `${word.replace(/(?<=.[^eoy])e$/, '')}ing`;
  return [...plurals, participle, `${stem}ed`, `${stem}er`, `${stem}est`];
}

/**
 * Maps the words of `vocabulary` and their inflected forms to base forms. The lemmatizer knows
 * each word's class, so "corner" is not a form of "corn", nor "news" of "new".
 */
export function buildBaseForms(vocabulary: ReadonlySet<string>): Map<string, string[]> {
  const words = [...vocabulary, ...BRITISH_WORDS.keys()];
  const forms = new Set([
    ...words,
    ...words.filter((word) => word.length > 1).flatMap(listRegularForms),
    ...Object.keys(lexicon.wnVerbExceptions),
    ...Object.keys(lexicon.wnNounExceptions),
    ...Object.keys(lexicon.wnAdjectiveExceptions),
  ]);
  const baseFormsByForm = new Map<string, string[]>();
  for (const form of forms) {
    const lemmas = WORD_CLASSES.map((wordClass) => lemmatizer[wordClass](form));
    const americanWords = [form, ...lemmas].flatMap((word) => BRITISH_WORDS.get(word) ?? []);
    const baseForms = [...new Set([...lemmas, ...americanWords])].filter(
      (baseForm) => baseForm !== form && baseForm.length > 1 && vocabulary.has(baseForm),
    );
    if (baseForms.length > 0) baseFormsByForm.set(form, baseForms);
    else if (vocabulary.has(form)) baseFormsByForm.set(form, [form]);
  }
  return baseFormsByForm;
}
