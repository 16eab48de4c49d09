import type { Database } from 'sql.js';
import type { SqlStatement } from '@/interfaces/sql.interface';
import type { Repositories } from '@/stains/interfaces/repository.interface';
import { createSqlRepositories } from '@/stains/repository/sql-repositories';
import { createFakeLogger } from '../fakes/fake-logger';
import {
  createFailingDriver,
  createRecordingDriver,
  createTestDatabase,
} from '../fakes/test-database';
import { buildCase, buildCaseAtStep, CASE_ID } from '../support/case-builders';

const PRIVATE_TEXT = 'private note ';
const CHECKPOINT_STATEMENT = { sql: 'PRAGMA wal_checkpoint(TRUNCATE)' };

let database: Database;
let statements: SqlStatement[];
let repositories: Repositories;

beforeEach(async () => {
  database = await createTestDatabase();
  statements = [];
  repositories = createSqlRepositories(
    createRecordingDriver(database, statements),
    createFakeLogger()
  );
  await repositories.cases.insertCase(
    buildCaseAtStep('dish_soap', { note: PRIVATE_TEXT.repeat(70) })
  );
});

function hasPrivateTextInFile(): boolean {
  return Buffer.from(database.export()).includes(PRIVATE_TEXT);
}

test('a stored note is readable in the database file', () => {
  expect(hasPrivateTextInFile()).toBe(true);
});

describe.each<[string, () => Promise<unknown>]>([
  ['overwriting a note', () => repositories.cases.updateNote(buildCase({ note: '' }))],
  ['deleting a case', () => repositories.cases.deleteCases([CASE_ID])],
  [
    'deleting all rows and compacting',
    async () => {
      await repositories.maintenance.deleteAllRows();
      await repositories.maintenance.compactDatabase();
    },
  ],
])('%s', (_description, removeNote) => {
  test('leaves no part of the note in the database file', async () => {
    await removeNote();

    expect(hasPrivateTextInFile()).toBe(false);
  });

  test('ends with a truncating checkpoint', async () => {
    await removeNote();

    expect(statements.at(-1)).toEqual(CHECKPOINT_STATEMENT);
  });
});

test('opening the database truncates the log', () => {
  expect(statements).toContainEqual(CHECKPOINT_STATEMENT);
});

test('a failed checkpoint does not reject a committed deletion', async () => {
  const { cases } = createSqlRepositories(
    createFailingDriver(database, /wal_checkpoint/),
    createFakeLogger()
  );

  await cases.deleteCases([CASE_ID]);

  expect(await cases.findCase(CASE_ID)).toBeNull();
});
