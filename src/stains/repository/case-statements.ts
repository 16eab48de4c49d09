import { MAX_CASE_COUNT } from '@/constants/limits';
import type { SqlStatement } from '@/interfaces/sql.interface';
import type { Case } from '@/stains/interfaces/case.interface';
import type { InsertCaseOptions } from '@/stains/interfaces/repository.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { CASE_COLUMNS, PROGRESS_COLUMNS } from './case-row';
import { buildRow } from './column-map';
import {
  buildInsertStatement,
  buildPlaceholders,
  buildUpdateStatement,
  type SqlCondition,
} from './sql-statements';
import { buildSaveTimerStatement } from './timer-row';

const BELOW_LIMIT_CONDITION: SqlCondition = {
  sql: `(SELECT COUNT(*) FROM cases) < ${MAX_CASE_COUNT}`,
  parameters: [],
};

const CASE_EXISTS_SQL = 'EXISTS (SELECT 1 FROM cases WHERE id = ?)';

export function buildIdCondition(caseId: string): SqlCondition {
  return { sql: 'id = ?', parameters: [caseId] };
}

/** Links each following case to the predecessor of the deleted one. */
export function buildDeleteStatements(caseIds: string[]): SqlStatement[] {
  const placeholders = buildPlaceholders(caseIds);
  return [
    ...caseIds.map(caseId => ({
      sql: `UPDATE cases SET previous_case_id = (SELECT previous_case_id FROM cases WHERE id = ?)
        WHERE previous_case_id = ?`,
      parameters: [caseId, caseId],
    })),
    { sql: `DELETE FROM timers WHERE case_id IN (${placeholders})`, parameters: caseIds },
    { sql: `DELETE FROM cases WHERE id IN (${placeholders})`, parameters: caseIds },
  ];
}

export function buildProgressStatements(stainCase: Case, timer: Timer | null): SqlStatement[] {
  const row = buildRow(stainCase, PROGRESS_COLUMNS);
  return [
    buildUpdateStatement('cases', row, buildIdCondition(stainCase.id)),
    timer === null
      ? { sql: 'DELETE FROM timers WHERE case_id = ?', parameters: [stainCase.id] }
      : buildSaveTimerStatement(timer),
  ];
}

export function buildInsertCaseStatement(stainCase: Case): SqlStatement {
  const row = buildRow(stainCase, CASE_COLUMNS);
  return buildInsertStatement('INSERT', 'cases', row, BELOW_LIMIT_CONDITION);
}

/** Returns statements that write nothing unless the case with newCaseId was inserted. */
export function buildPostInsertStatements(
  newCaseId: string,
  { stoppedCase, timer }: InsertCaseOptions
): SqlStatement[] {
  const statements: SqlStatement[] = [];
  if (stoppedCase) {
    const parameters = [stoppedCase.id, newCaseId];
    statements.push(
      buildUpdateStatement('cases', buildRow(stoppedCase, PROGRESS_COLUMNS), {
        sql: `id = ? AND ${CASE_EXISTS_SQL}`,
        parameters,
      }),
      { sql: `DELETE FROM timers WHERE case_id = ? AND ${CASE_EXISTS_SQL}`, parameters }
    );
  }
  if (timer) {
    statements.push(
      buildSaveTimerStatement(timer, { sql: CASE_EXISTS_SQL, parameters: [newCaseId] })
    );
  }
  return statements;
}
