export interface Sharing {
  /** Opens the share sheet. A browser without one copies the text instead. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  /** Hands a UTF-8 text file to another app, or downloads it in a browser. */
  exportTextFile(fileName: string, text: string): Promise<void>;
}
