import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { listRequiredSteps } from '@/stains/rules/guide-steps.rule';
import { evaluateTriage } from '@/stains/rules/triage.rule';
import { buildTriageAnswers } from '../support/content-builders';
import { content, stepRecords, treatableStains } from './support/bundled-content';
import { listViolations } from './support/violations';

function listSteps(overrides: Partial<TriageAnswers>): Step[] {
  const result = evaluateTriage(content, buildTriageAnswers(overrides));
  return result.kind === 'stop' ? [] : result.guide.steps;
}

function listAppliedAgents(steps: Step[]): (CleaningAgent | null)[] {
  return steps.filter(step => step.kind === 'apply').map(step => step.cleaningAgent);
}

test.each<[string, CleaningAgent[]]>([
  ['coffee', ['laundry_detergent', 'vinegar', 'alcohol', 'enzyme_detergent', 'oxygen_bleach']],
  ['red_wine', ['laundry_detergent', 'vinegar', 'alcohol', 'enzyme_detergent', 'oxygen_bleach']],
  ['cooking_oil', ['absorbent', 'dish_soap', 'prewash_remover', 'alcohol', 'oxygen_bleach']],
  ['chewing_gum', ['ice', 'dish_soap', 'prewash_remover', 'alcohol', 'oxygen_bleach']],
])('%s on cotton escalates through %j', (stainId, expectedAgents) => {
  expect(listAppliedAgents(listSteps({ stainId }))).toEqual(expectedAgents);
});

test('coffee that is gone at the first check needs only detergent', () => {
  const requiredSteps = listRequiredSteps(listSteps({ stainId: 'coffee' }));

  expect(listAppliedAgents(requiredSteps)).toEqual(['laundry_detergent']);
});

test('ink is first aired directly before its machine wash', () => {
  const techniques = listSteps({ stainId: 'ballpoint_ink' }).map(step => step.technique);

  expect(techniques[techniques.indexOf('ventilate') + 1]).toBe('machine_wash');
});

test('a warm oxygen bleach soak accepts only a warm spot test', () => {
  const violations = listViolations(
    stepRecords.filter(step => step.cleaningAgent === 'oxygen_bleach' && step.usesHeat),
    ({ testIds = [] }) => testIds.some(id => !content.steps[id].usesHeat)
  );

  expect(violations).toEqual([]);
});

test('white denim is never soaked in oxygen bleach', () => {
  const violations = listViolations(treatableStains, ({ id }) =>
    listSteps({ stainId: id, material: 'denim', color: 'white' }).some(
      step => step.cleaningAgent === 'oxygen_bleach' && step.technique === 'soak'
    )
  );

  expect(violations).toEqual([]);
});

test('the wash of a blend needs no spot test of its own', () => {
  const violations = listViolations(treatableStains, ({ id }) =>
    listSteps({ stainId: id, material: 'blend' }).some(
      step => step.section === 'closing' && step.requiresSpotTest
    )
  );

  expect(violations).toEqual([]);
});

test.each([false, true])('machine-washed down is tumble-dried, heatExposed=%s', heatExposed => {
  const violations = listViolations(treatableStains, ({ id }) => {
    const steps = listSteps({ stainId: id, item: 'down', material: 'polyester', heatExposed });
    const techniques = steps.map(step => step.technique);
    return techniques.includes('machine_wash') && !techniques.includes('tumble_dry');
  });

  expect(violations).toEqual([]);
});
