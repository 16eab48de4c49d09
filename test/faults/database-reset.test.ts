import initSqlJs, { type Database } from 'sql.js';
import { resetDatabase } from '@/stains/actions/reset-database.action';
import { MIGRATIONS } from '@/stains/repository/migrations';
import { createSqlRepositories } from '@/stains/repository/sql-repositories';
import { createServicesWithReminder } from '../actions/action-setup';
import { createFakeLogger } from '../fakes/fake-logger';
import { createFakeServices, type FakeServices } from '../fakes/fake-services';
import {
  createSqliteRepositories,
  createTestDatabase,
  createTestDriver,
} from '../fakes/test-database';
import { EMPTY_DATA, readStoredData } from '../repository/stored-data';

const DELETION_ERROR = new Error('Deletion failed');

async function createCorruptDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(Buffer.alloc(4096, 'corrupt'));
}

async function createDatabaseWith(sql: string): Promise<Database> {
  return (await createTestDatabase()).run(sql);
}

test.each([
  ['not a database', createCorruptDatabase],
  ['table cases already exists', () => createDatabaseWith('CREATE TABLE cases (id)')],
  ['Unsupported database version', () => createDatabaseWith('PRAGMA user_version = 1000')],
  ['no such table', () => createDatabaseWith(`PRAGMA user_version = ${MIGRATIONS.length}`)],
])('resetDatabase replaces a database that fails with "%s"', async (message, createDatabase) => {
  const repositories = createSqlRepositories(
    createTestDriver(await createDatabase()),
    createFakeLogger()
  );
  await expect(readStoredData(repositories)).rejects.toThrow(message);

  await resetDatabase(createFakeServices({ repositories }));

  expect(await readStoredData(repositories)).toEqual(EMPTY_DATA);
});

test('resetDatabase leaves an empty database when it is called twice concurrently', async () => {
  const services = createFakeServices({ repositories: await createSqliteRepositories() });

  await Promise.all([resetDatabase(services), resetDatabase(services)]);

  expect(await readStoredData(services.repositories)).toEqual(EMPTY_DATA);
});

describe('resetDatabase with a photo and a reminder', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await createServicesWithReminder();
    services.fakes.photoStorage.fileNames.add('photo.jpg');
  });

  test('deletes photos and picker copies', async () => {
    const { fileNames, pickerCopyNames } = services.fakes.photoStorage;
    pickerCopyNames.add('copy.jpg');

    await resetDatabase(services);

    expect([...fileNames, ...pickerCopyNames]).toEqual([]);
  });

  test('cancels every reminder', async () => {
    await resetDatabase(services);

    expect(services.fakes.notifications.getScheduledReminders()).toEqual([]);
  });

  test('keeps the photo when the database cannot be deleted', async () => {
    const { maintenance } = services.repositories;
    jest.spyOn(maintenance, 'deleteDatabase').mockRejectedValue(DELETION_ERROR);

    await expect(resetDatabase(services)).rejects.toBe(DELETION_ERROR);

    expect([...services.fakes.photoStorage.fileNames]).toEqual(['photo.jpg']);
  });

  test('rejects when a photo remains', async () => {
    jest.spyOn(services.photoStorage, 'deletePhoto').mockRejectedValue(DELETION_ERROR);

    await expect(resetDatabase(services)).rejects.toBe(DELETION_ERROR);
  });
});
