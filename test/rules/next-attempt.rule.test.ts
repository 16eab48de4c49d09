import type { Case } from '@/stains/interfaces/case.interface';
import { buildLogEntry } from '@/stains/rules/case-log.rule';
import { FIRST_ATTEMPT } from '@/stains/rules/new-case.rule';
import {
  buildCorrectionOrigin,
  buildNextAttemptDraft,
  buildNextHistory,
  buildRevisedOrigin,
} from '@/stains/rules/next-attempt.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { buildCareLabel } from '../support/answer-builders';
import {
  buildCase,
  buildCaseAtStep,
  buildStep,
  buildStoredGuide,
  buildTriageDraft,
  CASE_ID,
} from '../support/case-builders';
import { answerCurrentStep } from '../support/case-events';

describe('buildNextHistory', () => {
  test('adds the agents of this attempt to the earlier ones', () => {
    const stainCase: Case = { ...buildCaseAtStep('check'), previousAgents: ['peroxide'] };

    expect(buildNextHistory(stainCase).previousAgents).toEqual(['peroxide', 'dish_soap']);
  });

  test('keeps the agent of a failed spot test', () => {
    const stainCase = answerCurrentStep(buildCaseAtStep('vinegar_test'), 'failed');

    expect(buildNextHistory(stainCase).previousFailedAgents).toEqual(['vinegar']);
  });

  test.each<[Partial<Case>, number]>([
    [{ outcome: 'unchanged' }, 2],
    [{ outcome: 'improved' }, 0],
    [{ outcome: null }, 1],
    [{ outcome: 'unchanged', treatedWith: 'bleach' }, 1],
  ])('after %j, unchangedCount goes from 1 to %i', (overrides, expectedCount) => {
    const stainCase = buildCase({ unchangedCount: 1, ...overrides });

    expect(buildNextHistory(stainCase).unchangedCount).toBe(expectedCount);
  });
});

describe('buildNextAttemptDraft', () => {
  test('keeps the care label, the colour and the heat answer', () => {
    const answers = {
      careLabel: buildCareLabel({ fibres: ['cotton', 'elastane'] }),
      color: 'white',
      heatExposed: true,
    } as const;
    const stainCase = buildCase({ givenAnswers: buildTriageDraft(answers) });

    expect(buildNextAttemptDraft(stainCase, false)).toMatchObject(answers);
  });

  test('answers heat after a completed tumble dry', () => {
    const guide = buildStoredGuide({ steps: [buildStep('dry', { usesHeat: true })] });
    const stainCase = answerCurrentStep(buildCase({ state: 'in_progress', guide }), 'done');

    expect(buildNextAttemptDraft(stainCase, false).heatExposed).toBe(true);
  });

  test('answers soap after a confirmed wash', () => {
    const stainCase = buildCase({ treatedWith: 'bleach', treatedProducts: ['bleach'] });

    expect(buildNextAttemptDraft(stainCase, true).treatedProducts).toEqual(['soap']);
  });
});

test('buildCorrectionOrigin keeps the link and the history of a later attempt', () => {
  const stainCase = buildCase({ previousCaseId: 'case-0', attemptNumber: 2 });

  expect(buildCorrectionOrigin(stainCase)).toEqual({
    prefill: stainCase.givenAnswers,
    previousAttempt: { caseId: 'case-0', history: { ...FIRST_ATTEMPT, attemptNumber: 2 } },
    replacedCaseId: CASE_ID,
  });
});

describe('buildRevisedOrigin', () => {
  test('answers that the stain is old', () => {
    expect(buildRevisedOrigin(buildCase()).prefill).toMatchObject({ fresh: false, treated: false });
  });

  test('begins no further attempt while no step is logged', () => {
    expect(buildRevisedOrigin(buildCase()).previousAttempt?.history).toEqual(FIRST_ATTEMPT);
  });

  test('begins no further attempt after only a restart', () => {
    const stainCase = buildCase({ log: [buildLogEntry('guide_restarted', null, getTimeAfter(0))] });

    expect(buildRevisedOrigin(stainCase).previousAttempt?.history).toEqual(FIRST_ATTEMPT);
  });

  test('begins a linked attempt after a logged step', () => {
    expect(buildRevisedOrigin(buildCaseAtStep('check'))).toMatchObject({
      previousAttempt: { caseId: CASE_ID, history: { attemptNumber: 2 } },
      replacedCaseId: CASE_ID,
    });
  });
});
