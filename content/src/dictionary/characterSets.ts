import { extractHanzi, isHanzi } from '@/src/pinyin/reading';
import { Converter } from 'opencc-js/t2cn';

export const convertToSimplified = Converter({ from: 't', to: 'cn' });

/** OpenCC converts these, but each is also a simplified character in one reading: 乾 qián. */
const SHARED_CHARACTERS = '乾薹吒徵夥於袷拚';

function decodeGb2312Hanzi(): string[] {
  const bytes: number[] = [];
  for (let leadByte = 0xb0; leadByte <= 0xf7; leadByte++) {
    for (let trailByte = 0xa1; trailByte <= 0xfe; trailByte++) bytes.push(leadByte, trailByte);
  }
  return extractHanzi(new TextDecoder('gb18030').decode(Uint8Array.from(bytes)));
}

/** The 6,763 Chinese characters of GB 2312. */
export const GB2312_HANZI: ReadonlySet<string> = new Set(decodeGb2312Hanzi());

function isConvertedByOpenCc(character: string): boolean {
  return convertToSimplified(character) !== character;
}

const STANDARD_HANZI: ReadonlySet<string> = new Set(
  [...GB2312_HANZI].filter(
    (character) => !isConvertedByOpenCc(character) || SHARED_CHARACTERS.includes(character),
  ),
);

export function isTraditional(character: string): boolean {
  return !STANDARD_HANZI.has(character) && isHanzi(character) && isConvertedByOpenCc(character);
}

export function containsHanzi(text: string): boolean {
  return /\p{Script=Han}/u.test(text);
}

/** True when every Chinese character of `text` is a simplified character of GB 2312. */
export function hasOnlyStandardHanzi(text: string): boolean {
  return extractHanzi(text).every((character) => STANDARD_HANZI.has(character));
}
