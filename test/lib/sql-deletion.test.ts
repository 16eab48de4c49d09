import { PLATFORMS } from './doubles/native-runtime';
import { DATABASE_DIRECTORIES, loadSqlDriver } from './doubles/sqlite.double';

const SELECT_STATEMENT = { sql: 'SELECT 1 AS one' };

describe.each(PLATFORMS)('deleteDatabase on %s', platform => {
  const directory = DATABASE_DIRECTORIES[platform];

  test('deletes the database with its journal files', async () => {
    const { driver, fileSystem } = await loadSqlDriver(platform);
    await driver.openConnection();

    await driver.deleteDatabase();

    expect(fileSystem.listFileNames(directory)).toEqual([]);
  });

  test('closes the native connection', async () => {
    const { driver, nativeModule } = await loadSqlDriver(platform);
    await driver.openConnection();

    await driver.deleteDatabase();

    expect(nativeModule.close).toHaveBeenCalledTimes(1);
  });

  test('deletes a file that cannot be opened', async () => {
    const { driver, fileSystem, nativeModule } = await loadSqlDriver(platform);
    fileSystem.paths.add(`${directory}/unblot.db`);
    nativeModule.open.mockImplementation((_options, _onSuccess, onError) => onError('Corrupt'));
    await expect(driver.openConnection()).rejects.toThrow('Could not open database');

    await driver.deleteDatabase();

    expect(fileSystem.listFileNames(directory)).toEqual([]);
  });

  test('resolves when no file exists', async () => {
    const { driver } = await loadSqlDriver(platform);

    await expect(driver.deleteDatabase()).resolves.toBeUndefined();
  });

  test('rejects when the file remains', async () => {
    const { driver, fileSystem } = await loadSqlDriver(platform);
    await driver.openConnection();
    fileSystem.deletionFails = true;

    await expect(driver.deleteDatabase()).rejects.toThrow('File was not deleted');
  });

  test('deletes the files on a retry after closing failed', async () => {
    const { driver, fileSystem, nativeModule } = await loadSqlDriver(platform);
    await driver.openConnection();
    nativeModule.close.mockImplementation((_options, _onSuccess, onError) => onError('Busy'));
    await expect(driver.deleteDatabase()).rejects.toThrow('Closing failed');

    await driver.deleteDatabase();

    expect(fileSystem.listFileNames(directory)).toEqual([]);
  });

  test('waits for a running transaction', async () => {
    const { driver } = await loadSqlDriver(platform);
    const connection = await driver.openConnection();

    const [results] = await Promise.all([
      connection.executeTransaction([SELECT_STATEMENT]),
      driver.deleteDatabase(),
    ]);

    expect(results[0].rows).toEqual([{ one: 1 }]);
  });

  test('makes the earlier connection reject', async () => {
    const { driver } = await loadSqlDriver(platform);
    const connection = await driver.openConnection();

    await driver.deleteDatabase();

    await expect(connection.execute(SELECT_STATEMENT)).rejects.toThrow('Connection is closed');
  });
});
