import type { Logger } from '@/interfaces/logger.interface';
import type { SqlConnection } from '@/interfaces/sql.interface';
import type { TimerRepository } from '@/stains/interfaces/repository.interface';
import { tryReadRow } from './sql-row';
import { buildSaveTimerStatement, readTimer } from './timer-row';

export function createTimerRepository(connection: SqlConnection, logger: Logger): TimerRepository {
  return {
    async findTimer(caseId) {
      const { rows } = await connection.execute({
        sql: 'SELECT * FROM timers WHERE case_id = ?',
        parameters: [caseId],
      });
      return rows.length === 0 ? null : readTimer(rows[0]);
    },

    async listRunningTimers() {
      const { rows } = await connection.execute({
        sql: `SELECT timers.* FROM timers JOIN cases ON cases.id = timers.case_id
          WHERE ends_at IS NOT NULL AND state = 'in_progress'`,
      });
      return rows.flatMap(row => tryReadRow(row, readTimer, logger) ?? []);
    },

    async saveTimer(timer) {
      await connection.execute(buildSaveTimerStatement(timer));
    },
  };
}
