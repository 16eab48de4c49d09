import type { Repositories } from '@/stains/interfaces/repository.interface';
import { buildCase, buildCaseAtStep, buildTimer } from '../../support/case-builders';
import { readStoredData } from '../stored-data';

export function definePreferenceTests(createRepositories: () => Promise<Repositories>): void {
  test('getPreferences returns the defaults of an empty database', async () => {
    const { preferences } = await createRepositories();

    expect(await preferences.getPreferences()).toEqual({ missingAgents: [], unitSystem: null });
  });

  test('saving one preference keeps the other', async () => {
    const { preferences } = await createRepositories();

    await preferences.saveMissingAgents(['alcohol', 'vinegar']);
    await preferences.saveUnitSystem('us');

    expect(await preferences.getPreferences()).toEqual({
      missingAgents: ['alcohol', 'vinegar'],
      unitSystem: 'us',
    });
  });

  test('saveUnitSystem with null removes the override', async () => {
    const { preferences } = await createRepositories();
    await preferences.saveUnitSystem('us');

    await preferences.saveUnitSystem(null);

    expect(await preferences.getPreferences()).toMatchObject({ unitSystem: null });
  });

  test('saveMissingAgents stores the refitted case and its timer', async () => {
    const repositories = await createRepositories();
    await repositories.cases.insertCase(buildCase());
    const refit = { stainCase: buildCaseAtStep('dish_soap'), timer: buildTimer() };

    await repositories.preferences.saveMissingAgents(['alcohol'], refit);

    expect(await readStoredData(repositories)).toMatchObject({
      cases: [refit.stainCase],
      timers: [refit.timer],
    });
  });
}
