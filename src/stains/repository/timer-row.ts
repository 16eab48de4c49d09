import type { SqlRow, SqlStatement } from '@/interfaces/sql.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { buildRow, readEntity, type ColumnMap } from './column-map';
import {
  createNullableReader,
  readBoolean,
  readNullableText,
  readText,
  readTimestamp,
  readUnsignedInteger,
} from './sql-row';
import { buildInsertStatement, type SqlCondition } from './sql-statements';

const TIMER_COLUMNS: ColumnMap<Omit<Timer, 'running'>> = {
  caseId: ['case_id', readText],
  stepId: ['step_id', readText],
  endsAt: ['ends_at', createNullableReader(readTimestamp)],
  remainingSeconds: ['remaining_seconds', readUnsignedInteger],
  durationSeconds: ['duration_seconds', readUnsignedInteger],
  maxDurationSeconds: ['max_duration_seconds', createNullableReader(readUnsignedInteger)],
  soakStartedAt: ['soak_started_at', createNullableReader(readTimestamp)],
  reminderEnabled: ['reminder_enabled', readBoolean],
  reminderId: ['reminder_id', readNullableText],
};

export function readTimer(row: SqlRow): Timer {
  const timer = readEntity(row, TIMER_COLUMNS);
  return { ...timer, running: timer.endsAt !== null };
}

export function buildSaveTimerStatement(timer: Timer, condition?: SqlCondition): SqlStatement {
  const row = buildRow(timer, TIMER_COLUMNS);
  return buildInsertStatement('INSERT OR REPLACE', 'timers', row, condition);
}
