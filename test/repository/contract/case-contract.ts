import { MAX_CASE_COUNT } from '@/constants/limits';
import type { Case } from '@/stains/interfaces/case.interface';
import type { CaseRepository, Repositories } from '@/stains/interfaces/repository.interface';
import { getTimeAfter } from '../../fakes/fake-clock';
import {
  buildCase,
  buildCaseAtStep,
  buildCaseSeries,
  buildTriageDraft,
  CASE_ID,
} from '../../support/case-builders';
import { insertCases } from '../stored-data';

const LATER_TIME = getTimeAfter(60).toISOString();

/** Differs from buildCase() in every field that updateProgress writes. */
const PROGRESSED_CASE: Case = {
  ...buildCaseAtStep('vinegar'),
  updatedAt: LATER_TIME,
  lastActiveAt: getTimeAfter(30).toISOString(),
  missingAgents: ['alcohol'],
  checkedSupplyIds: ['cloth'],
  awayReminderAt: LATER_TIME,
  humanExposure: true,
  warnings: ['rinse_first'],
  stopReason: 'user_stop',
  outcome: 'worse',
};

/** Reads and writes of one case. */
export function defineCaseTests(createRepositories: () => Promise<Repositories>): void {
  let repositories: Repositories;
  let cases: CaseRepository;

  beforeEach(async () => {
    repositories = await createRepositories();
    cases = repositories.cases;
  });

  test('findCase returns null for an unknown id', async () => {
    expect(await cases.findCase('unknown')).toBeNull();
  });

  test('insertCase stores null and empty fields', async () => {
    await cases.insertCase(buildCase());

    expect(await cases.findCase(CASE_ID)).toEqual(buildCase());
  });

  test('insertCase stores every populated field', async () => {
    const stainCase: Case = {
      ...PROGRESSED_CASE,
      previousCaseId: 'deleted-case',
      givenAnswers: buildTriageDraft({ item: 'carpet', material: 'jute' }),
      dryCleanOnly: true,
      delicate: true,
      fresh: false,
      treatedWith: 'soap',
      heatExposed: true,
      note: 'Рукав 👕',
      photoUri: 'photo.jpg',
    };

    await cases.insertCase(stainCase);

    expect(await cases.findCase(CASE_ID)).toEqual(stainCase);
  });

  test('insertCase rejects a duplicate id', async () => {
    await cases.insertCase(buildCase());

    await expect(cases.insertCase(buildCase())).rejects.toThrow();
  });

  test('insertCase accepts only one of two concurrent cases at the limit', async () => {
    await insertCases(repositories, buildCaseSeries(MAX_CASE_COUNT - 1));

    const results = await Promise.all([
      cases.insertCase(buildCase({ id: 'first' })),
      cases.insertCase(buildCase({ id: 'second' })),
    ]);

    expect(results).toEqual(['created', 'limit_reached']);
  });

  describe('with one stored case', () => {
    beforeEach(() => cases.insertCase(buildCase()));

    test('updateProgress stores the state, guide and progress', async () => {
      await cases.updateProgress(PROGRESSED_CASE, null);

      expect(await cases.findCase(CASE_ID)).toEqual(PROGRESSED_CASE);
    });

    test('updateProgress does not write the answers, note or photo', async () => {
      await cases.updateProgress(
        buildCase({ material: 'silk', note: 'Note', photoUri: 'a.jpg' }),
        null
      );

      expect(await cases.findCase(CASE_ID)).toEqual(buildCase());
    });

    test('updateNote changes only note and updatedAt', async () => {
      const change = { id: CASE_ID, note: 'Left cuff', updatedAt: LATER_TIME };

      await cases.updateNote(change);

      expect(await cases.findCase(CASE_ID)).toEqual(buildCase(change));
    });

    test('updatePhoto changes only photoUri and updatedAt', async () => {
      const change = { id: CASE_ID, photoUri: 'photo.jpg', updatedAt: LATER_TIME };

      await cases.updatePhoto(change);

      expect(await cases.findCase(CASE_ID)).toEqual(buildCase(change));
    });

    test('an update of another id leaves the case unchanged', async () => {
      await cases.updateProgress({ ...PROGRESSED_CASE, id: 'other' }, null);
      await cases.updateNote({ id: 'other', note: 'Note', updatedAt: LATER_TIME });
      await cases.updatePhoto({ id: 'other', photoUri: 'photo.jpg', updatedAt: LATER_TIME });

      expect(await cases.findCase(CASE_ID)).toEqual(buildCase());
    });
  });
}
