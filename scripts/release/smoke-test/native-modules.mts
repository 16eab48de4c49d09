import { randomBytes } from 'node:crypto';
import type { Database, SqlValue } from 'sql.js';
import { createStub } from './stub.mjs';

interface NativeStatement {
  sql: string;
  params: SqlValue[];
}

type NativeCallback = (result: unknown) => void;

const WINDOW = { x: 0, y: 0, width: 390, height: 844, scale: 3, fontScale: 1 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Libraries take another code path when one of these exists, and on a phone none does. */
const ABSENT_MODULE_PATTERN = /^(Expo|UIManager$)/;
/** Every method of these returns a promise. */
const ASYNC_MODULE_NAMES = ['NotifeeApiModule', 'RNFSManager'];

function createSqliteModule(database: Database) {
  function executeStatement({ sql, params }: NativeStatement) {
    const rows: object[] = [];
    database.each(
      sql,
      params,
      row => rows.push(row),
      () => {}
    );
    return { type: 'success', result: { rows, rowsAffected: database.getRowsModified() } };
  }

  return {
    open: (_options: object, onSuccess: NativeCallback) => setImmediate(onSuccess, 'opened'),
    backgroundExecuteSqlBatch: (
      batch: { executes: NativeStatement[] },
      onSuccess: NativeCallback
    ) => setImmediate(onSuccess, batch.executes.map(executeStatement)),
  };
}

/** The constants and results that the bundle reads. Every other native method does nothing. */
function createModuleMembers(database: Database): Record<string, object | undefined> {
  return {
    AppState: { initialAppState: 'active' },
    DeviceInfo: { Dimensions: { window: WINDOW, screen: WINDOW } },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: { now: Date.now, timeOrigin: Date.now },
    NotifeeApiModule: {
      getInitialNotification: async () => null,
      getNotificationSettings: async () => ({ authorizationStatus: 1, android: { alarm: 1 } }),
    },
    PlatformConstants: {
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
      Version: 36,
      osVersion: '26.0',
    },
    RNCSafeAreaContext: { initialWindowMetrics: { frame: WINDOW, insets: INSETS } },
    RNFSManager: {
      RNFSCachesDirectoryPath: '/caches',
      RNFSDocumentDirectoryPath: '/documents',
      RNFSLibraryDirectoryPath: '/library',
      RNFSTemporaryDirectoryPath: '/temporary',
    },
    RNGestureHandlerModule: { installUIRuntimeBindings: () => true },
    RNGetRandomValues: {
      getRandomBase64: (byteCount: number) => randomBytes(byteCount).toString('base64'),
    },
    RNLocalize: { getLocales: () => [{ languageCode: 'en', countryCode: 'GB' }] },
    SourceCode: { scriptURL: 'file:///app.bundle' },
    SQLite: createSqliteModule(database),
  };
}

/** Returns the global through which React Native finds a native module. */
export function createNativeModuleProxy(database: Database): object {
  const membersByName = createModuleMembers(database);

  function createModule(name: string): object {
    const members = membersByName[name] ?? {};
    const fallback = ASYNC_MODULE_NAMES.includes(name) ? async () => [] : undefined;
    return createStub({ ...members, getConstants: () => members }, fallback);
  }

  return new Proxy(
    {},
    {
      get: (_target, name: string) =>
        ABSENT_MODULE_PATTERN.test(name) ? null : createModule(name),
    }
  );
}
