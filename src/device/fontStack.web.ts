/** A computer may have no Chinese system font to fall back to. */
export function createFontStack(families: readonly [string, ...string[]]): string {
  return families.join(', ');
}
