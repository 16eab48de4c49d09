import type { Logger } from '@/interfaces/logger.interface';
import type { SqlConnection } from '@/interfaces/sql.interface';
import type { CaseRepository } from '@/stains/interfaces/repository.interface';
import { readCase, readCaseReference, readCaseSummary } from './case-row';
import {
  buildDeleteStatements,
  buildIdCondition,
  buildInsertCaseStatement,
  buildPostInsertStatements,
  buildProgressStatements,
} from './case-statements';
import { readUnsignedInteger, tryReadRow } from './sql-row';
import { buildPlaceholders, buildUpdateStatement } from './sql-statements';
import { tryTruncateLog } from './write-ahead-log';

const FINAL_STATE_CONDITION = "state IN ('completed', 'stopped')";

/** Android binds every parameter of a SELECT as text, so that 20 arrives as '20'. */
const INTEGER_PLACEHOLDER = 'CAST(? AS INTEGER)';

export function createCaseRepository(connection: SqlConnection, logger: Logger): CaseRepository {
  return {
    async findCase(caseId) {
      const { rows } = await connection.execute({
        sql: 'SELECT * FROM cases WHERE id = ?',
        parameters: [caseId],
      });
      return rows.length === 0 ? null : readCase(rows[0]);
    },

    async listCaseSummaries({ state, requiresStartedSoak, limit, offset }) {
      const conditions = [
        ...(state === null ? [] : ['state = ?']),
        ...(requiresStartedSoak ? ['soak_started_at IS NOT NULL'] : []),
      ];
      const { rows } = await connection.execute({
        sql: `SELECT * FROM cases LEFT JOIN timers ON timers.case_id = cases.id
          ${conditions.length === 0 ? '' : `WHERE ${conditions.join(' AND ')}`}
          ORDER BY created_at DESC, cases.rowid DESC
          LIMIT ${INTEGER_PLACEHOLDER} OFFSET ${INTEGER_PLACEHOLDER}`,
        parameters: state === null ? [limit, offset] : [state, limit, offset],
      });
      return rows.map(
        row =>
          tryReadRow(row, readCaseSummary, logger) ?? { id: String(row.id), state: 'unreadable' }
      );
    },

    async findNextCaseId(caseId) {
      const { rows } = await connection.execute({
        sql: 'SELECT id FROM cases WHERE previous_case_id = ? ORDER BY rowid DESC LIMIT 1',
        parameters: [caseId],
      });
      return rows.length === 0 ? null : String(rows[0].id);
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

    async listAwayReminderCaseIds() {
      const { rows } = await connection.execute({
        sql: 'SELECT id FROM cases WHERE away_reminder_at IS NOT NULL',
      });
      return rows.map(row => String(row.id));
    },

    async insertCase(stainCase, options = {}) {
      const deletions = options.deletedCaseId ? buildDeleteStatements([options.deletedCaseId]) : [];
      const results = await connection.executeTransaction([
        ...deletions,
        buildInsertCaseStatement(stainCase),
        ...buildPostInsertStatements(stainCase.id, options),
      ]);
      if (deletions.length > 0) {
        await tryTruncateLog(connection, logger);
      }
      return results[deletions.length].rowsAffected > 0 ? 'created' : 'limit_reached';
    },

    async updateProgress(stainCase, timer) {
      await connection.executeTransaction(buildProgressStatements(stainCase, timer));
    },

    async updateNote({ id, note, updatedAt }) {
      const row = { note, updated_at: updatedAt };
      await connection.execute(buildUpdateStatement('cases', row, buildIdCondition(id)));
      await tryTruncateLog(connection, logger);
    },

    async updatePhoto({ id, photoUri, updatedAt }) {
      const row = { photo_file_name: photoUri, updated_at: updatedAt };
      await connection.execute(buildUpdateStatement('cases', row, buildIdCondition(id)));
    },

    async deleteCases(caseIds) {
      const { rows } = await connection.execute({
        sql: `SELECT id, photo_file_name FROM cases WHERE id IN (${buildPlaceholders(caseIds)})`,
        parameters: caseIds,
      });
      await connection.executeTransaction(buildDeleteStatements(caseIds));
      await tryTruncateLog(connection, logger);
      return rows.map(readCaseReference);
    },
  };
}
