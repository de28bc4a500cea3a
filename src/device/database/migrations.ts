/**
 * Released migrations never change; a schema change is a new version. Times are Unix milliseconds.
 * `entry_id` has no foreign key, because entries live in replaceable content packs.
 */
export const MIGRATIONS = [
  {
    version: 1,
    sql: `
      CREATE TABLE lookups (
        id TEXT PRIMARY KEY,
        entry_id TEXT NOT NULL,
        viewed_at INTEGER NOT NULL
      );
      CREATE TABLE recordings (
        id TEXT PRIMARY KEY,
        entry_id TEXT NOT NULL,
        file_path TEXT NOT NULL,
        duration_ms INTEGER NOT NULL,
        pitch_summary TEXT,
        created_at INTEGER NOT NULL
      );
      CREATE INDEX recordings_by_entry ON recordings (entry_id);
      CREATE TABLE study_lists (
        id TEXT PRIMARY KEY,
        name TEXT NOT NULL,
        ready_made_id TEXT,
        position INTEGER NOT NULL,
        created_at INTEGER NOT NULL,
        updated_at INTEGER NOT NULL
      );
      CREATE TABLE list_items (
        list_id TEXT NOT NULL REFERENCES study_lists (id) ON DELETE CASCADE,
        entry_id TEXT NOT NULL,
        position INTEGER NOT NULL,
        added_at INTEGER NOT NULL,
        PRIMARY KEY (list_id, entry_id)
      ) WITHOUT ROWID;
      CREATE INDEX list_items_by_entry ON list_items (entry_id);
      CREATE TABLE leitner_cards (
        entry_id TEXT PRIMARY KEY,
        box INTEGER NOT NULL CHECK (box BETWEEN 1 AND 5),
        due_at INTEGER NOT NULL,
        last_reviewed_at INTEGER,
        lapses INTEGER NOT NULL
      ) WITHOUT ROWID;
      CREATE TABLE quiz_results (
        id TEXT PRIMARY KEY,
        source TEXT NOT NULL,
        type TEXT NOT NULL,
        question_count INTEGER NOT NULL,
        correct INTEGER NOT NULL,
        seconds_per_question INTEGER,
        duration_ms INTEGER NOT NULL,
        taken_at INTEGER NOT NULL,
        missed_entry_ids TEXT NOT NULL
      );
      CREATE INDEX quiz_results_by_time ON quiz_results (taken_at);
      CREATE TABLE entitlements (
        product_id TEXT PRIMARY KEY,
        owned INTEGER NOT NULL,
        transaction_id TEXT,
        verified_at TEXT
      );
      CREATE TABLE installed_packs (
        id TEXT PRIMARY KEY,
        version INTEGER NOT NULL,
        directory TEXT NOT NULL
      )`,
  },
];
