import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Stage } from '@/stains/interfaces/content.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import { ACIDS, SOLVENTS } from '../support/agent-table';
import { content } from '../support/bundled-content';
import { listOrderViolations, listScenarioViolations, type Scenario } from '../support/scenario';
import { appliesAgent, appliesLiquidAgent, findUnrinsedAgent } from '../support/step-properties';
import { scenarios, triageScenarios } from './enumeration';

const PURE_PROTEIN_TREATMENT_IDS = ['blood', 'protein', 'body_soil'];
const MIXED_PROTEIN_TREATMENT_IDS = ['protein_fat', 'tannin_dairy'];
const PROTEIN_TREATMENT_IDS = [...PURE_PROTEIN_TREATMENT_IDS, ...MIXED_PROTEIN_TREATMENT_IDS];
const WARM_AFTER_ENZYME_TREATMENT_IDS = ['sweat', 'plant_green', 'grass_and_mud'];
const PROTEIN_SETTING_AGENTS: CleaningAgent[] = [
  ...ACIDS,
  ...SOLVENTS,
  'oxygen_bleach',
  'peroxide',
];
const PROTEIN_REMOVING_AGENTS: CleaningAgent[] = [
  'enzyme_detergent',
  'enzyme_cleaner',
  'carpet_cleaner',
  'laundry_detergent',
  'washing_powder',
  'prewash_remover',
  'dish_soap',
  'wool_wash',
  'down_wash',
  'bar_soap',
];

function findRequiredStage(step: Step, { stain, variantId }: Scenario): Stage | undefined {
  const { variants } = content.treatments[stain.treatmentId];
  const stages = variants.find(variant => variant.id === variantId)?.stages ?? [];
  const requiredId = stages.find(stage => stage.id === step.stageId)?.requires;
  return stages.find(stage => stage.id === requiredId);
}

function isStageDone(stage: Stage, earlierSteps: Step[], { answers, refit }: Scenario): boolean {
  const isSkippedApplication = ({ kind, cleaningAgent }: Step) =>
    kind === 'apply' && cleaningAgent === refit?.skippedAgent;
  const completedSteps = earlierSteps.filter(
    (step, index) => !(index + 1 === refit?.index && isSkippedApplication(step))
  );
  return (
    completedSteps.some(
      step => step.stageId === stage.id && !step.isFollowUp && !step.requiresSpotTest
    ) ||
    stage.stepIds.some(id =>
      answers.previousAgents.some(agent => agent === content.steps[id].cleaningAgent)
    )
  );
}

/** Down is washed cool; its wash uses heat only because it commits the item to a dryer. */
function listUnconfirmedScenarios(treatmentIds: string[]): Scenario[] {
  return scenarios.filter(
    ({ stain, answers, refit }) =>
      treatmentIds.includes(stain.treatmentId) &&
      answers.item !== 'down' &&
      refit?.confirmedCheck === undefined
  );
}

describe('step order', () => {
  test('a rinse separates two different liquid agents', () => {
    const violations = listOrderViolations(
      scenarios,
      (step, earlierSteps) =>
        appliesLiquidAgent(step) &&
        ![null, step.cleaningAgent].includes(findUnrinsedAgent(earlierSteps))
    );

    expect(violations).toEqual([]);
  });

  test.each(['check', 'dry'])('no liquid agent is left on the fabric at a %s step', kind => {
    const violations = listOrderViolations(
      scenarios,
      (step, earlierSteps) => step.kind === kind && findUnrinsedAgent(earlierSteps) !== null
    );

    expect(violations).toEqual([]);
  });

  test('no liquid agent is left on the fabric after the last step', () => {
    expect(
      listScenarioViolations(scenarios, ({ steps }) => findUnrinsedAgent(steps) !== null)
    ).toEqual([]);
  });

  test('an item is aired between a solvent and the washing machine', () => {
    const violations = listOrderViolations(
      scenarios,
      (step, earlierSteps) =>
        step.technique === 'machine_wash' &&
        earlierSteps.findLastIndex(earlierStep => appliesAgent(earlierStep, SOLVENTS)) >
          earlierSteps.findLastIndex(
            ({ technique }) => technique === 'ventilate' || technique === 'air_dry'
          )
    );

    expect(violations).toEqual([]);
  });

  test('a stage follows the stage that it requires', () => {
    const violations = listOrderViolations(scenarios, (step, earlierSteps, scenario) => {
      const stage = step.kind === 'apply' ? findRequiredStage(step, scenario) : undefined;
      return stage !== undefined && !isStageDone(stage, earlierSteps, scenario);
    });

    expect(violations).toEqual([]);
  });

  test('no acid, solvent or bleach reaches protein before a detergent does', () => {
    const untreatedProtein = scenarios.filter(
      ({ stain, answers }) =>
        PROTEIN_TREATMENT_IDS.includes(stain.treatmentId) &&
        !answers.previousAgents.some(agent => PROTEIN_REMOVING_AGENTS.includes(agent))
    );

    const violations = listOrderViolations(
      untreatedProtein,
      (step, earlierSteps) =>
        appliesAgent(step, PROTEIN_SETTING_AGENTS) &&
        !earlierSteps.some(earlierStep => appliesAgent(earlierStep, PROTEIN_REMOVING_AGENTS))
    );

    expect(violations).toEqual([]);
  });

  test('protein is not heated until a check is confirmed', () => {
    const unconfirmed = listUnconfirmedScenarios(PURE_PROTEIN_TREATMENT_IDS);

    expect(listOrderViolations(unconfirmed, step => step.usesHeat)).toEqual([]);
  });

  test('protein with fat or tannin is heated only after a cool wash', () => {
    const violations = listOrderViolations(
      listUnconfirmedScenarios(MIXED_PROTEIN_TREATMENT_IDS),
      (step, earlierSteps) =>
        step.usesHeat && !earlierSteps.some(({ kind, usesHeat }) => kind === 'wash' && !usesHeat)
    );

    expect(violations).toEqual([]);
  });

  test('sweat and grass are heated only after enzymes', () => {
    const violations = listOrderViolations(
      listUnconfirmedScenarios(WARM_AFTER_ENZYME_TREATMENT_IDS),
      (step, earlierSteps, scenario) => {
        const stage = findRequiredStage(step, scenario);
        const followsEnzymes =
          stage?.stepIds.every(id => content.steps[id].cleaningAgent === 'enzyme_detergent') &&
          isStageDone(stage, earlierSteps, scenario);
        return step.usesHeat && !followsEnzymes;
      }
    );

    expect(violations).toEqual([]);
  });

  test('no warning is repeated', () => {
    const violations = listOrderViolations(triageScenarios, (step, earlierSteps) =>
      step.warnings.some(warning => earlierSteps.some(({ warnings }) => warnings.includes(warning)))
    );

    expect(violations).toEqual([]);
  });
});
