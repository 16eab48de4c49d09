import type { Step } from '@/stains/interfaces/guide.interface';
import { SOLVENTS } from '../support/agent-table';
import { formatAnswers } from '../support/answer-values';
import { content, distinctStains } from '../support/bundled-content';
import {
  listOrderViolations,
  listScenarioViolations,
  listStepViolations,
} from '../support/scenario';
import {
  appliesAgent,
  appliesLiquidAgent,
  isIllnessLaundry,
  wetsStain,
} from '../support/step-properties';
import { inputsWithoutStage, scenarios } from './enumeration';

function isHeatedDrying({ kind, usesHeat }: Step): boolean {
  return kind === 'dry' && usesHeat;
}

describe('endings', () => {
  test('a blend or an unknown fabric is washed after its last liquid agent', () => {
    const blends = scenarios.filter(
      ({ answers: { item, material } }) =>
        item === 'washable' && (material === 'blend' || material === 'unknown')
    );

    const violations = listScenarioViolations(
      blends,
      ({ steps }) =>
        steps.findLastIndex(appliesLiquidAgent) > steps.findLastIndex(step => step.kind === 'wash')
    );

    expect(violations).toEqual([]);
  });

  test('a drying step follows the last step that wets the stain', () => {
    const violations = listScenarioViolations(
      scenarios,
      ({ steps }) =>
        steps.findLastIndex(wetsStain) > steps.findLastIndex(step => step.kind === 'dry')
    );

    expect(violations).toEqual([]);
  });

  test('only down, waterproof and illness laundry are dried with heat', () => {
    const violations = listStepViolations(
      scenarios,
      (step, scenario) =>
        isHeatedDrying(step) &&
        !['down', 'waterproof'].includes(scenario.answers.item) &&
        !isIllnessLaundry(scenario)
    );

    expect(violations).toEqual([]);
  });

  test('nothing is dried with heat after a stain that leaves oil or wax', () => {
    const flammable = scenarios.filter(({ stain }) => stain.flammableResidue);

    expect(listStepViolations(flammable, isHeatedDrying)).toEqual([]);
  });

  test('nothing is dried with heat after a solvent', () => {
    const violations = listOrderViolations(
      scenarios,
      (step, earlierSteps, { answers }) =>
        isHeatedDrying(step) &&
        (answers.treatedProducts.includes('alcohol') ||
          answers.previousAgents.some(agent => SOLVENTS.includes(agent)) ||
          earlierSteps.some(earlierStep => appliesAgent(earlierStep, SOLVENTS)))
    );

    expect(violations).toEqual([]);
  });
});

describe('results without steps', () => {
  test('no guide is empty', () => {
    expect(listScenarioViolations(scenarios, ({ steps }) => steps.length === 0)).toEqual([]);
  });

  test('a treatment has noGuideAdvice if some item allows none of its stages', () => {
    const examples = distinctStains
      .filter(stain => content.treatments[stain.treatmentId].noGuideAdvice === undefined)
      .flatMap(stain => inputsWithoutStage.find(({ stainId }) => stainId === stain.id) ?? []);

    expect(examples.map(formatAnswers)).toEqual([]);
  });
});
