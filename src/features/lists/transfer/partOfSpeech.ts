const CHINESE_NAME =
  '(?:形容|[专專]有?名|助[动動]|能[愿願][动動]?|[数數]量|[拟擬象][声聲]|方位|[离離]合|[名动動形副代数數量介连連助叹嘆])[词詞]?|[成短][语語]|[前后後][缀綴]';
const CHINESE_LABEL = String.raw`(?:${CHINESE_NAME})(?: ?[/／、,，] ?(?:${CHINESE_NAME})){0,3}`;
const BRACKETED_LABEL = String.raw`[(（[［【〔〈]${CHINESE_LABEL}[)）\]］】〕〉]`;
const SLASHED_LABEL = String.raw`(?<!\p{Script=Han})(?:${CHINESE_NAME}) ?[/／] ?${CHINESE_LABEL}\s`;
const DOTTED_LABEL = String.raw`(?<!\p{Script=Han})${CHINESE_LABEL}\. ?(?=\p{Script=Han})`;
/** Any abbreviation with a full stop, or a common name without one. */
const ENGLISH_LABEL = String.raw`[a-z]{1,6}\.|(?:[nvmp]|v[it]|v-?[oc]|sv|mw|adj|adv|aux|conj|part|prep|pron|noun|verb|adjective|adverb|particle|pronoun|preposition|conjunction|measure word)(?![\p{L}\p{M}\d])`;

const CHINESE_LABEL_PATTERN = new RegExp(`^${CHINESE_LABEL}$`);
const BRACKETED_LABEL_PATTERN = new RegExp(`^${BRACKETED_LABEL}$`);
const PUNCTUATED_LABEL_PATTERN = new RegExp(
  [BRACKETED_LABEL, SLASHED_LABEL, DOTTED_LABEL].join('|'),
  'gu',
);
const LEADING_LABELS_PATTERN = new RegExp(
  String.raw`^(?:[^\p{L}\d]{0,4}(?:${ENGLISH_LABEL}|${CHINESE_LABEL}(?!\p{Script=Han}))){1,4}`,
  'iu',
);

/** True for 名, 名词 and 动/名. The first two are also dictionary words. */
export function isPartOfSpeech(hanzi: string): boolean {
  return CHINESE_LABEL_PATTERN.test(hanzi);
}

export function isBracketedPartOfSpeech(cell: string): boolean {
  return BRACKETED_LABEL_PATTERN.test(cell);
}

/** Removes "（名）", "【动】", "动/名" and "名.", unless `cell` has no other Chinese characters. */
export function removePunctuatedPartsOfSpeech(cell: string): string {
  const text = cell.replace(PUNCTUATED_LABEL_PATTERN, ' ');
  return text !== cell && /\p{Script=Han}/u.test(text) ? text : cell;
}

/** Removes labels such as "v.", "[v./n.]" and "动" from the start of `text`. */
export function removeLeadingPartsOfSpeech(text: string): string {
  return text.replace(LEADING_LABELS_PATTERN, '');
}
