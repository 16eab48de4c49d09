import type {
  CaseRepository,
  Repositories,
  TimerRepository,
} from '@/stains/interfaces/repository.interface';
import {
  buildCase,
  buildCaseAtStep,
  buildPausedTimer,
  buildTimer,
  CASE_ID,
} from '../../support/case-builders';

const STORED_TIMER = buildTimer({
  durationSeconds: 600,
  maxDurationSeconds: 1800,
  soakStartedAt: '2027-01-01T09:00:00.000Z',
  reminderEnabled: true,
  reminderId: 'reminder',
});

export function defineTimerTests(createRepositories: () => Promise<Repositories>): void {
  let cases: CaseRepository;
  let timers: TimerRepository;

  beforeEach(async () => {
    ({ cases, timers } = await createRepositories());
    await cases.insertCase(buildCaseAtStep('dish_soap'));
    await cases.insertCase(buildCaseAtStep('dish_soap', { id: 'other' }));
    await timers.saveTimer(STORED_TIMER);
  });

  test('findTimer returns the stored timer', async () => {
    expect(await timers.findTimer(CASE_ID)).toEqual(STORED_TIMER);
  });

  test('findTimer returns null for a case without a timer', async () => {
    expect(await timers.findTimer('other')).toBeNull();
  });

  test('saveTimer replaces the timer of the case', async () => {
    await timers.saveTimer(buildPausedTimer(120));

    expect(await timers.findTimer(CASE_ID)).toEqual(buildPausedTimer(120));
  });

  test('listRunningTimers omits paused timers', async () => {
    await timers.saveTimer({ ...buildPausedTimer(120), caseId: 'other' });

    expect(await timers.listRunningTimers()).toEqual([STORED_TIMER]);
  });

  test('listRunningTimers omits the timer of a stopped case', async () => {
    await cases.updateProgress(
      buildCase({ state: 'stopped', stopReason: 'user_stop' }),
      STORED_TIMER
    );

    expect(await timers.listRunningTimers()).toEqual([]);
  });

  test('updateProgress replaces the timer', async () => {
    await cases.updateProgress(buildCase(), buildPausedTimer(120));

    expect(await timers.findTimer(CASE_ID)).toEqual(buildPausedTimer(120));
  });

  test('updateProgress deletes the timer when given null', async () => {
    await cases.updateProgress(buildCase(), null);

    expect(await timers.findTimer(CASE_ID)).toBeNull();
  });

  test('deleteCases deletes the timer', async () => {
    await cases.deleteCases([CASE_ID]);

    expect(await timers.findTimer(CASE_ID)).toBeNull();
  });

  test('a change to another case keeps the timer', async () => {
    await cases.updateProgress(buildCase({ id: 'other' }), null);
    await cases.deleteCases(['other']);

    expect(await timers.findTimer(CASE_ID)).toEqual(STORED_TIMER);
  });
}
