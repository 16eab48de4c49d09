import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import {
  ACIDS,
  ALKALIS,
  getRating,
  getStepAgentRating,
  listMaterials,
  OXIDIZERS,
  OXYGEN_BLEACH_PRODUCTS,
  SOLVENTS,
} from '../support/agent-table';
import { listTemperaturesInCelsius } from '../support/prose';
import { listStepViolations } from '../support/scenario';
import { createStepMatcher, isIllnessLaundry, usesAgent } from '../support/step-properties';
import { listStepTexts } from '../support/texts';
import { scenarios } from './enumeration';

/** Agents that set the stain or react with it, by treatment id. */
const INCOMPATIBLE_AGENTS: Record<string, CleaningAgent[]> = {
  tannin: ALKALIS,
  tannin_dairy: ALKALIS,
  fruit_pigment: ALKALIS,
  rust: OXIDIZERS,
  sunscreen: OXIDIZERS,
  hair_dye: ['vinegar', 'acetone'],
  antiseptic: ['glycerin', ...ACIDS, ...SOLVENTS],
};

const usesHotWater = createStepMatcher(record =>
  listStepTexts(record)
    .flatMap(listTemperaturesInCelsius)
    .some(celsius => celsius > 40)
);

describe('agents', () => {
  test('no step uses an agent that is rated N', () => {
    const violations = listStepViolations(
      scenarios,
      (step, { answers }) => getStepAgentRating(step, answers) === 'N'
    );

    expect(violations).toEqual([]);
  });

  test('no step uses one of excludedAgents', () => {
    expect(
      listStepViolations(scenarios, (step, { answers }) => usesAgent(step, answers.excludedAgents))
    ).toEqual([]);
  });

  test('no step uses an agent that the entry forbids, or a product that may contain it', () => {
    const violations = listStepViolations(
      scenarios,
      (step, { stain: { forbiddenAgents = [] } }) =>
        usesAgent(step, forbiddenAgents) ||
        (forbiddenAgents.includes('oxygen_bleach') && usesAgent(step, OXYGEN_BLEACH_PRODUCTS))
    );

    expect(violations).toEqual([]);
  });

  test.each(Object.entries(INCOMPATIBLE_AGENTS))('%s never uses %j', (treatmentId, agents) => {
    const treatmentScenarios = scenarios.filter(({ stain }) => stain.treatmentId === treatmentId);

    expect(treatmentScenarios.length).toBeGreaterThan(0);
    expect(listStepViolations(treatmentScenarios, step => usesAgent(step, agents))).toEqual([]);
  });

  test('acetone is not used on elastane, or on denim of unknown fibres', () => {
    const stretchFabrics = scenarios.filter(
      ({ answers: { material, fibres } }) =>
        fibres.includes('elastane') || (material === 'denim' && fibres.length === 0)
    );

    expect(listStepViolations(stretchFabrics, step => step.cleaningAgent === 'acetone')).toEqual(
      []
    );
  });

  test('no step uses heat where it is rated N', () => {
    const violations = listStepViolations(
      scenarios,
      (step, { answers }) => step.usesHeat && getRating('heat', answers) === 'N'
    );

    expect(violations).toEqual([]);
  });

  test('water above 40 °C is used only on cotton, linen, polyester and illness laundry', () => {
    const violations = listStepViolations(
      scenarios,
      (step, scenario) =>
        step.usesHeat &&
        usesHotWater(step) &&
        !isIllnessLaundry(scenario) &&
        listMaterials(scenario.answers).some(
          code => !['cotton', 'linen', 'polyester'].includes(code)
        )
    );

    expect(violations).toEqual([]);
  });
});
