import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { createDatabase } from '@/src/device/database/database';

/** Real SQLite in memory. `initialSql` runs before the app's migrations. */
export function createMemoryDatabase(initialSql = '') {
  return createDatabase(async () => {
    const sqlite = new (await initSqlJs()).Database();
    sqlite.exec(initialSql);

    async function getAllAsync(sql, params) {
      const [result] = sqlite.exec(sql, params);
      return (result?.values ?? []).map((values) =>
        Object.fromEntries(result.columns.map((column, index) => [column, values[index]])),
      );
    }

    return { execAsync: async (sql) => void sqlite.exec(sql), runAsync: getAllAsync, getAllAsync };
  });
}
