import type { SqlRow, SqlStatement } from '@/interfaces/sql.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import {
  readBoolean,
  readNullableText,
  readText,
  readTimestamp,
  readUnsignedInteger,
} from './sql-row';

export const TIMER_COLUMNS =
  'case_id, step_id, ends_at, remaining_seconds, reminder_enabled, reminder_id';

export function readTimer(row: SqlRow): Timer {
  const endsAt = row.ends_at === null ? null : readTimestamp(row, 'ends_at');
  return {
    caseId: readText(row, 'case_id'),
    stepId: readText(row, 'step_id'),
    endsAt,
    remainingSeconds: readUnsignedInteger(row, 'remaining_seconds'),
    running: endsAt !== null,
    reminderEnabled: readBoolean(row, 'reminder_enabled'),
    reminderId: readNullableText(row, 'reminder_id'),
  };
}

export function buildSaveTimerStatement(timer: Timer): SqlStatement {
  return {
    // Not REPLACE INTO: Android binds null and numbers only after INSERT, UPDATE or DELETE.
    sql: `INSERT OR REPLACE INTO timers (${TIMER_COLUMNS}) VALUES (?, ?, ?, ?, ?, ?)`,
    parameters: [
      timer.caseId,
      timer.stepId,
      timer.endsAt,
      timer.remainingSeconds,
      Number(timer.reminderEnabled),
      timer.reminderId,
    ],
  };
}
