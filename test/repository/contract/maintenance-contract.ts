import type { Repositories } from '@/stains/interfaces/repository.interface';
import { buildCase, buildTimer, CASE_ID } from '../../support/case-builders';
import { buildFavourite, EMPTY_DATA, readStoredData } from '../stored-data';

const FAVOURITE = buildFavourite();

export function defineMaintenanceTests(createRepositories: () => Promise<Repositories>): void {
  let repositories: Repositories;

  beforeEach(async () => {
    repositories = await createRepositories();
    await repositories.cases.insertCase(buildCase());
    await repositories.timers.saveTimer(buildTimer());
    await repositories.favourites.insertFavourite(FAVOURITE);
    await repositories.preferences.saveMissingAgents(['alcohol']);
    await repositories.preferences.saveUnitSystem('us');
  });

  test('deleteAllRows deletes cases, timers, favourites and preferences', async () => {
    await repositories.maintenance.deleteAllRows();

    expect(await readStoredData(repositories)).toEqual(EMPTY_DATA);
    expect(await repositories.timers.findTimer(CASE_ID)).toBeNull();
  });

  test('deleteDatabase leaves an empty database', async () => {
    await repositories.maintenance.deleteDatabase();

    expect(await readStoredData(repositories)).toEqual(EMPTY_DATA);
  });

  test('a write after deleteDatabase is stored', async () => {
    await repositories.maintenance.deleteDatabase();

    await repositories.cases.insertCase(buildCase());

    expect(await readStoredData(repositories)).toEqual({ ...EMPTY_DATA, cases: [buildCase()] });
  });

  test('a read during deleteDatabase returns the new database', async () => {
    const [, favourites] = await Promise.all([
      repositories.maintenance.deleteDatabase(),
      repositories.favourites.listFavourites(),
    ]);

    expect(favourites).toEqual([]);
  });

  test('compactDatabase keeps every row', async () => {
    await repositories.maintenance.compactDatabase();

    expect(await readStoredData(repositories)).toEqual({
      cases: [buildCase()],
      timers: [buildTimer()],
      favourites: [FAVOURITE],
      preferences: { missingAgents: ['alcohol'], unitSystem: 'us' },
    });
  });
}
