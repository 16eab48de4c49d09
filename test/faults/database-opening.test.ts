import type { Database } from 'sql.js';
import { migrateDatabase } from '@/stains/repository/migrate-database';
import { MIGRATIONS } from '@/stains/repository/migrations';
import { createSqlRepositories } from '@/stains/repository/sql-repositories';
import { createFakeLogger } from '../fakes/fake-logger';
import {
  createFailingDriver,
  createTestDatabase,
  createTestDriver,
  FAILING_STATEMENT,
  queryColumn,
} from '../fakes/test-database';
import { buildCase, CASE_ID } from '../support/case-builders';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function readUserVersion(): unknown {
  return queryColumn(database, 'PRAGMA user_version')[0];
}

function createObservedRepositories() {
  const driver = createTestDriver(database);
  const openConnection = jest.spyOn(driver, 'openConnection');
  return { ...createSqlRepositories(driver, createFakeLogger()), openConnection };
}

describe('an empty database', () => {
  test('is not opened before the first call', () => {
    expect(createObservedRepositories().openConnection).not.toHaveBeenCalled();
  });

  test('is opened once for concurrent calls', async () => {
    const { cases, favourites, openConnection } = createObservedRepositories();

    await Promise.all([cases.countCases(), favourites.listFavourites()]);

    expect(openConnection).toHaveBeenCalledTimes(1);
  });

  test('is migrated to the latest version', async () => {
    await createObservedRepositories().cases.countCases();

    expect(readUserVersion()).toBe(MIGRATIONS.length);
  });

  test.each([/CREATE TABLE favourites/, /user_version = 1/])(
    'stays empty when %s fails',
    async sqlPattern => {
      const { cases } = createSqlRepositories(
        createFailingDriver(database, sqlPattern),
        createFakeLogger()
      );

      await expect(cases.countCases()).rejects.toThrow('injected_failure');

      expect(queryColumn(database, 'SELECT name FROM sqlite_master')).toEqual([]);
      expect(readUserVersion()).toBe(0);
    }
  );

  test('is migrated on the same connection by the call after a failed migration', async () => {
    const { cases, openConnection } = createObservedRepositories();
    database.run('PRAGMA query_only = ON');
    await expect(cases.countCases()).rejects.toThrow('readonly');
    database.run('PRAGMA query_only = OFF');

    expect(await cases.countCases()).toBe(0);

    expect(openConnection).toHaveBeenCalledTimes(1);
  });
});

describe('a populated database', () => {
  const storedCase = buildCase({ note: 'Left cuff' });

  beforeEach(() => createObservedRepositories().cases.insertCase(storedCase));

  test('is read by the call after a failed open', async () => {
    const { cases, openConnection } = createObservedRepositories();
    openConnection.mockRejectedValueOnce(new Error('Database locked'));
    await expect(cases.findCase(CASE_ID)).rejects.toThrow('Database locked');

    expect(await cases.findCase(CASE_ID)).toEqual(storedCase);
  });

  test('keeps a committed migration and rolls back the failed one after it', async () => {
    const connection = await createTestDriver(database).openConnection();
    const migrations = [
      ...MIGRATIONS,
      async () => [{ sql: "UPDATE cases SET note = 'committed'" }],
      async () => [{ sql: 'DELETE FROM cases' }, FAILING_STATEMENT],
    ];

    await expect(migrateDatabase(connection, migrations, createFakeLogger())).rejects.toThrow(
      'injected_failure'
    );

    expect(queryColumn(database, 'SELECT note FROM cases')).toEqual(['committed']);
    expect(readUserVersion()).toBe(MIGRATIONS.length + 1);
  });

  test('with a newer user_version rejects and keeps every byte', async () => {
    database.run(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    const fileBytes = Buffer.from(database.export());
    const { maintenance } = createObservedRepositories();

    await expect(maintenance.deleteAllRows()).rejects.toThrow('Unsupported database version');

    expect(fileBytes.equals(database.export())).toBe(true);
  });

  test('with an unknown code rejects with the column name', async () => {
    database.run("UPDATE cases SET treated_with = 'ammonia'");

    await expect(createObservedRepositories().cases.findCase(CASE_ID)).rejects.toThrow(
      'name=treated_with'
    );
  });
});
