const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
const MAX_IMPORT_ROW_COUNT = 20_000;

/** Its message is written for the user. */
export class ImportRefusedError extends Error {}

export function checkByteCount(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new ImportRefusedError('That is over the 5 MB limit. Split it into smaller parts.');
  }
}

export function checkRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new ImportRefusedError(
      'That is over the limit of 20,000 rows. Split it into smaller parts.',
    );
  }
}

export function checkImportText(text: string): void {
  checkByteCount(text.length);
  checkByteCount(new TextEncoder().encode(text).length);
  // Decoding UTF-16 or GBK as UTF-8 leaves NUL or replacement characters.
  if (text.includes('\0') || text.includes('\ufffd')) {
    throw new ImportRefusedError(
      "This isn't UTF-8 text. Save it as UTF-8 text or CSV and try again.",
    );
  }
  checkRowCount(text.split(/[\r\n]+/).filter((line) => line.trim() !== '').length);
}
