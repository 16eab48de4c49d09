import type {
  CaseQuery,
  CaseRepository,
  Repositories,
} from '@/stains/interfaces/repository.interface';
import { getTimeAfter, START_TIME } from '../../fakes/fake-clock';
import {
  buildCase,
  buildCaseAtStep,
  buildCaseSeries,
  buildSoakTimer,
  buildTimer,
  buildTriageDraft,
  CASE_ID,
} from '../../support/case-builders';
import { buildLocalText } from '../../support/content-builders';
import { insertCases } from '../stored-data';

const LATER_TIME = getTimeAfter(60).toISOString();

/** Queries and deletions across cases. */
export function defineCaseListTests(createRepositories: () => Promise<Repositories>): void {
  let repositories: Repositories;
  let cases: CaseRepository;

  beforeEach(async () => {
    repositories = await createRepositories();
    cases = repositories.cases;
  });

  function listSummaries(query: Partial<CaseQuery> = {}) {
    return cases.listCaseSummaries({ state: null, limit: 10, offset: 0, ...query });
  }

  async function listCaseIds(query: Partial<CaseQuery> = {}): Promise<string[]> {
    return (await listSummaries(query)).map(({ id }) => id);
  }

  test('listCaseSummaries returns the progress and timer of a case', async () => {
    await cases.insertCase(buildCase());
    await cases.updateProgress(buildCaseAtStep('dish_soap'), buildTimer());

    expect(await listSummaries()).toEqual([
      {
        id: CASE_ID,
        createdAt: START_TIME,
        stainId: 'coffee',
        stainTitles: buildLocalText('Coffee'),
        givenAnswers: buildTriageDraft(),
        attemptNumber: 1,
        state: 'in_progress',
        outcome: null,
        currentStepIndex: 1,
        stepCount: 6,
        timer: buildTimer(),
        unrinsedSoak: null,
        isStopUndone: false,
      },
    ]);
  });

  test('listCaseSummaries returns no steps and no timer for a case without a guide', async () => {
    await cases.insertCase(buildCase());

    expect(await listSummaries()).toMatchObject([{ stepCount: 0, timer: null }]);
  });

  test('listCaseSummaries with requiresStartedSoak omits a case without a started soak', async () => {
    await cases.insertCase(buildCaseAtStep('vinegar'), { timer: buildSoakTimer() });
    await cases.insertCase(buildCase({ id: 'other' }));

    expect(await listCaseIds({ requiresStartedSoak: true })).toEqual([CASE_ID]);
  });

  test('listCaseSummaries omits the timer of a step that is not current', async () => {
    await cases.insertCase(buildCaseAtStep('check'), { timer: buildTimer() });

    expect(await listSummaries()).toMatchObject([{ timer: null }]);
  });

  test('listCaseSummaries orders by createdAt, newest first', async () => {
    await insertCases(repositories, buildCaseSeries(3).reverse());

    expect(await listCaseIds()).toEqual(['series-2', 'series-1', 'series-0']);
  });

  test('listCaseSummaries puts the later insert first when createdAt is equal', async () => {
    await insertCases(
      repositories,
      ['b', 'c', 'a'].map(id => buildCase({ id }))
    );

    expect(await listCaseIds()).toEqual(['a', 'c', 'b']);
  });

  test('listCaseSummaries applies limit and offset', async () => {
    await insertCases(repositories, buildCaseSeries(5));

    expect(await listCaseIds({ limit: 2, offset: 1 })).toEqual(['series-3', 'series-2']);
  });

  describe('with a case in each state', () => {
    beforeEach(() =>
      insertCases(repositories, [
        buildCase({ id: 'triage', state: 'triage', photoUri: 'triage.jpg' }),
        buildCase({ id: 'paused', state: 'paused', awayReminderAt: LATER_TIME }),
        buildCaseAtStep('dish_soap', { id: 'in_progress' }),
        buildCase({
          id: 'completed',
          state: 'completed',
          outcome: 'removed',
          createdAt: LATER_TIME,
        }),
        buildCase({ id: 'stopped', state: 'stopped', stopReason: 'mold', photoUri: 'stopped.jpg' }),
      ])
    );

    test('listCaseSummaries filters by state', async () => {
      expect(await listCaseIds({ state: 'paused' })).toEqual(['paused']);
    });

    test.each([
      ['completed', 'later'],
      ['stopped', null],
    ])('findNextCaseId for caseId=%s is %s', async (caseId, expected) => {
      await cases.insertCase(buildCase({ id: 'later', previousCaseId: 'completed' }));

      expect(await cases.findNextCaseId(caseId)).toBe(expected);
    });

    test('listAwayReminderCaseIds returns the cases with awayReminderAt', async () => {
      expect(await cases.listAwayReminderCaseIds()).toEqual(['paused']);
    });

    test('countCases counts the cases of every state', async () => {
      expect(await cases.countCases()).toBe(5);
    });

    test('listOldestFinalCaseIds returns final cases, oldest first', async () => {
      expect(await cases.listOldestFinalCaseIds(10)).toEqual(['stopped', 'completed']);
    });

    test('listOldestFinalCaseIds applies limit', async () => {
      expect(await cases.listOldestFinalCaseIds(1)).toEqual(['stopped']);
    });

    test('listPhotoFileNames returns the referenced files', async () => {
      expect((await cases.listPhotoFileNames()).sort()).toEqual(['stopped.jpg', 'triage.jpg']);
    });

    test('deleteCases deletes only the listed cases', async () => {
      await cases.deleteCases(['triage', 'stopped', 'unknown']);

      expect(await listCaseIds()).toEqual(['completed', 'in_progress', 'paused']);
    });

    test('deleteCases returns the references of the cases that existed', async () => {
      expect(await cases.deleteCases(['stopped', 'unknown'])).toEqual([
        { id: 'stopped', photoUri: 'stopped.jpg' },
      ]);
    });

    test('deleteCases deletes nothing for an empty list', async () => {
      await cases.deleteCases([]);

      expect(await listCaseIds()).toHaveLength(5);
    });
  });

  test('deleteCases links the next case to the last remaining predecessor', async () => {
    await cases.insertCase(buildCase({ id: 'first' }));
    await cases.insertCase(buildCase({ id: 'second', previousCaseId: 'first' }));
    await cases.insertCase(buildCase({ id: 'third', previousCaseId: 'second' }));
    await cases.insertCase(buildCase({ id: 'fourth', previousCaseId: 'third' }));

    await cases.deleteCases(['third', 'second']);

    expect(await cases.findNextCaseId('first')).toBe('fourth');
  });
}
