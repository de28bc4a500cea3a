declare module 'wink-lemmatizer' {
  const lemmatizer: Record<'adjective' | 'noun' | 'verb', (word: string) => string>;
  export default lemmatizer;
}

declare module 'wink-lexicon' {
  /** WordNet's words, and its irregular forms with their base forms. */
  const lexicon: {
    wnWords: Record<string, number>;
    wnAdjectiveExceptions: Record<string, string>;
    wnNounExceptions: Record<string, string>;
    wnVerbExceptions: Record<string, string>;
  };
  export default lexicon;
}

declare module 'american-british-english-translator' {
  /** `details` is the other dialect's spelling of a word spelled in the dialect of `options`. */
  export function translateWord(
    word: string,
    options: { american?: boolean; british?: boolean; spelling: boolean; showall: boolean },
  ): Record<string, { details: string }>;
}
