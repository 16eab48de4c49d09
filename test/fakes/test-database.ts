import initSqlJs, { type Database } from 'sql.js';
import type { SqlDriver, SqlStatement } from '@/interfaces/sql.interface';
import type { Repositories } from '@/stains/interfaces/repository.interface';
import { createSqlRepositories } from '@/stains/repository/sql-repositories';
import { createSqlJsDriver } from '../../dev/stand-ins/sql-js-driver';
import { createFakeLogger } from './fake-logger';

/** Fails inside SQLite, so that an enclosing transaction really rolls back. */
export const FAILING_STATEMENT: SqlStatement = { sql: 'SELECT * FROM injected_failure' };

export async function createTestDatabase(file?: Uint8Array): Promise<Database> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(file);
}

/** Returns a driver for database that runs the result of intercept in place of each statement. */
export function createTestDriver(
  database: Database,
  intercept: (statement: SqlStatement) => SqlStatement = statement => statement
): SqlDriver {
  let currentDatabase = database;
  const driver = createSqlJsDriver({
    openDatabase: async () => currentDatabase,
    async deleteDatabase() {
      currentDatabase = await createTestDatabase();
    },
  });
  return {
    ...driver,
    async openConnection() {
      const connection = await driver.openConnection();
      return {
        execute: statement => connection.execute(intercept(statement)),
        executeTransaction: statements => connection.executeTransaction(statements.map(intercept)),
      };
    },
  };
}

export async function createSqliteRepositories(): Promise<Repositories> {
  return createSqlRepositories(createTestDriver(await createTestDatabase()), createFakeLogger());
}

/** Returns a driver that appends each statement to statements. */
export function createRecordingDriver(database: Database, statements: SqlStatement[]): SqlDriver {
  return createTestDriver(database, statement => {
    statements.push(statement);
    return statement;
  });
}

/** Returns a driver on which each statement that matches sqlPattern fails. */
export function createFailingDriver(database: Database, sqlPattern: RegExp): SqlDriver {
  return createTestDriver(database, statement =>
    sqlPattern.test(statement.sql) ? FAILING_STATEMENT : statement
  );
}

/** Returns the first column of each row. */
export function queryColumn(database: Database, sql: string): unknown[] {
  return database.exec(sql).flatMap(result => result.values.map(([value]) => value));
}
