import type { CleaningAgent, StepKind, WarningCode } from '@/stains/interfaces/codes.interface';
import {
  findStopExplanation,
  getStopAction,
  isChemicalStop,
} from '@/stains/rules/stop-advice.rule';
import { buildStep, buildStoredGuide } from '../support/case-builders';
import {
  buildContentWithTreatment,
  buildLocalText,
  buildStain,
  buildStopStain,
} from '../support/content-builders';

/** Returns progress whose current step is the last of stepTypes; the others are completed. */
function buildProgress(...stepTypes: [StepKind, CleaningAgent | null][]) {
  const steps = stepTypes.map(([kind, cleaningAgent], index) =>
    buildStep(kind, { id: `step_${index}`, cleaningAgent })
  );
  return {
    guide: buildStoredGuide({ steps }),
    currentStepIndex: steps.length - 1,
    completedStepIds: steps.slice(0, -1).map(step => step.id),
    usedAgents: [],
    warnings: [],
  };
}

describe('getStopAction', () => {
  test('returns help_person for human_exposure even when an agent is on the fabric', () => {
    expect(getStopAction('human_exposure', buildProgress(['apply', 'alcohol']))).toBe(
      'help_person'
    );
  });

  test('keeps the first action for a stop without a stored case', () => {
    expect(getStopAction('mold', null)).toBe('immediate_action');
  });

  test('advises a rinse while a liquid agent is being applied', () => {
    expect(getStopAction('user_stop', buildProgress(['apply', 'dish_soap']))).toBe('rinse_off');
  });

  test('advises a rinse for an agent of a step that was reopened', () => {
    const progress = buildProgress(['prepare', null]);

    expect(getStopAction('user_stop', { ...progress, usedAgents: ['vinegar'] })).toBe('rinse_off');
  });

  test('advises no water after only a dry agent', () => {
    expect(getStopAction('user_stop', buildProgress(['apply', 'absorbent']))).toBe(
      'immediate_action'
    );
  });

  test('advises no rinse for dry_clean_only even when an agent is on the fabric', () => {
    const progress = buildProgress(['apply', 'dish_soap']);

    expect(getStopAction('dry_clean_only', progress)).toBe('immediate_action');
  });

  test('advises blotting after only water', () => {
    expect(getStopAction('user_stop', buildProgress(['rinse', null]))).toBe('blot_dry');
  });

  test('advises no more water after a failed water test', () => {
    const progress = buildProgress(['apply', 'dish_soap'], ['spot_test', null]);

    expect(getStopAction('spot_test_failed', progress)).toBe('blot_dry');
  });
});

describe('getStopAction after an earlier product', () => {
  const warnings: WarningCode[] = ['rinse_first'];

  test.each<StepKind>(['prepare', 'rinse'])('returns rinse_off during the first %s step', kind => {
    const progress = { ...buildProgress([kind, null]), warnings };

    expect(getStopAction('user_stop', progress)).toBe('rinse_off');
  });

  test('returns blot_dry once a rinse step is completed', () => {
    const progress = { ...buildProgress(['rinse', null], ['dry', null]), warnings };

    expect(getStopAction('user_stop', progress)).toBe('blot_dry');
  });

  test('returns immediate_action while the label may still forbid water', () => {
    const progress = { ...buildProgress(['prepare', null]), warnings };
    progress.guide.steps[0].stopConditions = [
      { id: 'cover_label', text: buildLocalText('Stop'), reason: 'dry_clean_only' },
    ];

    expect(getStopAction('user_stop', progress)).toBe('immediate_action');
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

describe('findStopExplanation', () => {
  const noGuideAdvice = buildLocalText('Take it to a cleaner');
  const content = buildContentWithTreatment({ noGuideAdvice });

  test('returns the advice of a stop entry', () => {
    const stain = buildStopStain();

    expect(findStopExplanation(content, stain, stain.stopReason)).toBe(stain.advice);
  });

  test('returns the noGuideAdvice of the treatment for no_safe_guide', () => {
    expect(findStopExplanation(content, buildStain(), 'no_safe_guide')).toBe(noGuideAdvice);
  });

  test('returns null for a treatable entry and any other reason', () => {
    expect(findStopExplanation(content, buildStain(), 'user_stop')).toBeNull();
  });
});
