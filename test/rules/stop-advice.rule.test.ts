import type { CleaningAgent, StepKind } from '@/stains/interfaces/codes.interface';
import { getStopAction, isChemicalStop } from '@/stains/rules/stop-advice.rule';
import { buildCaseAtStep } from '../support/case-builders';
import { buildStain, buildStopStain } from '../support/content-builders';

/** Returns progress whose current step is the last of stepTypes; the others are completed. */
function buildProgress(...stepTypes: [StepKind, CleaningAgent | null][]) {
  const guide = buildCaseAtStep(null).guide!;
  const steps = stepTypes.map(([kind, cleaningAgent], index) => ({
    ...guide.steps[0],
    id: `step_${index}`,
    kind,
    cleaningAgent,
  }));
  return {
    guide: { ...guide, steps },
    currentStepIndex: steps.length - 1,
    completedStepIds: steps.slice(0, -1).map(step => step.id),
    usedAgents: [],
  };
}

describe('getStopAction', () => {
  test('puts the person first even when an agent is on the fabric', () => {
    expect(getStopAction('human_exposure', buildProgress(['apply', 'alcohol']))).toBe(
      'help_person'
    );
  });

  test('keeps the first action for a stop without a stored case', () => {
    expect(getStopAction('mold', null)).toBe('first_action');
  });

  test('advises a rinse while a liquid agent is being applied', () => {
    expect(getStopAction('user_stop', buildProgress(['apply', 'dish_soap']))).toBe('rinse_off');
  });

  test('advises a rinse for an agent of a step that was reopened', () => {
    const progress = buildProgress(['prepare', null]);

    expect(getStopAction('user_stop', { ...progress, usedAgents: ['vinegar'] })).toBe('rinse_off');
  });

  test('advises no water after only a dry agent', () => {
    expect(getStopAction('user_stop', buildProgress(['apply', 'absorbent']))).toBe('first_action');
  });

  test('advises no water when the label turns out to forbid it', () => {
    expect(getStopAction('dry_clean_only', buildProgress(['prepare', null]))).toBe('first_action');
  });

  test('advises blotting after only water', () => {
    expect(getStopAction('user_stop', buildProgress(['rinse', null]))).toBe('blot_dry');
  });

  test('advises no more water after a failed water test', () => {
    const progress = buildProgress(['apply', 'dish_soap'], ['spot_test', null]);

    expect(getStopAction('spot_test_failed', progress)).toBe('blot_dry');
  });
});

describe('isChemicalStop', () => {
  test.each([
    ['hazard', true],
    ['damage', false],
  ] as const)('for stopKind=%s is %s', (stopKind, expected) => {
    expect(isChemicalStop(buildStopStain({ stopKind }), 'no_safe_guide')).toBe(expected);
  });

  test('is true for an exposure during an ordinary stain', () => {
    expect(isChemicalStop(buildStain(), 'human_exposure')).toBe(true);
  });
});
