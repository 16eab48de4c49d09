import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import SQLite, {
  type ResultSet,
  type SQLError,
  type SQLiteDatabase,
  type Transaction,
} from 'react-native-sqlite-storage';
import { createTaskQueue } from '@/helpers/task-queue.helper';
import type { SqlDriver, SqlResult, SqlStatement, SqlValue } from '@/interfaces/sql.interface';
import { deleteFile } from './file.module';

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

/** Where the library stores a database whose location is 'default'. */
const DATABASE_DIRECTORY =
  Platform.OS === 'ios'
    ? `${RNFS.LibraryDirectoryPath}/LocalDatabase`
    : `${RNFS.DocumentDirectoryPath}/../databases`;

/** The database comes first: after an interruption, SQLite discards a journal that has none. */
const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

/** iOS invokes neither callback when sqlite3_open_v2 fails. */
const OPEN_TIMEOUT_MS = 10_000;

/** Uses the callback API, because in promise mode openDatabase resolves even when it fails. */
export function createSqlDriver(): SqlDriver {
  // The library refuses to close a database while a statement runs.
  const queue = createTaskQueue();
  let openedDatabase: SQLiteDatabase | null = null;

  function enqueueWhileOpen<Result>(
    database: SQLiteDatabase,
    task: () => Promise<Result>
  ): Promise<Result> {
    return queue.enqueue(async () => {
      // The library would hold the statement until the next open and run it on the new database.
      if (database !== openedDatabase) {
        throw new Error(`Connection is closed: name=${DATABASE_NAME}`);
      }
      return task();
    });
  }

  return {
    openConnection: () =>
      queue.enqueue(async () => {
        openedDatabase ??= await openDatabase();
        const database = openedDatabase;
        return {
          execute: statement =>
            enqueueWhileOpen(database, () => executeStatement(database, statement)),
          executeTransaction: statements =>
            enqueueWhileOpen(database, () => executeTransaction(database, statements)),
        };
      }),
    deleteDatabase: () =>
      queue.enqueue(async () => {
        const database = openedDatabase;
        // The library treats the database as closed even when closing fails.
        openedDatabase = null;
        if (database !== null) {
          await closeDatabase(database);
        }
        await deleteDatabaseFiles();
      }),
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

function closeDatabase(database: SQLiteDatabase): Promise<void> {
  return new Promise((resolve, reject) => {
    // The library does not pass the native error on.
    database.close(resolve, () => reject(new Error(`Closing failed: name=${DATABASE_NAME}`)));
  });
}

/**
 * Replaces the library's deleteDatabase, which fails for a missing file. On iOS it also ignores a
 * failed deletion and leaves the -wal file, which holds the latest notes.
 */
async function deleteDatabaseFiles(): Promise<void> {
  for (const suffix of DATABASE_FILE_SUFFIXES) {
    await deleteFile(DATABASE_DIRECTORY, DATABASE_NAME + suffix);
  }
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
      (error: SQLError) => reject(convertError(error, sql))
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
      error => reject(convertError(error, statements[results.length]?.sql)),
      () => resolve(results)
    );
  });
}

function convertResultSet({ rows, rowsAffected }: ResultSet): SqlResult {
  return { rows: rows.raw(), rowsAffected };
}

/**
 * Statement errors are plain objects, and their code is always 0 on Android. The parameters of sql
 * are omitted, because they can hold a note.
 */
function convertError({ message }: SQLError, sql = 'none'): Error {
  return new Error(`SQLite error: ${message}, sql=${sql}`);
}
