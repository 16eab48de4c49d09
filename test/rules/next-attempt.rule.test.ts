import { type Outcome, OUTCOMES } from '@/stains/interfaces/case.interface';
import type { TreatedCode } from '@/stains/interfaces/codes.interface';
import {
  buildNextAttemptDraft,
  buildRevisedDraft,
  getOutcomeAdvice,
  needsWashConfirmation,
} from '@/stains/rules/next-attempt.rule';
import { buildCase, buildCaseAtStep, buildStoredGuide } from '../support/case-builders';

const REACTIVE_CODES: TreatedCode[] = ['bleach', 'unknown'];

describe('buildNextAttemptDraft', () => {
  test('keeps the stain, fabric and heat answers', () => {
    const answers = {
      stainId: 'cooking_oil',
      material: 'linen',
      delicate: true,
      heatExposed: true,
    } as const;

    expect(buildNextAttemptDraft(buildCase(answers), false)).toMatchObject(answers);
  });

  test('marks the stain as old', () => {
    expect(buildNextAttemptDraft(buildCase({ fresh: true }), false).fresh).toBe(false);
  });

  test('answers soap after a guide that ended with a wash', () => {
    expect(buildNextAttemptDraft(buildCaseAtStep(null), false)).toMatchObject({
      treated: true,
      treatedCodes: ['soap'],
    });
  });

  test.each(REACTIVE_CODES)('keeps %s without a wash since', treatedWith => {
    const stainCase = buildCaseAtStep(null, { treatedWith });

    expect(buildNextAttemptDraft(stainCase, false).treatedCodes).toEqual([treatedWith]);
  });

  test.each(REACTIVE_CODES)('replaces %s with soap after a wash', treatedWith => {
    const stainCase = buildCaseAtStep(null, { treatedWith });

    expect(buildNextAttemptDraft(stainCase, true).treatedCodes).toEqual(['soap']);
  });
});

describe('needsWashConfirmation', () => {
  test.each(REACTIVE_CODES)('is true after the answer %s', treatedWith => {
    expect(needsWashConfirmation(buildCaseAtStep(null, { treatedWith }))).toBe(true);
  });

  test('is true when vinegar was applied and not washed out', () => {
    expect(needsWashConfirmation(buildCaseAtStep('wash'))).toBe(true);
  });

  test('is false when the guide washed its own agents out', () => {
    expect(needsWashConfirmation(buildCaseAtStep(null))).toBe(false);
  });
});

describe('buildRevisedDraft', () => {
  test('describes a case that was not started as old and untreated', () => {
    expect(buildRevisedDraft(buildCase())).toMatchObject({
      fresh: false,
      treated: false,
      treatedCodes: [],
    });
  });

  test('reflects the products of completed steps', () => {
    expect(buildRevisedDraft(buildCaseAtStep('check')).treatedCodes).toEqual(['soap']);
  });

  test('counts the product of the unfinished step as applied', () => {
    expect(buildRevisedDraft(buildCaseAtStep('vinegar')).treatedCodes).toEqual(['unknown']);
  });
});

describe('getOutcomeAdvice', () => {
  test.each<[string, Outcome, Outcome | null]>([
    ['none', 'removed', null],
    ['next_attempt', 'improved', null],
    ['next_attempt', 'unchanged', null],
    ['next_attempt', 'unchanged', 'improved'],
    ['next_attempt', 'improved', 'unchanged'],
    ['professional', 'unchanged', 'unchanged'],
    ['stop', 'worse', null],
  ])(
    'advises %s for %s when the previous outcome is %s',
    (expectedNext, outcome, previousOutcome) => {
      const earlierAttempts = [buildCase({ outcome: previousOutcome })];

      expect(getOutcomeAdvice(buildCase({ outcome }), earlierAttempts).next).toBe(expectedNext);
    }
  );

  test('does not count a rinse-only attempt as an attempt without change', () => {
    const rinseOnlyAttempt = buildCase({
      outcome: 'unchanged',
      guide: buildStoredGuide({ conditions: { treated: ['bleach'] } }),
    });

    expect(getOutcomeAdvice(buildCase({ outcome: 'unchanged' }), [rinseOnlyAttempt]).next).toBe(
      'next_attempt'
    );
  });

  test('advises a professional after the safe alternative', () => {
    const stainCase = buildCase({ outcome: 'improved', usesAlternative: true });

    expect(getOutcomeAdvice(stainCase, []).next).toBe('professional');
  });

  test.each(OUTCOMES)('warns of ignition for a flammable residue and the outcome %s', outcome => {
    const stainCase = buildCase({ outcome, warnings: ['dryer_ignition'] });

    expect(getOutcomeAdvice(stainCase, []).hasIgnitionWarning).toBe(true);
  });

  test('does not warn of ignition for other warnings', () => {
    const stainCase = buildCase({ outcome: 'removed', warnings: ['no_heat_drying'] });

    expect(getOutcomeAdvice(stainCase, []).hasIgnitionWarning).toBe(false);
  });
});
