import type { Queryable, SqlValue } from './database';

/**
 * Runs a query that selects `json_group_array(…) AS json`. One value crosses the native bridge
 * much faster than thousands of rows.
 */
export async function queryJsonArray<Item>(
  database: Queryable,
  sql: string,
  params?: SqlValue[],
): Promise<Item[]> {
  const [row] = await database.query<{ json: string }>(sql, params);
  return JSON.parse(row?.json ?? '[]') as Item[];
}
