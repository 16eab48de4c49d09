import {
  findFailureChange,
  getRinseTechnique,
  hasGuideBegun,
  isAfterFailedTest,
  listStepWarnings,
} from '@/stains/rules/guide-notices.rule';
import { applyMissingAgents } from '@/stains/rules/product-exclusion.rule';
import { applyStepStart } from '@/stains/rules/step-progress.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { FAKE_CONTENT } from '../fakes/fake-content';
import { buildCase, buildCaseAtStep, buildStep } from '../support/case-builders';
import { answerCurrentStep } from '../support/case-events';

const FAILED_CASE = answerCurrentStep(buildCaseAtStep('vinegar_test'), 'failed');

describe('hasGuideBegun', () => {
  test('returns false before the first step is started', () => {
    expect(hasGuideBegun(buildCaseAtStep('blot'))).toBe(false);
  });

  test('returns true once the first step is started', () => {
    expect(hasGuideBegun(applyStepStart(buildCaseAtStep('blot'), getTimeAfter(0)))).toBe(true);
  });
});

describe('listStepWarnings', () => {
  const stainCase = buildCaseAtStep('blot', {
    warnings: ['no_heat_drying', 'rinse_first', 'dryer_ignition'],
  });

  test.each([
    ['blot', []],
    ['soap_rinse', []],
    ['wash', []],
    ['dry', ['dryer_ignition', 'no_heat_drying']],
  ])('at the step %s returns %j', (stepId, expectedWarnings) => {
    const step = stainCase.guide!.steps.find(({ id }) => id === stepId)!;

    expect(listStepWarnings(stainCase, step)).toEqual(expectedWarnings);
  });

  test('returns no fire warning at a machine wash', () => {
    const step = buildStep('wash', { technique: 'machine_wash' });

    expect(listStepWarnings(stainCase, step)).toEqual([]);
  });
});

describe('isAfterFailedTest', () => {
  test('returns true on the step after the test', () => {
    expect(isAfterFailedTest(FAILED_CASE)).toBe(true);
  });

  test('returns false one step later', () => {
    expect(isAfterFailedTest(answerCurrentStep(FAILED_CASE, 'done'))).toBe(false);
  });
});

describe('findFailureChange', () => {
  test('names the substitute', () => {
    expect(findFailureChange(FAILED_CASE)).toEqual({
      failedAgent: 'vinegar',
      kind: 'substitute',
      substitute: 'oxygen_bleach',
    });
  });

  test('reports an omitted stage', () => {
    const stainCase = applyMissingAgents(FAKE_CONTENT, FAILED_CASE, ['oxygen_bleach']);

    expect(findFailureChange(stainCase)).toEqual({ failedAgent: 'vinegar', kind: 'omitted' });
  });
});

test.each([
  ['washable', 'rinse'],
  ['upholstery', 'sponge'],
  ['shoes', 'sponge'],
  ['down', 'sponge'],
] as const)('getRinseTechnique for the item %s returns %s', (item, expectedTechnique) => {
  expect(getRinseTechnique(buildCase({ item }))).toBe(expectedTechnique);
});
