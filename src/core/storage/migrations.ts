/** Migration N takes `user_version` from N to N + 1. Released entries never change. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE change_sets (
    log_id TEXT NOT NULL,
    device_id TEXT NOT NULL,
    sequence INTEGER NOT NULL,
    collection TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    attachment_changes TEXT,
    is_pending INTEGER NOT NULL,
    body BLOB,
    UNIQUE (log_id, device_id, sequence)
  );
  CREATE INDEX change_sets_by_entity ON change_sets (entity_id);
  CREATE INDEX pending_change_sets ON change_sets (log_id) WHERE is_pending = 1;

  CREATE TABLE entities (
    id TEXT PRIMARY KEY,
    log_id TEXT NOT NULL,
    collection TEXT NOT NULL,
    body BLOB NOT NULL
  );
  CREATE INDEX entities_by_collection ON entities (collection, log_id);

  CREATE TABLE summary_pages (
    log_id TEXT NOT NULL,
    page_index INTEGER NOT NULL,
    body BLOB NOT NULL,
    PRIMARY KEY (log_id, page_index)
  );

  CREATE TABLE key_slots (id TEXT PRIMARY KEY, version TEXT NOT NULL, body TEXT NOT NULL);

  CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    log_id TEXT NOT NULL,
    entity_id TEXT,
    size INTEGER NOT NULL,
    hash TEXT NOT NULL,
    is_removed INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE local_values (name TEXT PRIMARY KEY, body TEXT NOT NULL);

  CREATE TABLE local_secrets (
    log_id TEXT NOT NULL,
    name TEXT NOT NULL,
    body BLOB NOT NULL,
    PRIMARY KEY (log_id, name)
  );
  `,
];
