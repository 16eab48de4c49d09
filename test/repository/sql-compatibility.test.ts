import type { SqlStatement } from '@/interfaces/sql.interface';
import type { Repositories } from '@/stains/interfaces/repository.interface';
import { createSqlRepositories } from '@/stains/repository/sql-repositories';
import { createFakeLogger } from '../fakes/fake-logger';
import {
  createRecordingDriver,
  createSqliteRepositories,
  createTestDatabase,
  createTestDriver,
} from '../fakes/test-database';
import { loadDatabaseFixture } from '../faults/database-fixture';
import { buildCase, buildTimer, CASE_ID } from '../support/case-builders';
import { buildFavourite } from './stored-data';

/**
 * Keywords, functions and PRAGMAs that SQLite 3.9 (Android 7) supports. sql.js accepts much newer
 * syntax, so check SQLite's release history before extending a list.
 */
const SUPPORTED_KEYWORDS =
  `ADD ALTER AND AS BY CAST COALESCE COLUMN COUNT CREATE DEFAULT DELETE DESC
  DISTINCT DROP EXISTS FROM IGNORE IN INDEX INSERT INSTR INTEGER INTO IS JOIN KEY LEFT LIMIT NOT
  NULL OFFSET ON OR ORDER PRAGMA PRIMARY REFERENCES RENAME REPLACE SELECT SET SUBSTR TABLE TEXT TO
  TRUNCATE UPDATE VACUUM VALUES WHERE`.split(/\s+/);
const SUPPORTED_FUNCTIONS = ['CAST', 'COALESCE', 'COUNT', 'INSTR', 'SUBSTR', 'wal_checkpoint'];
const SUPPORTED_PRAGMAS = ['foreign_keys', 'secure_delete', 'user_version', 'wal_checkpoint'];

function buildMethodCalls({
  cases,
  timers,
  favourites,
  preferences,
  maintenance,
}: Repositories): Record<string, () => Promise<unknown>> {
  const stainCase = buildCase({ note: 'user-value', photoUri: 'user-value' });
  return {
    insertCase: () =>
      cases.insertCase(stainCase, {
        deletedCaseId: 'user-value',
        stoppedCase: buildCase({ id: 'user-value' }),
        timer: buildTimer(),
      }),
    findCase: () => cases.findCase(CASE_ID),
    async listCaseSummaries() {
      await cases.listCaseSummaries({ state: null, limit: 3, offset: 0 });
      await cases.listCaseSummaries({
        state: 'paused',
        requiresStartedSoak: true,
        limit: 3,
        offset: 0,
      });
    },
    findNextCaseId: () => cases.findNextCaseId(CASE_ID),
    listAwayReminderCaseIds: () => cases.listAwayReminderCaseIds(),
    countCases: () => cases.countCases(),
    listOldestFinalCaseIds: () => cases.listOldestFinalCaseIds(3),
    listPhotoFileNames: () => cases.listPhotoFileNames(),
    async updateProgress() {
      await cases.updateProgress(stainCase, buildTimer());
      await cases.updateProgress(stainCase, null);
    },
    updateNote: () => cases.updateNote({ ...stainCase, note: '' }),
    updatePhoto: () => cases.updatePhoto(stainCase),
    saveTimer: () => timers.saveTimer(buildTimer()),
    findTimer: () => timers.findTimer(CASE_ID),
    listRunningTimers: () => timers.listRunningTimers(),
    insertFavourite: () => favourites.insertFavourite(buildFavourite({ stainId: 'user-value' })),
    listFavourites: () => favourites.listFavourites(),
    listFavouriteStainIds: () => favourites.listFavouriteStainIds(),
    hasFavourite: () => favourites.hasFavourite('user-value'),
    countFavourites: () => favourites.countFavourites(),
    deleteFavourite: () => favourites.deleteFavourite('user-value'),
    getPreferences: () => preferences.getPreferences(),
    saveMissingAgents: () => preferences.saveMissingAgents(['ice'], { stainCase, timer: null }),
    saveUnitSystem: () => preferences.saveUnitSystem(null),
    deleteCases: () => cases.deleteCases([CASE_ID]),
    deleteAllRows: () => maintenance.deleteAllRows(),
    compactDatabase: () => maintenance.compactDatabase(),
    deleteDatabase: () => maintenance.deleteDatabase(),
  };
}

test('buildMethodCalls calls every repository method', async () => {
  const repositories = await createSqliteRepositories();

  const methodNames = Object.values(repositories).flatMap(repository => Object.keys(repository));

  expect(Object.keys(buildMethodCalls(repositories)).sort()).toEqual(methodNames.sort());
});

describe('the statements of all migrations and repository methods', () => {
  const statements: SqlStatement[] = [];

  beforeAll(async () => {
    // Only a populated database makes a migration convert rows.
    for (const database of [await createTestDatabase(), await loadDatabaseFixture(1)]) {
      const driver = createRecordingDriver(database, statements);
      const methodCalls = buildMethodCalls(createSqlRepositories(driver, createFakeLogger()));
      for (const callMethod of Object.values(methodCalls)) {
        await callMethod();
      }
    }
  });

  function listMatches(pattern: RegExp): string[] {
    return [...new Set(statements.flatMap(({ sql }) => sql.match(pattern) ?? []))].sort();
  }

  test('use only SQLite 3.9 keywords', () => {
    expect(listMatches(/\b[A-Z_]+\b/g)).toEqual(SUPPORTED_KEYWORDS);
  });

  test('use only SQLite 3.9 functions', () => {
    expect(listMatches(/\w+(?=\()/g)).toEqual(SUPPORTED_FUNCTIONS);
  });

  test('use only SQLite 3.9 PRAGMAs', () => {
    expect(listMatches(/(?<=PRAGMA )\w+/g)).toEqual(SUPPORTED_PRAGMAS);
  });

  test.each([
    ['boolean literal (SQLite 3.23)', /\b(true|false)\b/gi],
    ['row value comparison (SQLite 3.15)', /,\s*\w+\)\s*([<>=]|IN\b)/g],
    ['UPDATE FROM (SQLite 3.33)', /^UPDATE[^(]*\bFROM\b/g],
    ['DROP COLUMN or RENAME COLUMN (SQLite 3.25, 3.35)', /^ALTER.*\b(DROP|RENAME (?!TO))/g],
    ['JSON operator (SQLite 3.38)', /->/g],
    ['second statement, which the native library skips', /;/g],
    ['value that belongs in a parameter', /user-value|case-1/g],
  ])('contain no %s', (_description, pattern) => {
    expect(listMatches(pattern)).toEqual([]);
  });

  test('start with a keyword from which Android chooses the correct binding', () => {
    const firstWords = statements
      .filter(({ parameters }) => parameters)
      .map(({ sql }) => sql.split(' ')[0]);

    expect(new Set(firstWords)).toEqual(new Set(['DELETE', 'INSERT', 'SELECT', 'UPDATE']));
  });

  test('bind no null in a SELECT, where Android replaces it with empty text', () => {
    const queries = statements.filter(({ sql }) => sql.startsWith('SELECT'));

    expect(queries.flatMap(({ parameters }) => parameters ?? [])).not.toContain(null);
  });
});

test('stores an empty note when empty text is bound as NULL, as on iOS', async () => {
  const driver = createTestDriver(await createTestDatabase(), ({ sql, parameters }) => ({
    sql,
    parameters: parameters?.map(value => (value === '' ? null : value)),
  }));
  const { cases } = createSqlRepositories(driver, createFakeLogger());

  await cases.insertCase(buildCase({ note: '' }));
  await cases.updateNote(buildCase({ note: '' }));

  expect(await cases.findCase(CASE_ID)).toMatchObject({ note: '' });
});
