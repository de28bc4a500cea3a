import { z } from 'zod';

const MAX_LIST_NAME_LENGTH = 40;

/** Pasted names carry line breaks, tabs, zero-width spaces and decomposed accents. */
function normalizeListName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();
}

export const listNameSchema = z
  .string()
  .transform(normalizeListName)
  .refine((name) => name !== '', 'Give the list a name.')
  .refine(
    (name) => Array.from(name).length <= MAX_LIST_NAME_LENGTH,
    `Use ${MAX_LIST_NAME_LENGTH} characters or fewer.`,
  );

/** Fits a name that comes from a file. */
export function truncateListName(name: string): string {
  return Array.from(normalizeListName(name)).slice(0, MAX_LIST_NAME_LENGTH).join('').trim();
}
