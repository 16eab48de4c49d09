import { answerStep } from '@/stains/actions/answer-step.action';
import { confirmAnswers } from '@/stains/actions/confirm-answers.action';
import { pauseCase } from '@/stains/actions/pause-case.action';
import { recordOutcome } from '@/stains/actions/record-outcome.action';
import { setSupplyChecked } from '@/stains/actions/set-supply-checked.action';
import { skipProduct } from '@/stains/actions/skip-product.action';
import { startGuide } from '@/stains/actions/start-guide.action';
import { stopCase } from '@/stains/actions/stop-case.action';
import { undoSkip } from '@/stains/actions/undo-skip.action';
import type { Content } from '@/stains/interfaces/content.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { getResumeCheck } from '@/stains/rules/resume.rule';
import { getTimeAfter, START_TIME } from '../fakes/fake-clock';
import { buildUpdatedContent, FAKE_CONTENT } from '../fakes/fake-content';
import { readStoredData } from '../repository/stored-data';
import { buildCase, buildCaseAtStep, CASE_ID } from '../support/case-builders';
import { listRemainingStepIds } from '../support/case-events';
import {
  createServicesWithCase,
  createServicesWithReminder,
  findStoredTimer,
  getStoredCase,
  reopenStep,
  sendAnswer,
} from './action-setup';

const VINEGAR_TARGET = { caseId: CASE_ID, agent: 'vinegar' } as const;

async function listStoredStepIds(services: Services): Promise<string[]> {
  return listRemainingStepIds(await getStoredCase(services));
}

function setClothChecked(services: Services, isChecked: boolean): Promise<void> {
  return setSupplyChecked(services, { caseId: CASE_ID, supplyId: 'cloth', isChecked });
}

function reportDyeRun(services: Services): Promise<void> {
  return stopCase(services, { caseId: CASE_ID, reason: 'user_stop', conditionId: 'dye_runs' });
}

test('pauseCase stores the state paused', async () => {
  const services = await createServicesWithCase(buildCase());

  await pauseCase(services, CASE_ID);

  expect(await getStoredCase(services)).toMatchObject({ state: 'paused' });
});

describe('startGuide', () => {
  test('stores the guide with the case', async () => {
    const services = await createServicesWithCase(buildCase());

    await startGuide(services, FAKE_CONTENT, CASE_ID);

    expect(await getStoredCase(services)).toMatchObject({
      state: 'in_progress',
      guide: { id: 'coffee.standard' },
    });
  });

  test('omits a product that is stored as missing', async () => {
    const services = await createServicesWithCase(buildCase());
    await services.repositories.preferences.saveMissingAgents(['vinegar']);

    await startGuide(services, FAKE_CONTENT, CASE_ID);

    expect((await getStoredCase(services)).guide?.substitutions).toEqual([
      { excludedAgent: 'vinegar', substitute: 'oxygen_bleach' },
    ]);
  });
});

test('skipProduct continues with the next alternative', async () => {
  const services = await createServicesWithCase(buildCaseAtStep('vinegar_test'));

  await skipProduct(services, FAKE_CONTENT, VINEGAR_TARGET);

  expect(await listStoredStepIds(services)).toContain('oxygen_bleach');
});

test('undoSkip restores the steps of the product', async () => {
  const stainCase = buildCaseAtStep('vinegar_test');
  const services = await createServicesWithCase(stainCase);
  await skipProduct(services, FAKE_CONTENT, VINEGAR_TARGET);

  await undoSkip(services, FAKE_CONTENT, VINEGAR_TARGET);

  expect(await listStoredStepIds(services)).toEqual(listRemainingStepIds(stainCase));
});

test.each([
  { isChecked: true, checkedSupplyIds: ['vinegar'], expected: ['vinegar', 'cloth'] },
  { isChecked: false, checkedSupplyIds: ['cloth', 'vinegar'], expected: ['vinegar'] },
])(
  'setSupplyChecked stores isChecked=$isChecked for one supply',
  async ({ isChecked, checkedSupplyIds, expected }) => {
    const services = await createServicesWithCase(buildCaseAtStep('blot', { checkedSupplyIds }));

    await setClothChecked(services, isChecked);

    expect((await getStoredCase(services)).checkedSupplyIds).toEqual(expected);
  }
);

describe('stopCase', () => {
  test('logs a stop condition with the agent of its step', async () => {
    const services = await createServicesWithCase(buildCaseAtStep('vinegar'));

    await reportDyeRun(services);

    expect((await getStoredCase(services)).log.at(-1)).toMatchObject({
      type: 'harm_reported',
      agent: 'vinegar',
    });
  });

  test('stops also when the step of the condition was left', async () => {
    const services = await createServicesWithCase(buildCaseAtStep('vinegar_rinse'));

    await reportDyeRun(services);

    expect(await getStoredCase(services)).toMatchObject({ state: 'stopped' });
  });

  test('sets humanExposure on a final case', async () => {
    const services = await createServicesWithCase(
      buildCase({ state: 'stopped', stopReason: 'mold' })
    );

    await stopCase(services, { caseId: CASE_ID, reason: 'human_exposure' });

    expect(await getStoredCase(services)).toMatchObject({
      stopReason: 'mold',
      humanExposure: true,
    });
  });
});

test('recordOutcome completes the case', async () => {
  const services = await createServicesWithCase(buildCaseAtStep(null));

  await recordOutcome(services, { caseId: CASE_ID, outcome: 'removed' });

  expect(await getStoredCase(services)).toMatchObject({ state: 'completed', outcome: 'removed' });
});

describe('confirmAnswers', () => {
  test('changes only the timestamps and keeps the timer', async () => {
    const services = await createServicesWithReminder();
    const before = await readStoredData(services.repositories);
    const timestamp = getTimeAfter(60).toISOString();
    services.fakes.clock.advanceSeconds(60);

    await confirmAnswers(services, { caseId: CASE_ID, lastActiveAt: START_TIME });

    expect(await readStoredData(services.repositories)).toEqual({
      ...before,
      cases: [{ ...before.cases[0], updatedAt: timestamp, lastActiveAt: timestamp }],
    });
  });

  test('ignores a final case', async () => {
    const stainCase = buildCase({ state: 'stopped' });
    const services = await createServicesWithCase(stainCase);
    services.fakes.clock.advanceSeconds(60);

    await confirmAnswers(services, { caseId: CASE_ID, lastActiveAt: START_TIME });

    expect(await getStoredCase(services)).toEqual(stainCase);
  });
});

test.each<[string, Content]>([
  ['stale_answers', FAKE_CONTENT],
  ['guide_updated', buildUpdatedContent()],
])('%s follows the rinse of a product that was left on for nine hours', async (check, content) => {
  const services = await createServicesWithReminder();
  services.fakes.clock.advanceSeconds(9 * 3600);

  await answerStep(services, content, { caseId: CASE_ID, stepId: 'dish_soap', answer: 'done' });
  await answerStep(services, content, { caseId: CASE_ID, stepId: 'soap_rinse', answer: 'done' });

  const stainCase = await getStoredCase(services);
  const timer = await findStoredTimer(services);
  expect(getResumeCheck(content, stainCase, timer, services.clock.getNow())).toBe(check);
});

test.each<[string, string, (services: Services) => Promise<void>]>([
  ['"Next"', 'dish_soap', services => sendAnswer(services, 'dish_soap', 'done')],
  ['"Failed"', 'vinegar_test', services => sendAnswer(services, 'vinegar_test', 'failed')],
  ['"Back"', 'check', services => reopenStep(services, 'soap_rinse')],
  ['skip', 'vinegar_test', services => skipProduct(services, FAKE_CONTENT, VINEGAR_TARGET)],
  ['supply tick', 'blot', services => setClothChecked(services, true)],
  ['stop condition', 'vinegar', reportDyeRun],
])('a repeated %s writes once', async (_name, stepId, runAction) => {
  const services = await createServicesWithCase(buildCaseAtStep(stepId));
  const updateProgress = jest.spyOn(services.repositories.cases, 'updateProgress');

  await Promise.all([runAction(services), runAction(services)]);

  expect(updateProgress).toHaveBeenCalledTimes(1);
});
