import type { Logger } from '@/interfaces/logger.interface';
import type { SqlConnection, SqlDriver } from '@/interfaces/sql.interface';
import { DatabaseOpenError } from '@/interfaces/storage-error.interface';
import { migrateDatabase } from './migrate-database';
import { MIGRATIONS } from './migrations';
import { tryTruncateLog } from './write-ahead-log';

export type LazyConnection = SqlConnection & Pick<SqlDriver, 'deleteDatabase'>;

/** Shares one call of load among all callers. After a rejection, the next caller loads again. */
function memoizeUntilRejected<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let result: Promise<Value> | null = null;
  return () => {
    result ??= load().catch(error => {
      result = null;
      throw error;
    });
    return result;
  };
}

function createConnectionLoader(driver: SqlDriver, logger: Logger): () => Promise<SqlConnection> {
  // Memoized separately, so that retrying a failed migration does not open a second connection.
  const getOpenConnection = memoizeUntilRejected(() => driver.openConnection());

  async function openAndMigrate(): Promise<SqlConnection> {
    const connection = await getOpenConnection();
    await connection.execute({ sql: 'PRAGMA secure_delete = ON' });
    await migrateDatabase(connection, MIGRATIONS, logger);
    // Enabled after migrating: rebuilding a referenced table requires foreign_keys to be off.
    await connection.execute({ sql: 'PRAGMA foreign_keys = ON' });
    await tryTruncateLog(connection, logger);
    return connection;
  }

  return memoizeUntilRejected(() =>
    openAndMigrate().catch(error => {
      throw new DatabaseOpenError(String(error));
    })
  );
}

/** Returns a connection that opens and migrates the database before its first statement. */
export function createLazyConnection(driver: SqlDriver, logger: Logger): LazyConnection {
  let getMigratedConnection = createConnectionLoader(driver, logger);

  return {
    async execute(statement) {
      const connection = await getMigratedConnection();
      return connection.execute(statement);
    },
    async executeTransaction(statements) {
      const connection = await getMigratedConnection();
      return connection.executeTransaction(statements);
    },
    deleteDatabase() {
      // Replaced first, so that a statement issued during the deletion runs on the new database.
      getMigratedConnection = createConnectionLoader(driver, logger);
      return driver.deleteDatabase();
    },
  };
}
