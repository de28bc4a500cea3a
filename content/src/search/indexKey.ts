import type { KeyTableName } from '@/src/features/search/searchIndex';

/** One key under which an entry is found. */
export interface IndexKey {
  table: KeyTableName;
  key: string;
  /** 0 for a perfect match; see `PostingFields`. */
  grade: number;
}
