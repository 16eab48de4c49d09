import { MAX_CASE_COUNT } from '@/constants/limits';
import type { Repositories } from '@/stains/interfaces/repository.interface';
import { buildCase, buildCaseSeries, buildTimer, CASE_ID } from '../../support/case-builders';
import { EMPTY_DATA, insertCases, readStoredData } from '../stored-data';

const NEW_CASE = buildCase({ id: 'new' });
const NEW_TIMER = buildTimer({ caseId: 'new' });
const STOPPED_CASE = buildCase({ state: 'stopped', stopReason: 'user_stop' });

export function defineLinkedInsertTests(createRepositories: () => Promise<Repositories>): void {
  let repositories: Repositories;

  beforeEach(async () => {
    repositories = await createRepositories();
    await repositories.cases.insertCase(buildCase(), { timer: buildTimer() });
  });

  test('deletes deletedCaseId with its timer', async () => {
    await repositories.cases.insertCase(NEW_CASE, { deletedCaseId: CASE_ID });

    expect(await readStoredData(repositories)).toEqual({ ...EMPTY_DATA, cases: [NEW_CASE] });
    expect(await repositories.timers.findTimer(CASE_ID)).toBeNull();
  });

  test('stores stoppedCase and moves the timer to the new case', async () => {
    await repositories.cases.insertCase(NEW_CASE, { stoppedCase: STOPPED_CASE, timer: NEW_TIMER });

    expect(await readStoredData(repositories)).toEqual({
      ...EMPTY_DATA,
      cases: [NEW_CASE, STOPPED_CASE],
      timers: [NEW_TIMER],
    });
  });

  describe('at the case limit', () => {
    beforeEach(() => insertCases(repositories, buildCaseSeries(MAX_CASE_COUNT - 1)));

    test('does not count deletedCaseId', async () => {
      const result = await repositories.cases.insertCase(NEW_CASE, { deletedCaseId: CASE_ID });

      expect(result).toBe('created');
    });

    test('writes nothing', async () => {
      const { cases, timers } = repositories;

      const result = await cases.insertCase(NEW_CASE, {
        stoppedCase: STOPPED_CASE,
        timer: NEW_TIMER,
      });

      expect(result).toBe('limit_reached');
      expect(await cases.findCase(CASE_ID)).toEqual(buildCase());
      expect(await timers.findTimer(CASE_ID)).toEqual(buildTimer());
      expect(await timers.findTimer('new')).toBeNull();
    });
  });
}
