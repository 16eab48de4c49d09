import { MAX_CASE_COUNT } from '@/constants/limits';
import { continueStoppedCase } from '@/stains/actions/continue-stopped-case.action';
import { deleteCases } from '@/stains/actions/delete-cases.action';
import { setReminder } from '@/stains/actions/set-reminder.action';
import { startTimer } from '@/stains/actions/start-timer.action';
import { stopCase } from '@/stains/actions/stop-case.action';
import { getTimeAfter } from '../fakes/fake-clock';
import type { FakeServices } from '../fakes/fake-services';
import { buildCaseAtStep, buildCaseSeries, CASE_ID } from '../support/case-builders';
import { createServicesWithCase, getStoredCase, listReminders, SOAK_TARGET } from './action-setup';

const REQUEST = { stoppedCaseId: CASE_ID, caseId: 'case-2' };

let services: FakeServices;

beforeEach(async () => {
  services = await createServicesWithCase(buildCaseAtStep(SOAK_TARGET.stepId));
  await setReminder(services, { ...SOAK_TARGET, enabled: true });
  await startTimer(services, SOAK_TARGET);
  await stopCase(services, { caseId: CASE_ID, reason: 'user_stop', conditionId: 'dye_runs' });
  services.fakes.clock.advanceSeconds(60);
});

test('gives the linked case the timer as if it had never stopped', async () => {
  await continueStoppedCase(services, REQUEST);

  expect(await services.repositories.timers.findTimer('case-2')).toMatchObject({
    stepId: 'vinegar',
    endsAt: getTimeAfter(600).toISOString(),
  });
});

test('schedules the reminder for the linked case', async () => {
  await continueStoppedCase(services, REQUEST);

  expect(await listReminders(services)).toMatchObject([
    { caseId: 'case-2', fireAt: getTimeAfter(600) },
  ]);
});

test('leaves the stopped case stopped', async () => {
  await continueStoppedCase(services, REQUEST);

  expect(await getStoredCase(services)).toMatchObject({ state: 'stopped' });
});

test('reports success for a repeated request', async () => {
  await continueStoppedCase(services, REQUEST);

  expect(await continueStoppedCase(services, REQUEST)).toBe('continued');
});

test('creates one case for two requests with different ids', async () => {
  await Promise.all([
    continueStoppedCase(services, REQUEST),
    continueStoppedCase(services, { ...REQUEST, caseId: 'case-3' }),
  ]);

  expect(await services.repositories.cases.countCases()).toBe(2);
});

test('does not continue again after the linked case was deleted', async () => {
  await continueStoppedCase(services, REQUEST);
  await deleteCases(services, ['case-2']);

  expect(await continueStoppedCase(services, REQUEST)).toBe('outdated');
});

test('does not continue a deleted case', async () => {
  await deleteCases(services, [CASE_ID]);

  expect(await continueStoppedCase(services, REQUEST)).toBe('outdated');
});

describe('at the case limit', () => {
  beforeEach(async () => {
    for (const stainCase of buildCaseSeries(MAX_CASE_COUNT - 1)) {
      await services.repositories.cases.insertCase(stainCase);
    }
  });

  test('resolves to limit_reached', async () => {
    expect(await continueStoppedCase(services, REQUEST)).toBe('limit_reached');
  });

  test('succeeds once another case is deleted', async () => {
    await continueStoppedCase(services, REQUEST);
    await deleteCases(services, ['series-0']);

    expect(await continueStoppedCase(services, REQUEST)).toBe('continued');
  });
});
