import type { Logger } from '@/interfaces/logger.interface';
import type { SqlConnection } from '@/interfaces/sql.interface';
import type { Migration } from './migrations';
import { readUnsignedInteger } from './sql-row';

/**
 * Applies each pending migration in one transaction with its user_version. Rejects without
 * writing when a newer version of the app created the database.
 */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly Migration[],
  logger: Logger
): Promise<void> {
  const { rows } = await connection.execute({ sql: 'PRAGMA user_version' });
  const storedVersion = readUnsignedInteger(rows[0], 'user_version');
  if (storedVersion > migrations.length) {
    throw new Error(
      `Unsupported database version: user_version=${storedVersion}, latest=${migrations.length}`
    );
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await connection.executeTransaction([
      ...(await migrations[version](connection, logger)),
      // PRAGMA statements take no bound parameters.
      { sql: `PRAGMA user_version = ${version + 1}` },
    ]);
  }
}
