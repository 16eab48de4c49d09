import { MAX_CASE_COUNT } from '@/constants/limits';
import type { Logger } from '@/interfaces/logger.interface';
import type { SqlConnection, SqlStatement } from '@/interfaces/sql.interface';
import type { Case } from '@/stains/interfaces/case.interface';
import type { CaseRepository } from '@/stains/interfaces/repository.interface';
import {
  buildCaseRow,
  buildProgressRow,
  readCase,
  readCaseReference,
  readCaseSummary,
} from './case-row';
import { readUnsignedInteger, tryReadRow } from './sql-row';
import { buildSaveTimerStatement, TIMER_COLUMNS } from './timer-row';
import { tryTruncateLog } from './write-ahead-log';

const FINAL_STATE_CONDITION = "state IN ('completed', 'stopped')";

/** Android binds every parameter of a SELECT as text, so that 20 arrives as '20'. */
const INTEGER_PLACEHOLDER = 'CAST(? AS INTEGER)';

/** iOS can bind an empty string as NULL. */
const NOTE_PLACEHOLDER = "COALESCE(?, '')";

function buildPlaceholders(count: number): string {
  return Array(count).fill('?').join(', ');
}

function buildInsertStatement(stainCase: Case): SqlStatement {
  const row = buildCaseRow(stainCase);
  const columns = Object.keys(row);
  return {
    sql: `INSERT INTO cases (${columns.join(', ')}, note)
      SELECT ${buildPlaceholders(columns.length)}, ${NOTE_PLACEHOLDER}
      WHERE (SELECT COUNT(*) FROM cases) < ${MAX_CASE_COUNT}`,
    parameters: [...Object.values(row), stainCase.note],
  };
}

function buildUpdateProgressStatement(stainCase: Case): SqlStatement {
  const row = buildProgressRow(stainCase);
  const assignments = Object.keys(row).map(column => `${column} = ?`);
  return {
    sql: `UPDATE cases SET ${assignments.join(', ')} WHERE id = ?`,
    parameters: [...Object.values(row), stainCase.id],
  };
}

export function createCaseRepository(connection: SqlConnection, logger: Logger): CaseRepository {
  return {
    async findCase(caseId) {
      const { rows } = await connection.execute({
        sql: 'SELECT * FROM cases WHERE id = ?',
        parameters: [caseId],
      });
      return rows.length === 0 ? null : readCase(rows[0]);
    },

    async listCaseSummaries({ state, limit, offset }) {
      const { rows } = await connection.execute({
        sql: `SELECT cases.*, ${TIMER_COLUMNS}
          FROM cases LEFT JOIN timers ON timers.case_id = cases.id
          ${state === null ? '' : 'WHERE state = ?'}
          ORDER BY created_at DESC, cases.rowid DESC
          LIMIT ${INTEGER_PLACEHOLDER} OFFSET ${INTEGER_PLACEHOLDER}`,
        parameters: state === null ? [limit, offset] : [state, limit, offset],
      });
      return rows.map(
        row =>
          tryReadRow(row, readCaseSummary, logger) ?? { id: String(row.id), state: 'unreadable' }
      );
    },

    async hasLaterAttempt(caseId) {
      const { rows } = await connection.execute({
        sql: 'SELECT 1 FROM cases WHERE previous_case_id = ? LIMIT 1',
        parameters: [caseId],
      });
      return rows.length > 0;
    },

    async countCases() {
      const { rows } = await connection.execute({
        sql: 'SELECT COUNT(*) AS case_count FROM cases',
      });
      return readUnsignedInteger(rows[0], 'case_count');
    },

    async listOldestFinalCaseIds(limit) {
      const { rows } = await connection.execute({
        sql: `SELECT id FROM cases WHERE ${FINAL_STATE_CONDITION}
          ORDER BY created_at, rowid LIMIT ${INTEGER_PLACEHOLDER}`,
        parameters: [limit],
      });
      return rows.map(row => String(row.id));
    },

    async listPhotoFileNames() {
      const { rows } = await connection.execute({
        sql: 'SELECT photo_file_name FROM cases WHERE photo_file_name IS NOT NULL',
      });
      return rows.map(row => String(row.photo_file_name));
    },

    async insertCase(stainCase) {
      const { rowsAffected } = await connection.execute(buildInsertStatement(stainCase));
      return rowsAffected > 0 ? 'created' : 'limit_reached';
    },

    async updateProgress(stainCase, timer) {
      await connection.executeTransaction([
        buildUpdateProgressStatement(stainCase),
        timer === null
          ? { sql: 'DELETE FROM timers WHERE case_id = ?', parameters: [stainCase.id] }
          : buildSaveTimerStatement(timer),
      ]);
    },

    async updateNote({ id, note, updatedAt }) {
      await connection.execute({
        sql: `UPDATE cases SET note = ${NOTE_PLACEHOLDER}, updated_at = ? WHERE id = ?`,
        parameters: [note, updatedAt, id],
      });
      await tryTruncateLog(connection, logger);
    },

    async updatePhoto({ id, photoUri, updatedAt }) {
      await connection.execute({
        sql: 'UPDATE cases SET photo_file_name = ?, updated_at = ? WHERE id = ?',
        parameters: [photoUri, updatedAt, id],
      });
    },

    async deleteCases(caseIds) {
      const placeholders = buildPlaceholders(caseIds.length);
      const { rows } = await connection.execute({
        sql: `SELECT id, photo_file_name FROM cases WHERE id IN (${placeholders})`,
        parameters: caseIds,
      });
      await connection.executeTransaction([
        { sql: `DELETE FROM timers WHERE case_id IN (${placeholders})`, parameters: caseIds },
        { sql: `DELETE FROM cases WHERE id IN (${placeholders})`, parameters: caseIds },
      ]);
      await tryTruncateLog(connection, logger);
      return rows.map(readCaseReference);
    },
  };
}
