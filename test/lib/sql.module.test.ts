import type { SqlConnection } from '@/interfaces/sql.interface';
import { PLATFORMS } from './doubles/native-runtime';
import { loadSqlDriver } from './doubles/sqlite.double';

describe('openConnection', () => {
  afterEach(() => {
    jest.useRealTimers();
  });

  test('opens the database in the iOS directory that is excluded from backups', async () => {
    const { driver, nativeModule } = await loadSqlDriver('ios');

    await driver.openConnection();

    expect(nativeModule.open.mock.calls[0][0]).toMatchObject({ dblocation: 'nosync' });
  });

  test('rejects when the native module reports a failure', async () => {
    const { driver, nativeModule } = await loadSqlDriver('android');
    nativeModule.open.mockImplementation((_options, _onSuccess, onError) => onError('Corrupt'));

    await expect(driver.openConnection()).rejects.toThrow('Could not open database');
  });

  test('rejects when iOS invokes neither callback', async () => {
    const { driver, nativeModule } = await loadSqlDriver('ios');
    nativeModule.open.mockImplementation(() => undefined);
    jest.useFakeTimers();

    const opening = Promise.all([driver.openConnection(), jest.runAllTimersAsync()]);

    await expect(opening).rejects.toThrow('timed out');
  });

  test('gives a working connection on a retry after a timeout', async () => {
    const { driver, nativeModule } = await loadSqlDriver('ios');
    nativeModule.open.mockImplementationOnce(() => undefined);
    jest.useFakeTimers();
    await Promise.allSettled([driver.openConnection(), jest.runAllTimersAsync()]);
    jest.useRealTimers();

    const connection = await driver.openConnection();

    expect((await connection.execute({ sql: 'SELECT 1 AS one' })).rows).toEqual([{ one: 1 }]);
  });
});

describe.each(PLATFORMS)('a connection on %s', platform => {
  let connection: SqlConnection;

  function buildInsert(id: number, text: string | null) {
    return { sql: 'INSERT INTO notes VALUES (?, ?)', parameters: [id, text] };
  }

  async function listNotes() {
    return (await connection.execute({ sql: 'SELECT * FROM notes ORDER BY id' })).rows;
  }

  beforeEach(async () => {
    const { driver } = await loadSqlDriver(platform);
    connection = await driver.openConnection();
    await connection.execute({ sql: 'CREATE TABLE notes (id INTEGER PRIMARY KEY, text TEXT)' });
  });

  test.each(["Борщ 🍲'); DROP TABLE notes; --", null])('stores %p unchanged', async text => {
    await connection.execute(buildInsert(1, text));

    expect(await listNotes()).toEqual([{ id: 1, text }]);
  });

  test('returns an empty result when no row matches', async () => {
    const result = await connection.execute({ sql: 'SELECT * FROM notes' });

    expect(result).toEqual({ rows: [], rowsAffected: 0 });
  });

  test('runs execute outside a transaction, as VACUUM requires', async () => {
    await expect(connection.execute({ sql: 'VACUUM' })).resolves.toMatchObject({ rows: [] });
  });

  test('rejects a failed statement with an Error', async () => {
    const result = connection.execute({ sql: 'SELECT * FROM missing' });

    await expect(result).rejects.toBeInstanceOf(Error);
  });

  test('rejects a failed transaction with the message of SQLite', async () => {
    const results = connection.executeTransaction([{ sql: 'DELETE FROM missing' }]);

    await expect(results).rejects.toThrow('no such table: missing');
  });

  test('returns the results of a transaction in statement order', async () => {
    const results = await connection.executeTransaction([
      buildInsert(1, 'tea'),
      { sql: 'SELECT text FROM notes' },
    ]);

    expect(results).toEqual([
      { rows: [], rowsAffected: 1 },
      { rows: [{ text: 'tea' }], rowsAffected: 0 },
    ]);
  });

  test('resolves an empty transaction', async () => {
    expect(await connection.executeTransaction([])).toEqual([]);
  });

  test('rolls back the statements before a failed one', async () => {
    await Promise.allSettled([
      connection.executeTransaction([buildInsert(1, 'tea'), buildInsert(1, 'duplicate')]),
    ]);

    expect(await listNotes()).toEqual([]);
  });

  test('runs no further statement after SQLite has rolled the transaction back itself', async () => {
    await Promise.allSettled([
      connection.executeTransaction([
        buildInsert(1, 'tea'),
        { sql: "INSERT OR ROLLBACK INTO notes VALUES (1, 'duplicate')" },
        buildInsert(2, 'ink'),
      ]),
    ]);

    expect(await listNotes()).toEqual([]);
  });

  test('keeps a concurrent write out of a failing transaction', async () => {
    await Promise.allSettled([
      connection.executeTransaction([buildInsert(1, 'tea'), buildInsert(1, 'duplicate')]),
      connection.execute(buildInsert(2, 'ink')),
    ]);

    expect(await listNotes()).toEqual([{ id: 2, text: 'ink' }]);
  });
});
