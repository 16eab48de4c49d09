import { CLEANING_AGENTS, type CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import { ACIDS, OXIDIZERS, OXYGEN_BLEACH_PRODUCTS, SOLVENTS } from '../support/agent-table';
import { listScenarioViolations, listStepViolations, type Refit } from '../support/scenario';
import { usesAgent } from '../support/step-properties';
import { refitScenarios } from './enumeration';

const HARSHEST_DETERGENTS: CleaningAgent[] = ['bar_soap', 'washing_powder', 'prewash_remover'];
const LAUNDRY_DETERGENTS: CleaningAgent[] = [
  'laundry_detergent',
  'enzyme_detergent',
  ...HARSHEST_DETERGENTS,
];

/** The agents that must not follow a failed spot test of each agent. */
const AGENTS_EXCLUDED_BY_FAILURE: Record<CleaningAgent, CleaningAgent[]> = {
  dish_soap: [...CLEANING_AGENTS],
  wool_wash: [...CLEANING_AGENTS],
  down_wash: [...CLEANING_AGENTS],
  laundry_detergent: LAUNDRY_DETERGENTS,
  enzyme_detergent: LAUNDRY_DETERGENTS,
  enzyme_cleaner: ['enzyme_cleaner', ...HARSHEST_DETERGENTS],
  carpet_cleaner: ['carpet_cleaner', 'enzyme_cleaner', ...LAUNDRY_DETERGENTS],
  baking_soda: ['baking_soda', ...HARSHEST_DETERGENTS],
  bar_soap: HARSHEST_DETERGENTS,
  washing_powder: HARSHEST_DETERGENTS,
  prewash_remover: HARSHEST_DETERGENTS,
  vinegar: ACIDS,
  citric_acid: ['citric_acid'],
  oxygen_bleach: OXIDIZERS,
  peroxide: OXIDIZERS,
  glycerin: ['glycerin', ...SOLVENTS],
  alcohol: SOLVENTS,
  acetone: ['acetone'],
  absorbent: ['absorbent', 'dry_baking_soda'],
  dry_baking_soda: ['absorbent', 'dry_baking_soda'],
  ice: ['ice'],
};

/** Like listStepViolations, for the steps that remain after the refit. */
function listRemainingStepViolations(isViolation: (step: Step, refit: Refit) => boolean): string[] {
  return listStepViolations(
    refitScenarios,
    (step, { refit }, index) =>
      refit !== undefined && index >= refit.index && isViolation(step, refit)
  );
}

describe('refits', () => {
  test.each(['missingAgent', 'skippedAgent', 'failedAgent', 'confirmedCheck'] as const)(
    'the enumeration has scenarios with %s',
    event => {
      expect(refitScenarios.some(({ refit }) => refit?.[event] !== undefined)).toBe(true);
    }
  );

  test('a missing product is in no remaining step', () => {
    expect(
      listRemainingStepViolations((step, { missingAgent }) => step.cleaningAgent === missingAgent)
    ).toEqual([]);
  });

  test('a skipped product is in no remaining application', () => {
    const violations = listRemainingStepViolations(
      (step, { skippedAgent }) => step.kind === 'apply' && step.cleaningAgent === skippedAgent
    );

    expect(violations).toEqual([]);
  });

  test('skipping oxygen bleach also removes the products that may contain it', () => {
    const violations = listRemainingStepViolations(
      (step, { skippedAgent }) =>
        skippedAgent === 'oxygen_bleach' && usesAgent(step, OXYGEN_BLEACH_PRODUCTS)
    );

    expect(violations).toEqual([]);
  });

  test('a failed spot test removes its agent and every harsher one of its family', () => {
    const violations = listRemainingStepViolations(
      (step, { failedAgent }) =>
        failedAgent !== undefined && usesAgent(step, AGENTS_EXCLUDED_BY_FAILURE[failedAgent])
    );

    expect(violations).toEqual([]);
  });

  test('a rinse is the first step after a failed spot test of a liquid', () => {
    const violations = listScenarioViolations(
      refitScenarios,
      ({ refit, steps }) =>
        refit?.failedAgent !== undefined &&
        refit.failedAgent !== 'ice' &&
        steps[refit.index]?.kind !== 'rinse'
    );

    expect(violations).toEqual([]);
  });

  test('no stage applies a product after a check was answered "yes"', () => {
    const violations = listRemainingStepViolations(
      (step, { confirmedCheck }) =>
        confirmedCheck !== undefined && step.section !== 'closing' && step.cleaningAgent !== null
    );

    expect(violations).toEqual([]);
  });
});
