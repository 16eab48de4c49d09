import type { Database, ParamsObject } from 'sql.js';
import { createTaskQueue } from '@/helpers/task-queue.helper';
import type {
  SqlConnection,
  SqlDriver,
  SqlResult,
  SqlRow,
  SqlStatement,
  SqlValue,
} from '@/interfaces/sql.interface';
import type { TaskQueue } from '@/interfaces/task-queue.interface';

interface SqlJsDriverOptions {
  openDatabase: () => Promise<Database>;
  /** Makes the next call of openDatabase return an empty database. */
  deleteDatabase: () => Promise<void>;
  /** Runs after each committed write, before its promise resolves. May call database.export(). */
  onWrite?: (database: Database) => Promise<void>;
}

const ROW_CHANGE_PATTERN = /^\s*(INSERT|UPDATE|DELETE)\b/i;
const QUERY_PATTERN = /^\s*(SELECT|PRAGMA)\b/i;
const CONNECTION_PRAGMA_PATTERN = /^\s*PRAGMA (foreign_keys|secure_delete) =/i;

/** Mirrors Android, which binds text unless the statement starts with INSERT, UPDATE or DELETE. */
function convertToAndroidText(value: SqlValue): string {
  return String(value ?? '');
}

function convertRow(values: ParamsObject): SqlRow {
  const row: SqlRow = {};
  for (const [column, value] of Object.entries(values)) {
    // The native library returns a BLOB as Base64 text.
    row[column] = value instanceof Uint8Array ? btoa(String.fromCharCode(...value)) : value;
  }
  return row;
}

function runStatement(database: Database, { sql, parameters = [] }: SqlStatement): SqlResult {
  const changesRows = ROW_CHANGE_PATTERN.test(sql);
  const statement = database.prepare(sql);
  try {
    statement.bind(changesRows ? parameters : parameters.map(convertToAndroidText));
    const rows: SqlRow[] = [];
    while (statement.step()) {
      rows.push(convertRow(statement.getAsObject()));
    }
    return { rows, rowsAffected: changesRows ? database.getRowsModified() : 0 };
  } finally {
    statement.free();
  }
}

function runTransaction(database: Database, statements: SqlStatement[]): SqlResult[] {
  database.run('BEGIN');
  try {
    const results = statements.map(statement => runStatement(database, statement));
    database.run('COMMIT');
    return results;
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  }
}

function createConnection(
  database: Database,
  queue: TaskQueue,
  onWrite: SqlJsDriverOptions['onWrite']
): SqlConnection {
  const connectionPragmas: string[] = [];

  async function reportWrite(): Promise<void> {
    try {
      await onWrite?.(database);
    } finally {
      // database.export() reopens the connection, which resets its PRAGMAs.
      connectionPragmas.forEach(sql => database.run(sql));
    }
  }

  return {
    execute: statement =>
      queue.enqueue(async () => {
        const result = runStatement(database, statement);
        if (CONNECTION_PRAGMA_PATTERN.test(statement.sql)) {
          connectionPragmas.push(statement.sql);
        }
        if (!QUERY_PATTERN.test(statement.sql)) {
          await reportWrite();
        }
        return result;
      }),
    executeTransaction: statements =>
      queue.enqueue(async () => {
        const results = runTransaction(database, statements);
        await reportWrite();
        return results;
      }),
  };
}

/** Runs the app's SQL on sql.js, in the browser or in Node. */
export function createSqlJsDriver({
  openDatabase,
  deleteDatabase,
  onWrite,
}: SqlJsDriverOptions): SqlDriver {
  const queue = createTaskQueue();
  let database: Database | null = null;

  return {
    openConnection: () =>
      queue.enqueue(async () => {
        database ??= await openDatabase();
        return createConnection(database, queue, onWrite);
      }),
    deleteDatabase: () =>
      queue.enqueue(async () => {
        database?.close();
        database = null;
        await deleteDatabase();
      }),
  };
}
