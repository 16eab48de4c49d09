import initSqlJs, { type Database, type ParamsObject, type SqlJsStatic } from 'sql.js';
import type { SqlValue } from '@/interfaces/sql.interface';
import type * as SqlModule from '@/lib/sql.module';
import { FileSystemDouble } from './file-system.double';
import { type PlatformName, startNativeRuntime } from './native-runtime';

interface NativeStatement {
  sql: string;
  params: SqlValue[];
}

type NativeCallback = (result: unknown) => void;

const IOS_GENERIC_ERROR_CODE = 5;

export const DATABASE_DIRECTORIES: Record<PlatformName, string> = {
  android: '/app/databases',
  ios: '/app/library/LocalDatabase',
};

const JOURNAL_SUFFIXES: Record<PlatformName, string[]> = {
  android: ['-journal'],
  ios: ['-wal', '-shm'],
};

/** Loads the SQL adapter over an empty database. */
export async function loadSqlDriver(platform: PlatformName) {
  const sqlJs = await initSqlJs();
  const fileSystem = new FileSystemDouble();
  const nativeModule = createNativeModule(platform, sqlJs, fileSystem);
  startNativeRuntime(platform, { RNFSManager: fileSystem, SQLite: nativeModule });
  const { createSqlDriver } = jest.requireActual<typeof SqlModule>('@/lib/sql.module');
  return { driver: createSqlDriver(), fileSystem, nativeModule };
}

function createNativeModule(
  platform: PlatformName,
  sqlJs: SqlJsStatic,
  { paths }: FileSystemDouble
) {
  const executeOnPlatform = platform === 'android' ? executeOnAndroid : executeOnIos;
  let database: Database;

  function createMissingDatabase(name: string): void {
    const filePath = `${DATABASE_DIRECTORIES[platform]}/${name}`;
    if (!paths.has(filePath)) {
      database = new sqlJs.Database();
      ['', ...JOURNAL_SUFFIXES[platform]].forEach(suffix => paths.add(filePath + suffix));
    }
  }

  function executeStatement(statement: NativeStatement) {
    try {
      return { type: 'success', result: executeOnPlatform(database, statement) };
    } catch (error) {
      const code = platform === 'ios' ? IOS_GENERIC_ERROR_CODE : undefined;
      return { type: 'error', result: { message: String(error), code } };
    }
  }

  return {
    open: jest.fn(
      (options: { name: string }, onSuccess: NativeCallback, _onError: NativeCallback) => {
        createMissingDatabase(options.name);
        setImmediate(onSuccess, 'Database opened');
      }
    ),
    close: jest.fn((_options: object, onSuccess: NativeCallback, _onError: NativeCallback) => {
      setImmediate(onSuccess, 'DB closed');
    }),
    // A batch continues after a failed statement on both platforms.
    backgroundExecuteSqlBatch(batch: { executes: NativeStatement[] }, onSuccess: NativeCallback) {
      setImmediate(onSuccess, batch.executes.map(executeStatement));
    },
  };
}

/** Follows SQLitePlugin.java, where the first word of sql selects the binding and the result. */
function executeOnAndroid(database: Database, { sql, params }: NativeStatement) {
  const [firstWord] = sql.trim().toUpperCase().split(/\s/);

  if (['INSERT', 'UPDATE', 'DELETE'].includes(firstWord)) {
    readRows(database, sql, params);
    const changeCount = database.getRowsModified();
    return { rowsAffected: firstWord === 'INSERT' ? Math.min(changeCount, 1) : changeCount };
  }

  const textParams = params.map(value => String(value ?? ''));
  const rows = readRows(database, sql, textParams);
  return rows.length > 0 ? { rows } : {};
}

/** Follows SQLite.m, which binds each number as a double and counts cascaded changes. */
function executeOnIos(database: Database, { sql, params }: NativeStatement) {
  // sql.js binds a whole number as an integer, so the conversion to a double happens in SQL.
  let parameterIndex = 0;
  const sqlWithDoubles = sql.replaceAll('?', () =>
    typeof params[parameterIndex++] === 'number' ? '(? * 1.0)' : '?'
  );

  const initialChangeCount = countTotalChanges(database);
  const rows = readRows(database, sqlWithDoubles, params.map(convertIosParameter));
  return { rows, rowsAffected: countTotalChanges(database) - initialChangeCount };
}

/** Text ends at U+0000, and empty text can be bound through a null pointer. */
function convertIosParameter(value: SqlValue): SqlValue {
  return typeof value === 'string' ? value.split('\0')[0] || null : value;
}

function countTotalChanges(database: Database): number {
  return Number(readRows(database, 'SELECT total_changes() AS count', [])[0].count);
}

/** Runs only the first statement of sql, as both platforms do. */
function readRows(database: Database, sql: string, params: SqlValue[]): ParamsObject[] {
  const statement = database.prepare(sql, params);
  try {
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}
