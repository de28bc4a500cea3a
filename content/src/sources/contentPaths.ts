import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');
export const TABLES_DIRECTORY = path.join(REPOSITORY_ROOT, 'content/tables');
export const CACHE_DIRECTORY = path.join(REPOSITORY_ROOT, 'content/.cache');
export const RELEASE_PACKS_DIRECTORY = path.join(REPOSITORY_ROOT, 'content/packs');
