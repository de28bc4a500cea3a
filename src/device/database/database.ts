import { MIGRATIONS } from './migrations';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export interface Queryable {
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends Queryable {
  run(sql: string, params?: SqlValue[]): Promise<unknown>;
}

export interface Database extends Queryable {
  /** Runs `work` in a transaction, which is rolled back if `work` throws. */
  transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after SQLITE_FULL or SQLITE_IOERR, and ROLLBACK then fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqlConnection): Promise<SqlConnection> {
  await connection.execAsync('PRAGMA foreign_keys = ON');
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const pendingMigrations = MIGRATIONS.filter(({ version }) => version > (row?.user_version ?? 0));
  for (const { version, sql } of pendingMigrations) {
    await runInTransaction(connection, () =>
      connection.execAsync(`${sql}; PRAGMA user_version = ${version}`),
    );
  }
  return connection;
}

/**
 * Statements share one connection, so they are queued: otherwise a rollback would discard an
 * unrelated concurrent write, and a read could see uncommitted rows.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  let connectionPromise: Promise<SqlConnection> | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();

  function getConnection(): Promise<SqlConnection> {
    connectionPromise ??= openConnection().then(applyMigrations);
    return connectionPromise;
  }

  function enqueueTask<Result>(task: (connection: SqlConnection) => Promise<Result>) {
    const result = queueTail.then(getConnection).then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    query: (sql, params = []) => enqueueTask((connection) => connection.getAllAsync(sql, params)),
    transact: (work) =>
      enqueueTask((connection) =>
        runInTransaction(connection, () =>
          work({
            query: (sql, params = []) => connection.getAllAsync(sql, params),
            run: (sql, params = []) => connection.runAsync(sql, params),
          }),
        ),
      ),
  };
}
