import lemmatizer from 'wink-lemmatizer';
import lexicon from 'wink-lexicon';

import { ENGLISH_SYNONYMS } from './englishSynonyms';

/** Such a word doubles its consonant before an ending: hop, hopping. */
const SHORT_SYLLABLE_PATTERN = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

/** Spells `word` with each regular ending. WordNet lists doubled consonants as irregular. */
function listRegularForms(word: string): string[] {
  const stem = word.replace(/e$/, '').replace(/(?<=[^aeiou])y$/, 'i');
  const plurals = /(s|x|z|ch|sh|[^aeiou]y)$/.test(word) ? [`${stem}es`] : [`${word}s`];
  if (word.endsWith('o')) plurals.push(`${word}es`);
  if (word.endsWith('man')) plurals.push(word.replace(/man$/, 'men'));
  const participle = `${word.replace(/(?<=.[^eoy])e$/, '')}ing`;
  return [...plurals, participle, `${stem}ed`, `${stem}er`, `${stem}est`];
}

function listLemmas(form: string): string[] {
  const lemmas = [lemmatizer.verb(form), lemmatizer.noun(form)];
  const adjective = lemmatizer.adjective(form);
  // "Stranger" and "number" are nouns far more often than they are comparatives.
  const isNoun = lemmatizer.noun(`${form}s`) === form;
  if (!isNoun || !form.startsWith(adjective)) lemmas.push(adjective);
  // The lemmatizer reads "hoping" as "hop". An undoubled consonant means that an e was dropped.
  return lemmas.map((lemma) => {
    const hasPlainEnding = ['ed', 'ing', 'er', 'est'].some((ending) => form === lemma + ending);
    return hasPlainEnding && SHORT_SYLLABLE_PATTERN.test(lemma) ? `${lemma}e` : lemma;
  });
}

/**
 * Maps the words of `vocabulary` and their inflected forms to base forms. The lemmatizer knows
 * each word's class, so "corner" is not a form of "corn", nor "news" of "new".
 */
export function buildBaseForms(vocabulary: ReadonlySet<string>): Map<string, string[]> {
  const words = [...vocabulary, ...ENGLISH_SYNONYMS.keys()];
  const forms = new Set([
    ...words,
    ...words.filter((word) => word.length > 1).flatMap(listRegularForms),
    ...Object.keys(lexicon.wnVerbExceptions),
    ...Object.keys(lexicon.wnNounExceptions),
    ...Object.keys(lexicon.wnAdjectiveExceptions),
  ]);
  const baseFormsByForm = new Map<string, string[]>();
  for (const form of forms) {
    const lemmas = listLemmas(form);
    const synonyms = [form, ...lemmas].flatMap((word) => ENGLISH_SYNONYMS.get(word) ?? []);
    const baseForms = [...new Set([...lemmas, ...synonyms])].filter(
      (baseForm) => baseForm !== form && baseForm.length > 1 && vocabulary.has(baseForm),
    );
    if (baseForms.length > 0) baseFormsByForm.set(form, baseForms);
    else if (vocabulary.has(form)) baseFormsByForm.set(form, [form]);
  }
  return baseFormsByForm;
}
