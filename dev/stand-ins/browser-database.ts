import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type { SqlDriver } from '@/interfaces/sql.interface';
import { createSqlJsDriver } from './sql-js-driver';

const STORAGE_KEY = 'database';

const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });

/** Stores the database file in IndexedDB after each write, so that it survives a reload. */
export function createPersistentDriver(): SqlDriver {
  return createSqlJsDriver({
    openDatabase: async () => new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY)),
    deleteDatabase: () => del(STORAGE_KEY),
    onWrite: database => set(STORAGE_KEY, database.export()),
  });
}

/** All connections share one database, which is lost on reload. */
export function createTemporaryDriver(): SqlDriver {
  return createSqlJsDriver({
    openDatabase: async () => new sqlJs.Database(),
    deleteDatabase: async () => undefined,
  });
}
