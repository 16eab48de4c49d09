import { ITEM_CODES } from '@/stains/interfaces/codes.interface';
import type { StepRecord } from '@/stains/interfaces/content.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { isStepAllowed } from '@/stains/rules/step-limits.rule';
import { buildTriageAnswers } from '../support/answer-builders';
import { buildStepRecord } from '../support/content-builders';

type Row = [Partial<StepRecord>, Partial<TriageAnswers>];

function checkStep(step: Partial<StepRecord>, answers: Partial<TriageAnswers>): boolean {
  const record = buildStepRecord('apply', null, { items: [...ITEM_CODES], ...step });
  return isStepAllowed(record, buildTriageAnswers(answers));
}

describe.each<Row>([
  [{ items: undefined }, { item: 'down' }],
  [{ items: ['washable'] }, { item: 'carpet' }],
  [{ materials: ['cotton'] }, { material: 'denim' }],
  [{ materials: ['cotton'] }, { fibres: ['cotton', 'viscose'] }],
  [{ materials: ['cotton'] }, { delicate: true }],
  [{ colors: ['colored'] }, { color: 'dark' }],
  [{ technique: 'machine_wash' }, { delicate: true }],
  [{ technique: 'machine_wash' }, { material: 'upholstery_removable_cover', fibres: ['wool'] }],
  [{ technique: 'machine_wash' }, { item: 'shoes' }],
  [{ technique: 'hand_wash' }, { item: 'carpet' }],
  [{ technique: 'soak' }, { item: 'upholstery' }],
  [{ technique: 'rinse' }, { item: 'mattress' }],
  [{ usesHeat: true }, { heatExposed: true }],
  [{ usesHeat: true }, { material: 'silk' }],
  [{ cleaningAgent: 'dish_soap' }, { treatedWith: 'bleach' }],
  [{ cleaningAgent: 'dish_soap' }, { treatedWith: 'unknown' }],
  [{ cleaningAgent: 'dish_soap' }, { excludedAgents: ['dish_soap'] }],
  [{ cleaningAgent: 'glycerin' }, { delicate: true }],
  [{ cleaningAgent: 'washing_powder' }, { color: 'dark' }],
])('a step with %j', (step, answers) => {
  test('is allowed for the default answers', () => {
    expect(checkStep(step, {})).toBe(true);
  });

  test(`is not allowed for ${JSON.stringify(answers)}`, () => {
    expect(checkStep(step, answers)).toBe(false);
  });
});

test.each<Row>([
  [{ items: undefined }, { item: 'flame_resistant' }],
  [{ kind: 'wash', cleaningAgent: 'washing_powder' }, { color: 'dark' }],
  [{ technique: 'rinse' }, { treatedWith: 'bleach' }],
])('a step with %j is allowed for %j', (step, answers) => {
  expect(checkStep(step, answers)).toBe(true);
});
