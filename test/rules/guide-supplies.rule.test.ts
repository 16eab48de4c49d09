import type { Case } from '@/stains/interfaces/case.interface';
import { CLEANING_AGENTS, type CleaningAgent } from '@/stains/interfaces/codes.interface';
import { applyGuideStart } from '@/stains/rules/guide-start.rule';
import {
  findProductToBuy,
  listChecklistItems,
  listMissingProducts,
  listSkippedProducts,
  listSubstituteChain,
} from '@/stains/rules/guide-supplies.rule';
import { applyMissingAgents, applyProductSkip } from '@/stains/rules/product-exclusion.rule';
import { getBundledContent } from '../../dev/bundled-content';
import { getTimeAfter } from '../fakes/fake-clock';
import { FAKE_CONTENT } from '../fakes/fake-content';
import { buildCase, buildCaseAtStep } from '../support/case-builders';
import { answerCurrentStep } from '../support/case-events';

const FAILED_CASE = answerCurrentStep(buildCaseAtStep('vinegar_test'), 'failed');
const SKIPPED_CASE = applyProductSkip(
  FAKE_CONTENT,
  buildCaseAtStep('vinegar_test'),
  'vinegar',
  getTimeAfter(0)
);

function markMissing(agents: CleaningAgent[], stainCase = buildCaseAtStep('blot')): Case {
  return applyMissingAgents(FAKE_CONTENT, stainCase, agents);
}

describe('listMissingProducts', () => {
  test('includes the products of an omitted stage', () => {
    expect(listMissingProducts(markMissing(['oxygen_bleach', 'vinegar']))).toEqual([
      'vinegar',
      'oxygen_bleach',
    ]);
  });

  test('omits a product that the guide would not use', () => {
    expect(listMissingProducts(markMissing(['acetone']))).toEqual([]);
  });

  test('omits a skipped product', () => {
    expect(listMissingProducts(SKIPPED_CASE)).toEqual([]);
  });

  test('omits a missing product that failed its test', () => {
    expect(listMissingProducts(markMissing(['vinegar'], FAILED_CASE))).toEqual([]);
  });
});

test('listSkippedProducts returns the skipped product', () => {
  expect(listSkippedProducts(SKIPPED_CASE)).toEqual(['vinegar']);
});

test('listChecklistItems omits a product that no remaining step uses', () => {
  const listAgents = (stainCase: Case) => listChecklistItems(stainCase).map(item => item.agent);

  expect(listAgents(buildCaseAtStep('vinegar_test'))).toContain('vinegar');
  expect(listAgents(FAILED_CASE)).not.toContain('vinegar');
});

test('listSubstituteChain returns the later alternatives of the stage', () => {
  expect(listSubstituteChain(FAKE_CONTENT, buildCaseAtStep('blot'), 'vinegar')).toEqual([
    'oxygen_bleach',
  ]);
});

describe('findProductToBuy', () => {
  test('returns null while a stage has a product', () => {
    expect(findProductToBuy(markMissing(['dish_soap']))).toBeNull();
  });

  test('returns the best product when all are missing', () => {
    expect(findProductToBuy(markMissing(['vinegar', 'oxygen_bleach', 'dish_soap']))).toBe(
      'dish_soap'
    );
  });
});

test('a first-choice product replaces no agent, even if a later step uses it as a substitute', () => {
  const otherAgents = CLEANING_AGENTS.filter(agent => agent !== 'dish_soap');
  const oilCase = buildCase({ stainId: 'cooking_oil' });

  const stainCase = applyGuideStart(getBundledContent(), oilCase, otherAgents, getTimeAfter(0));

  expect(listChecklistItems(stainCase)[0]).toMatchObject({
    agent: 'dish_soap',
    replacedAgents: [],
  });
});
