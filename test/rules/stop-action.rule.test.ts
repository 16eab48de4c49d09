import type { Case } from '@/stains/interfaces/case.interface';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import { applyProductSkip } from '@/stains/rules/product-exclusion.rule';
import { getStopAction } from '@/stains/rules/stop-action.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { FAKE_CONTENT } from '../fakes/fake-content';
import { buildCase, buildCaseAtStep, buildStep, buildStoredGuide } from '../support/case-builders';
import { answerCurrentStep, reopenLastStep } from '../support/case-events';
import { buildLocalText, buildStain, buildStopStain } from '../support/content-builders';

const LABEL_CHECK = buildStep('prepare', {
  section: 'opening',
  stopConditions: [{ id: 'label', text: buildLocalText('Stop if S'), reason: 'dry_clean_only' }],
});

function getAction(stainCase: Case, stopReason: StopReason = 'user_stop') {
  return getStopAction({ ...stainCase, stopReason }, buildStain(), stopReason);
}

function buildCaseWithSteps(steps: Step[], overrides: Partial<Case> = {}): Case {
  return buildCase({ guide: buildStoredGuide({ steps }), ...overrides });
}

test.each([
  ['blot', 'immediate_action'],
  ['dish_soap', 'rinse_off'],
  ['soap_rinse', 'rinse_off'],
  ['check', 'blot_dry'],
  ['vinegar_test', 'rinse_off'],
  ['wash', 'rinse_off'],
  ['dry', 'blot_dry'],
])('a stop at step %s gives %s', (stepId, expectedAction) => {
  expect(getAction(buildCaseAtStep(stepId))).toBe(expectedAction);
});

test.each(['upholstery', 'carpet', 'mattress', 'shoes', 'down', 'cap', 'soft_toy'] as const)(
  'uses no running water on %s',
  item => {
    expect(getAction({ ...buildCaseAtStep('soap_rinse'), item })).toBe('sponge_off');
  }
);

test('removes the product of a step that the user went back from', () => {
  const stainCase = reopenLastStep(reopenLastStep(buildCaseAtStep('soap_rinse')));

  expect(getAction(stainCase)).toBe('rinse_off');
});

test('removes the product when its rinse was reopened', () => {
  expect(getAction(reopenLastStep(buildCaseAtStep('check')))).toBe('rinse_off');
});

test('removes a product that was skipped at its application', () => {
  const stainCase = buildCaseAtStep('dish_soap');

  const skippedCase = applyProductSkip(FAKE_CONTENT, stainCase, 'dish_soap', getTimeAfter(0));

  expect(getAction(skippedCase)).toBe('rinse_off');
});

test('removes the detergent of a wash whose rinse is a separate step', () => {
  const steps = [
    buildStep('wash', { cleaningAgent: 'laundry_detergent' }),
    buildStep('rinse', { isFollowUp: true }),
  ];

  const stainCase = answerCurrentStep(buildCaseWithSteps(steps, { state: 'in_progress' }), 'done');

  expect(getAction(stainCase)).toBe('rinse_off');
});

test('removes an absorbent without water', () => {
  const stainCase = buildCaseWithSteps([buildStep('apply', { cleaningAgent: 'absorbent' })]);

  expect(getAction(stainCase)).toBe('remove_powder');
});

test('adds no water when the label forbids it', () => {
  expect(getAction(buildCaseAtStep('soap_rinse'), 'dry_clean_only')).toBe('blot_dry');
});

describe('with a product from before the case', () => {
  const treated: Partial<Case> = { warnings: ['rinse_first'] };

  test('rinses it off', () => {
    expect(getAction(buildCaseWithSteps([buildStep('prepare')], treated))).toBe('rinse_off');
  });

  test('adds no water before the label has been checked', () => {
    const stainCase = buildCaseWithSteps([buildStep('prepare'), LABEL_CHECK], treated);

    expect(getAction(stainCase)).toBe('immediate_action');
  });

  test('rinses it off when the label check follows the rinse', () => {
    const stainCase = buildCaseWithSteps([buildStep('rinse'), LABEL_CHECK], treated);

    expect(getAction(stainCase)).toBe('rinse_off');
  });

  test('adds no water after a failed test of water', () => {
    const stainCase = buildCaseWithSteps([buildStep('spot_test')], treated);

    expect(getAction(stainCase, 'spot_test_failed')).toBe('blot_dry');
  });

  test('adds no water at a stop from Triage', () => {
    expect(getAction(buildCase(treated), 'delicate')).toBe('immediate_action');
  });
});

describe('after an exposure', () => {
  test('returns null for an ordinary stain', () => {
    expect(getAction(buildCaseAtStep('soap_rinse'), 'human_exposure')).toBeNull();
  });

  test('keeps the action of a stop entry', () => {
    expect(getStopAction(buildCase(), buildStopStain(), 'human_exposure')).toBe('immediate_action');
  });
});

test('says to dry a sofa that the previous attempt wetted', () => {
  const stainCase = buildCase({ item: 'upholstery', previousAgents: ['dish_soap'] });

  expect(getStopAction(stainCase, buildStain(), 'no_safe_guide')).toBe('blot_dry');
});

test('removes a new bleaching product before drying what the previous attempt wetted', () => {
  const stainCase = buildCase({
    item: 'upholstery',
    previousAgents: ['dish_soap'],
    treatedProducts: ['peroxide'],
  });

  expect(getStopAction(stainCase, buildStain(), 'no_safe_guide')).toBe('sponge_out_product');
});

test('sponges a bleaching product out of a waterproof item that may only be wiped', () => {
  const stainCase = buildCase({ item: 'waterproof', treatedProducts: ['bleach'] });
  const givenAnswers = { ...stainCase.givenAnswers, item: stainCase.item };

  expect(getAction({ ...stainCase, givenAnswers }, 'dry_clean_only')).toBe('sponge_out_product');
});

test.each(['detergent_spill', 'remover_spill'])('finishes the interrupted rinse of %s', stainId => {
  const rinse = buildStep('rinse', { isFollowUp: false });

  expect(getAction(buildCaseWithSteps([rinse], { stainId }))).toBe('rinse_off');
});
