import type { Database } from 'sql.js';
import { createTestDatabase, queryColumn } from '../fakes/test-database';
import { readStoredData } from '../repository/stored-data';
import { loadDatabaseFixture, openRepositories } from './database-fixture';
import { DATABASE_V1_DATA } from './database-v1-data';
import { DATABASE_V2_DATA } from './database-v2-data';

async function readMigratedSchema(database: Database): Promise<unknown[]> {
  await openRepositories(database).cases.countCases();
  return queryColumn(database, 'SELECT sql FROM sqlite_master ORDER BY name');
}

describe.each([
  { version: 1, expectedData: DATABASE_V1_DATA },
  { version: 2, expectedData: DATABASE_V2_DATA },
])('a version $version database', ({ version, expectedData }) => {
  let database: Database;

  beforeEach(async () => {
    database = await loadDatabaseFixture(version);
  });

  test('opens with every row', async () => {
    expect(await readStoredData(openRepositories(database))).toEqual(expectedData);
  });

  test('migrates to the schema of a new installation', async () => {
    const expectedSchema = await readMigratedSchema(await createTestDatabase());

    expect(await readMigratedSchema(database)).toEqual(expectedSchema);
  });

  test('accepts the deletion of a case that has a timer', async () => {
    const { cases } = openRepositories(database);

    expect(await cases.deleteCases(['timer-running'])).toHaveLength(1);
  });
});
