import { createSqlJsDriver } from '../../dev/stand-ins/sql-js-driver';
import { createTestDatabase, FAILING_STATEMENT } from '../fakes/test-database';

const CREATE_STATEMENT = { sql: 'CREATE TABLE items (value)' };

async function openExportingConnection() {
  const exportedFiles: Uint8Array[] = [];
  const driver = createSqlJsDriver({
    openDatabase: createTestDatabase,
    deleteDatabase: async () => undefined,
    async onWrite(database) {
      exportedFiles.push(database.export());
    },
  });
  return { connection: await driver.openConnection(), exportedFiles };
}

test('binds the parameters of a SELECT as text, like Android', async () => {
  const { connection } = await openExportingConnection();

  const { rows } = await connection.execute({
    sql: 'SELECT ? AS a, ? AS b',
    parameters: [20, null],
  });

  expect(rows).toEqual([{ a: '20', b: '' }]);
});

test('calls onWrite once for each write and each transaction', async () => {
  const { connection, exportedFiles } = await openExportingConnection();

  await connection.execute(CREATE_STATEMENT);
  await connection.executeTransaction([
    { sql: 'INSERT INTO items VALUES (1)' },
    { sql: 'DELETE FROM items' },
  ]);
  await connection.execute({ sql: 'SELECT * FROM items' });

  expect(exportedFiles).toHaveLength(2);
});

test('does not call onWrite for a failed transaction', async () => {
  const { connection, exportedFiles } = await openExportingConnection();

  await expect(
    connection.executeTransaction([CREATE_STATEMENT, FAILING_STATEMENT])
  ).rejects.toThrow('injected_failure');

  expect(exportedFiles).toEqual([]);
});

test('keeps a connection PRAGMA across an export', async () => {
  const { connection } = await openExportingConnection();
  await connection.execute({ sql: 'PRAGMA foreign_keys = ON' });

  await connection.execute(CREATE_STATEMENT);

  const { rows } = await connection.execute({ sql: 'PRAGMA foreign_keys' });
  expect(rows).toEqual([{ foreign_keys: 1 }]);
});
