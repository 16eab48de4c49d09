import {
  CLEANING_AGENTS,
  MATERIAL_CODES,
  type CleaningAgent,
} from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { evaluateTriage } from '@/stains/rules/triage.rule';
import { buildTriageAnswers } from '../support/answer-builders';
import { evaluateGuide } from '../support/guide-evaluation';
import { content, treatableStains } from './support/bundled-content';
import { appliesLiquidAgent, FURNISHINGS } from './support/step-properties';
import { listViolations } from './support/violations';

const BASIC_AGENTS: CleaningAgent[] = [
  'dish_soap',
  'laundry_detergent',
  'bar_soap',
  'vinegar',
  'baking_soda',
];

const EXAMPLE_STAIN_IDS = [
  'general_drink',
  'coffee',
  'tea',
  'red_wine',
  'general_food',
  'ketchup',
  'chocolate',
  'general_grease',
  'cooking_oil',
  'blood',
  'urine',
  'pet_urine',
  'vomit',
  'general_mud',
  'general_ink',
  'ballpoint_ink',
  'general_wax',
  'chewing_gum',
];

function listStageSteps(overrides: Partial<TriageAnswers>): Step[] {
  const result = evaluateTriage(content, buildTriageAnswers(overrides));
  return result.kind === 'stop' ? [] : result.guide.steps.filter(step => step.section === 'stage');
}

function getEntryShare(isMatch: (stainId: string) => boolean): number {
  return treatableStains.filter(stain => isMatch(stain.id)).length / treatableStains.length;
}

test('with only the basic products, at least 90% of entries are pretreated on cotton', () => {
  const excludedAgents = CLEANING_AGENTS.filter(agent => !BASIC_AGENTS.includes(agent));

  const share = getEntryShare(stainId =>
    listStageSteps({ stainId, excludedAgents }).some(
      step => step.kind === 'apply' && appliesLiquidAgent(step)
    )
  );

  expect(share).toBeGreaterThanOrEqual(0.9);
});

test('with no product at all, every entry still has a stage on cotton', () => {
  const violations = listViolations(
    treatableStains,
    ({ id }) => listStageSteps({ stainId: id, excludedAgents: [...CLEANING_AGENTS] }).length === 0
  );

  expect(violations).toEqual([]);
});

test('at least 90% of the pairs of entry and material have a guide', () => {
  const shares = MATERIAL_CODES.map(material =>
    getEntryShare(stainId => listStageSteps({ stainId, material }).length > 0)
  );

  const meanShare = shares.reduce((sum, share) => sum + share) / shares.length;

  expect(meanShare).toBeGreaterThanOrEqual(0.9);
});

describe.each(FURNISHINGS)('on %s of unknown fabric', item => {
  const hasGuide = (stainId: string) =>
    listStageSteps({ stainId, item, material: 'unknown' }).length > 0;

  test('at least 75% of entries have a guide', () => {
    expect(getEntryShare(hasGuide)).toBeGreaterThanOrEqual(0.75);
  });

  test('every everyday stain has a guide', () => {
    expect(EXAMPLE_STAIN_IDS.filter(stainId => !hasGuide(stainId))).toEqual([]);
  });
});

test.each(['cooking_oil', 'motor_oil', 'general_wax'])('%s has the dryer warning', stainId => {
  expect(evaluateGuide(content, { stainId }).warnings).toContain('dryer_ignition');
});

test.each(['ketchup', 'mango', 'ballpoint_ink'])('%s starts without the dryer warning', stainId => {
  expect(evaluateGuide(content, { stainId }).warnings).not.toContain('dryer_ignition');
});
