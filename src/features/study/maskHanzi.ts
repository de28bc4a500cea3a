/** Hides the characters in a sense such as "used in 蝴蝶", which would give the answer away. */
export function maskHanzi(sense: string): string {
  return sense.replace(/\p{Script=Han}+/gu, '…');
}
