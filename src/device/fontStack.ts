/** A phone takes one family, and falls back to its system fonts, which cover Chinese. */
export function createFontStack(families: readonly [string, ...string[]]): string {
  return families[0];
}
