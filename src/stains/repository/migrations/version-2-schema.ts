const COPIED_CASE_COLUMNS = `id, created_at, updated_at, last_active_at, state, outcome, stop_reason,
  spot_test, current_step_index, guide_id, stain_id, stain_titles_json, cause, material,
  dry_clean_only, delicate, fresh, treated_with, heat_exposed, previous_case_id, photo_file_name,
  warnings_json, note, guide_json`;

/**
 * SQLite 3.9 cannot drop a column, so cases is rebuilt. Each default is the value for a row of
 * version 1. The default '' is not valid JSON, so a row that is not converted stays unreadable.
 */
export const VERSION_2_SCHEMA = [
  // The long columns come last, so that reading the others never touches an overflow page.
  `CREATE TABLE rebuilt_cases (
    id TEXT PRIMARY KEY NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    last_active_at TEXT NOT NULL,
    away_reminder_at TEXT,
    photo_file_name TEXT,
    state TEXT NOT NULL,
    outcome TEXT,
    stop_reason TEXT,
    human_exposure INTEGER NOT NULL DEFAULT 0,
    spot_test TEXT NOT NULL,
    current_step_index INTEGER NOT NULL,
    guide_id TEXT,
    stain_id TEXT NOT NULL,
    stain_titles_json TEXT NOT NULL,
    cause TEXT NOT NULL,
    item TEXT NOT NULL DEFAULT 'washable',
    material TEXT NOT NULL,
    fibres_json TEXT NOT NULL DEFAULT '[]',
    color TEXT,
    dry_clean_only INTEGER NOT NULL,
    delicate INTEGER NOT NULL,
    fresh INTEGER NOT NULL,
    treated_with TEXT,
    treated_products_json TEXT NOT NULL DEFAULT '[]',
    heat_exposed INTEGER NOT NULL,
    previous_case_id TEXT,
    attempt_number INTEGER NOT NULL DEFAULT 1,
    unchanged_count INTEGER NOT NULL DEFAULT 0,
    previous_agents_json TEXT NOT NULL DEFAULT '[]',
    previous_failed_agents_json TEXT NOT NULL DEFAULT '[]',
    previous_skipped_agents_json TEXT NOT NULL DEFAULT '[]',
    previous_products_json TEXT NOT NULL DEFAULT '[]',
    missing_agents_json TEXT NOT NULL DEFAULT '[]',
    checked_supply_ids_json TEXT NOT NULL DEFAULT '[]',
    warnings_json TEXT NOT NULL,
    given_answers_json TEXT NOT NULL DEFAULT '',
    log_json TEXT NOT NULL DEFAULT '',
    note TEXT NOT NULL,
    guide_json TEXT
  )`,
  `INSERT INTO rebuilt_cases (${COPIED_CASE_COLUMNS})
    SELECT ${COPIED_CASE_COLUMNS} FROM cases ORDER BY rowid`,
  'DROP TABLE cases',
  'ALTER TABLE rebuilt_cases RENAME TO cases',
  'CREATE INDEX cases_by_created_at ON cases (created_at)',
  'CREATE INDEX cases_by_state ON cases (state, created_at)',
  'CREATE INDEX cases_by_previous_case_id ON cases (previous_case_id)',
  'CREATE INDEX cases_with_away_reminder ON cases (id) WHERE away_reminder_at IS NOT NULL',
  'ALTER TABLE timers ADD COLUMN duration_seconds INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE timers ADD COLUMN max_duration_seconds INTEGER',
  'ALTER TABLE timers ADD COLUMN soak_started_at TEXT',
  "ALTER TABLE favourites ADD COLUMN draft_json TEXT NOT NULL DEFAULT ''",
  `CREATE TABLE preferences (
    name TEXT PRIMARY KEY NOT NULL,
    value_json TEXT NOT NULL
  )`,
];
