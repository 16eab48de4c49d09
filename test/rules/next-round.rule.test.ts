import { type Outcome, OUTCOMES } from '@/stains/interfaces/case.interface';
import type { TreatedCode } from '@/stains/interfaces/codes.interface';
import {
  buildNextRoundDraft,
  buildRevisedDraft,
  getOutcomeAdvice,
  needsWashConfirmation,
} from '@/stains/rules/next-round.rule';
import { buildCase, buildCaseAtStep, buildStoredGuide } from '../support/case-builders';

const REACTIVE_CODES: TreatedCode[] = ['bleach', 'unknown'];

describe('buildNextRoundDraft', () => {
  test('keeps the stain, fabric and heat answers', () => {
    const answers = {
      stainId: 'cooking_oil',
      material: 'linen',
      delicate: true,
      heatExposed: true,
    } as const;

    expect(buildNextRoundDraft(buildCase(answers), false)).toMatchObject(answers);
  });

  test('marks the stain as old', () => {
    expect(buildNextRoundDraft(buildCase({ fresh: true }), false).fresh).toBe(false);
  });

  test('answers soap after a guide that ended with a wash', () => {
    expect(buildNextRoundDraft(buildCaseAtStep(null), false)).toMatchObject({
      treated: true,
      treatedCodes: ['soap'],
    });
  });

  test.each(REACTIVE_CODES)('keeps %s without a wash since', treatedWith => {
    const stainCase = buildCaseAtStep(null, { treatedWith });

    expect(buildNextRoundDraft(stainCase, false).treatedCodes).toEqual([treatedWith]);
  });

  test.each(REACTIVE_CODES)('replaces %s with soap after a wash', treatedWith => {
    const stainCase = buildCaseAtStep(null, { treatedWith });

    expect(buildNextRoundDraft(stainCase, true).treatedCodes).toEqual(['soap']);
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
    ['another_round', 'improved', null],
    ['another_round', 'unchanged', null],
    ['another_round', 'unchanged', 'improved'],
    ['another_round', 'improved', 'unchanged'],
    ['professional', 'unchanged', 'unchanged'],
    ['stop', 'worse', null],
  ])(
    'advises %s for %s when the previous outcome is %s',
    (expectedNext, outcome, previousOutcome) => {
      const earlierRounds = [buildCase({ outcome: previousOutcome })];

      expect(getOutcomeAdvice(buildCase({ outcome }), earlierRounds).next).toBe(expectedNext);
    }
  );

  test('does not count a rinse-only round as a round without change', () => {
    const rinseOnlyRound = buildCase({
      outcome: 'unchanged',
      guide: buildStoredGuide({ conditions: { treated: ['bleach'] } }),
    });

    expect(getOutcomeAdvice(buildCase({ outcome: 'unchanged' }), [rinseOnlyRound]).next).toBe(
      'another_round'
    );
  });

  test('advises a professional after the safe alternative', () => {
    const stainCase = buildCase({ outcome: 'improved', usesAlternative: true });

    expect(getOutcomeAdvice(stainCase, []).next).toBe('professional');
  });

  test.each(OUTCOMES)('warns of ignition for a flammable residue and the outcome %s', outcome => {
    const stainCase = buildCase({ outcome, warnings: ['dryer_ignition'] });

    expect(getOutcomeAdvice(stainCase, []).warnsOfIgnition).toBe(true);
  });

  test('does not warn of ignition for other warnings', () => {
    const stainCase = buildCase({ outcome: 'removed', warnings: ['no_heat_drying'] });

    expect(getOutcomeAdvice(stainCase, []).warnsOfIgnition).toBe(false);
  });
});
