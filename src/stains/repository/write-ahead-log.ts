import type { Logger } from '@/interfaces/logger.interface';
import type { SqlConnection } from '@/interfaces/sql.interface';

/** The write-ahead log keeps deleted text despite secure_delete until it is truncated. */
export async function truncateLog(connection: SqlConnection): Promise<void> {
  await connection.execute({ sql: 'PRAGMA wal_checkpoint(TRUNCATE)' });
}

/**
 * Never rejects, so that a committed write is not reported as failed. Opening the database
 * repeats the attempt.
 */
export async function tryTruncateLog(connection: SqlConnection, logger: Logger): Promise<void> {
  await truncateLog(connection).catch(error => logger.logError('truncateLog', error));
}
