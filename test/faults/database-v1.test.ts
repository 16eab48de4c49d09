import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Database } from 'sql.js';
import { deleteCases } from '@/stains/actions/delete-cases.action';
import { createSqlRepositories } from '@/stains/repository/sql-repositories';
import { createFakeLogger } from '../fakes/fake-logger';
import { createFakeServices } from '../fakes/fake-services';
import { createTestDatabase, createTestDriver, queryColumn } from '../fakes/test-database';
import { readStoredData } from '../repository/stored-data';
import { DATABASE_V1_DATA } from './database-v1-data';

const FIXTURE_SQL = readFileSync(path.join(__dirname, '../fixtures/database-v1.sql'), 'utf8');

async function loadFixture(): Promise<Database> {
  const database = await createTestDatabase();
  database.exec(FIXTURE_SQL);
  return database;
}

async function readMigratedSchema(database: Database): Promise<unknown[]> {
  await createSqlRepositories(createTestDriver(database), createFakeLogger()).cases.countCases();
  return queryColumn(database, 'SELECT sql FROM sqlite_master ORDER BY name');
}

describe('a version 1 database', () => {
  test('opens with every case, timer and favourite', async () => {
    const repositories = createSqlRepositories(
      createTestDriver(await loadFixture()),
      createFakeLogger()
    );

    expect(await readStoredData(repositories)).toEqual(DATABASE_V1_DATA);
  });

  test('migrates to the schema of a new installation', async () => {
    const expectedSchema = await readMigratedSchema(await createTestDatabase());

    expect(await readMigratedSchema(await loadFixture())).toEqual(expectedSchema);
  });

  test('accepts the deletion of a case that has a timer', async () => {
    const repositories = createSqlRepositories(
      createTestDriver(await loadFixture()),
      createFakeLogger()
    );

    await deleteCases(createFakeServices({ repositories }), ['timer-running']);

    expect(await repositories.cases.findCase('timer-running')).toBeNull();
  });
});
