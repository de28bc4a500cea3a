/** Soft hyphens, zero-width characters, direction marks and variation selectors. */
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|[\ufe00-\ufe0f]/g;
const APOSTROPHE_PATTERN = /[‘’‛ʼʻ′`´｀]/g;
/** Everything but letters, digits, accents, apostrophes and hyphens separates words. */
const SEPARATOR_PATTERN = /[^\p{L}\p{N}\u0300-\u036f'-]+/gu;
/** Apostrophes and hyphens at the edge of a word are quotes and dashes. */
const WORD_EDGE_PATTERN = /(^| )['\u0300-\u036f-]+|['-]+(?= |$)/g;

/**
 * Reduces what keyboards and pasting produce to lower-case, decomposed text whose only separators
 * are single spaces, and apostrophes and hyphens inside words.
 */
export function normalizeText(text: string): string {
  return (
    text
      .replace(INVISIBLE_PATTERN, '')
      .replace(APOSTROPHE_PATTERN, "'")
      .normalize('NFKD')
      .toLowerCase()
      // Chinese textbooks print Pinyin with the single-storey letters of the phonetic alphabet.
      .replaceAll('ɑ', 'a')
      .replaceAll('ɡ', 'g')
      // CC-CEDICT spells ü as u:, which only follows l and n.
      .replace(/([ln]u):/g, '$1\u0308')
      .replace(SEPARATOR_PATTERN, ' ')
      .replace(WORD_EDGE_PATTERN, ' ')
      .replace(/ +/g, ' ')
      .trim()
  );
}

/** True when `text` shows nothing on screen. */
export function isBlank(text: string): boolean {
  return text.replace(INVISIBLE_PATTERN, '').trim() === '';
}
