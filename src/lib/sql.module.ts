import SQLite, {
  type ResultSet,
  type SQLError,
  type SQLiteDatabase,
  type Transaction,
} from 'react-native-sqlite-storage';
import type { SqlDriver, SqlResult, SqlStatement, SqlValue } from '@/interfaces/sql.interface';

declare module 'react-native-sqlite-storage' {
  interface SQLiteDatabase {
    /** The published types give both callbacks a leading Transaction, which is never passed. */
    executeSql(
      sql: string,
      parameters: SqlValue[] | undefined,
      onSuccess: (resultSet: ResultSet) => void,
      onError: (error: SQLError) => void
    ): void;
  }
}

const DATABASE_NAME = 'unblot.db';

/** iOS invokes neither callback when sqlite3_open_v2 fails. */
const OPEN_TIMEOUT_MS = 10_000;

/** Uses the callback API, because in promise mode openDatabase resolves even when it fails. */
export function createSqlDriver(): SqlDriver {
  return {
    async openConnection() {
      const database = await openDatabase();
      return {
        execute: statement => executeStatement(database, statement),
        executeTransaction: statements => executeTransaction(database, statements),
      };
    },
  };
}

function openDatabase(): Promise<SQLiteDatabase> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(new Error(`Opening ${DATABASE_NAME} timed out: timeoutMs=${OPEN_TIMEOUT_MS}`));
    }, OPEN_TIMEOUT_MS);

    SQLite.openDatabase(
      // On iOS, 'default' is the only location that the library excludes from backups.
      { name: DATABASE_NAME, location: 'default' },
      database => {
        clearTimeout(timeoutId);
        resolve(database);
      },
      error => {
        clearTimeout(timeoutId);
        reject(convertError(error));
      }
    );
  });
}

function executeStatement(
  database: SQLiteDatabase,
  { sql, parameters }: SqlStatement
): Promise<SqlResult> {
  return new Promise((resolve, reject) => {
    database.executeSql(
      sql,
      parameters,
      (resultSet: ResultSet) => resolve(convertResultSet(resultSet)),
      (error: SQLError) => reject(convertError(error))
    );
  });
}

/**
 * Queues each statement from the success callback of the previous one. Statements queued together
 * form one native batch, which continues after an error. If that error has already rolled the
 * transaction back, as SQLITE_FULL can, the rest of the batch would be committed on its own.
 */
function executeTransaction(
  database: SQLiteDatabase,
  statements: SqlStatement[]
): Promise<SqlResult[]> {
  const results: SqlResult[] = [];

  // Must stay synchronous: the library commits as soon as a callback returns with an empty queue.
  function queueNextStatement(transaction: Transaction): void {
    if (results.length === statements.length) {
      return;
    }
    const { sql, parameters } = statements[results.length];
    transaction.executeSql(sql, parameters, (_transaction, resultSet) => {
      results.push(convertResultSet(resultSet));
      queueNextStatement(transaction);
    });
  }

  return new Promise((resolve, reject) => {
    database.transaction(
      queueNextStatement,
      error => reject(convertError(error)),
      () => resolve(results)
    );
  });
}

function convertResultSet({ rows, rowsAffected }: ResultSet): SqlResult {
  return { rows: rows.raw(), rowsAffected };
}

/** Statement errors are plain objects, and their code is always 0 on Android. */
function convertError({ message }: SQLError): Error {
  return new Error(`SQLite error: ${message}`);
}
