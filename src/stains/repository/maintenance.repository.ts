import type { MaintenanceRepository } from '@/stains/interfaces/repository.interface';
import type { LazyConnection } from './lazy-connection';
import { truncateLog } from './write-ahead-log';

export function createMaintenanceRepository(connection: LazyConnection): MaintenanceRepository {
  return {
    async deleteAllRows() {
      await connection.executeTransaction([
        { sql: 'DELETE FROM timers' },
        { sql: 'DELETE FROM cases' },
        { sql: 'DELETE FROM favourites' },
        { sql: 'DELETE FROM preferences' },
      ]);
    },

    async compactDatabase() {
      await connection.execute({ sql: 'VACUUM' });
      await truncateLog(connection);
    },

    deleteDatabase: () => connection.deleteDatabase(),
  };
}
