import { extractHanzi } from '@/src/pinyin/reading';
import { Converter } from 'opencc-js';

import type { CompiledEntry } from '../dictionary/compiledDictionary';

const UNIFIED_IDEOGRAPHS = { first: 0x4e00, last: 0x9fff };

/**
 * Maps traditional and variant characters to the simplified ones of `entries`. A character that
 * both scripts use (乾, 著) is not mapped: words that have it are indexed under both spellings.
 */
export function buildSimplifiedCharacters(entries: readonly CompiledEntry[]): Map<string, string> {
  const headwordCharacters = new Set(entries.flatMap((entry) => extractHanzi(entry.hanzi)));
  const simplifiedCharacters = new Map<string, string>();

  function addMapping(traditional: string, simplified = ''): void {
    if (headwordCharacters.has(traditional) || simplifiedCharacters.has(traditional)) return;
    if (headwordCharacters.has(simplified)) simplifiedCharacters.set(traditional, simplified);
  }

  for (const region of ['tw', 'hk'] as const) {
    const simplify = Converter({ from: region, to: 'cn' });
    for (let code = UNIFIED_IDEOGRAPHS.first; code <= UNIFIED_IDEOGRAPHS.last; code++) {
      const character = String.fromCodePoint(code);
      addMapping(character, simplify(character));
    }
  }
  for (const { hanzi, traditionalForms } of entries) {
    const characters = extractHanzi(hanzi);
    for (const form of traditionalForms) {
      extractHanzi(form).forEach((character, index) => addMapping(character, characters[index]));
    }
  }
  return simplifiedCharacters;
}
