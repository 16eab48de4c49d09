import type { SqlStatement } from '@/interfaces/sql.interface';

export async function buildVersion1Statements(): Promise<SqlStatement[]> {
  return [
    // note and guide_json come last, so that a list query never reads a row's overflow pages.
    `CREATE TABLE cases (
      id TEXT PRIMARY KEY NOT NULL,
      created_at TEXT NOT NULL,
      state TEXT NOT NULL,
      outcome TEXT,
      current_step_index INTEGER NOT NULL,
      step_count INTEGER NOT NULL,
      material TEXT NOT NULL,
      stain_id TEXT NOT NULL,
      stain_titles_json TEXT NOT NULL,
      cause TEXT NOT NULL,
      dry_clean_only INTEGER NOT NULL,
      delicate INTEGER NOT NULL,
      fresh INTEGER NOT NULL,
      treated_with TEXT,
      heat_exposed INTEGER NOT NULL,
      previous_case_id TEXT,
      updated_at TEXT NOT NULL,
      last_active_at TEXT NOT NULL,
      guide_id TEXT,
      uses_alternative INTEGER NOT NULL,
      spot_test TEXT NOT NULL,
      stop_reason TEXT,
      photo_file_name TEXT,
      warnings_json TEXT NOT NULL,
      used_agents_json TEXT NOT NULL,
      completed_step_ids_json TEXT NOT NULL,
      note TEXT NOT NULL,
      guide_json TEXT
    )`,
    'CREATE INDEX cases_by_created_at ON cases (created_at)',
    'CREATE INDEX cases_by_state ON cases (state, created_at)',
    'CREATE INDEX cases_by_previous_case_id ON cases (previous_case_id)',
    `CREATE TABLE timers (
      case_id TEXT PRIMARY KEY NOT NULL REFERENCES cases (id),
      step_id TEXT NOT NULL,
      ends_at TEXT,
      remaining_seconds INTEGER NOT NULL,
      reminder_enabled INTEGER NOT NULL,
      reminder_id TEXT
    )`,
    `CREATE TABLE favourites (
      guide_id TEXT PRIMARY KEY NOT NULL,
      added_at TEXT NOT NULL
    )`,
  ].map(sql => ({ sql }));
}
