import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import { content } from './support/bundled-content';
import { getRating } from './support/fabric-table';
import {
  deduplicateScenarios,
  listOrderViolations,
  listScenarios,
  listStepViolations,
  type Scenario,
} from './support/scenarios';
import { listViolations } from './support/violations';

/** Agents that set the stain or react with it, by treatment id. */
const INCOMPATIBLE_AGENTS: Record<string, CleaningAgent[]> = {
  tannin: ['bar_soap', 'baking_soda'],
  tannin_dairy: ['bar_soap', 'baking_soda'],
  fruit_pigment: ['bar_soap', 'baking_soda'],
  rust: ['oxygen_bleach', 'peroxide'],
  sunscreen: ['oxygen_bleach', 'peroxide'],
  hair_dye: ['vinegar', 'acetone'],
  antiseptic: ['glycerin', 'vinegar', 'citric_acid', 'alcohol', 'acetone'],
};

/** This step rinses a failed agent off the hidden seam and does not touch the stain. */
const TEST_PATCH_RINSE_ID = 'rinse_test_patch';

const scenarios = deduplicateScenarios(listScenarios());

function hasLiquidAgent({ cleaningAgent }: Step): boolean {
  return cleaningAgent !== null && cleaningAgent !== 'absorbent' && cleaningAgent !== 'ice';
}

/** True for plain water and for any agent that is dissolved in water. */
function isWaterBased({ cleaningAgent }: Step): boolean {
  return !['absorbent', 'ice', 'alcohol', 'acetone'].some(agent => agent === cleaningAgent);
}

function wetsStain(step: Step): boolean {
  const isWet = ['apply', 'rinse', 'wash'].includes(step.kind) && isWaterBased(step);
  return isWet && step.id !== TEST_PATCH_RINSE_ID;
}

function rinsesEarlierProduct(step: Step, { variantId, answers }: Scenario): boolean {
  const { rinseOnly, removerRinseStepIds } = content.sharedVariants;
  return answers.treatedWith === 'commercial_remover'
    ? step.id === removerRinseStepIds[answers.material]
    : rinseOnly.some(variant => variant.id === variantId);
}

/** Returns the liquid agent on the stain after steps. A wash step includes its own rinse. */
function findUnrinsedAgent(steps: Step[]): CleaningAgent | null {
  const rinseIndex = steps.findLastIndex(step => step.kind === 'rinse' || step.kind === 'wash');
  const applyStep = steps
    .slice(rinseIndex + 1)
    .findLast(step => step.kind !== 'spot_test' && hasLiquidAgent(step));
  return applyStep?.cleaningAgent ?? null;
}

function mentionsLabel({ text }: Step): boolean {
  return /label/i.test(text.en) && /ярлы[кч]|этикетк|бирк/i.test(text.ru);
}

describe('agents', () => {
  test('no step uses an agent that is rated N for the material', () => {
    const violations = listStepViolations(
      scenarios,
      ({ cleaningAgent }, { answers }) =>
        cleaningAgent !== null && getRating(cleaningAgent, answers.material) === 'N'
    );

    expect(violations).toEqual([]);
  });

  test.each(Object.entries(INCOMPATIBLE_AGENTS))('%s never uses %j', (treatmentId, agents) => {
    const usedAgents = content.treatments[treatmentId].variants
      .flatMap(variant => variant.stepIds)
      .map(id => content.steps[id].cleaningAgent);

    expect(agents.filter(agent => usedAgents.includes(agent))).toEqual([]);
  });

  test('no step uses warm water where it is rated N', () => {
    const violations = listStepViolations(
      scenarios,
      (step, { answers }) => step.usesHeat && getRating('warm_water', answers.material) === 'N'
    );

    expect(violations).toEqual([]);
  });

  test('a step defers to the care label where warm water is rated L', () => {
    const violations = listStepViolations(
      scenarios,
      (step, { answers }) =>
        step.usesHeat && getRating('warm_water', answers.material) === 'L' && !mentionsLabel(step)
    );

    expect(violations).toEqual([]);
  });
});

describe('spot tests', () => {
  test('an agent that is rated T is tested before its first use', () => {
    const violations = listOrderViolations(
      scenarios,
      ({ kind, cleaningAgent }, earlierSteps, { answers }) =>
        kind !== 'spot_test' &&
        cleaningAgent !== null &&
        getRating(cleaningAgent, answers.material) === 'T' &&
        !earlierSteps.some(step => step.requiresSpotTest && step.cleaningAgent === cleaningAgent)
    );

    expect(violations).toEqual([]);
  });

  test('water that is rated T is tested before it wets the stain', () => {
    const violations = listOrderViolations(
      scenarios,
      (step, earlierSteps, scenario) =>
        wetsStain(step) &&
        getRating('cold_water', scenario.answers.material) === 'T' &&
        !rinsesEarlierProduct(step, scenario) &&
        !earlierSteps.some(earlierStep => earlierStep.requiresSpotTest && isWaterBased(earlierStep))
    );

    expect(violations).toEqual([]);
  });

  test('an alternative tests water before it wets the stain, on any material', () => {
    const violations = listOrderViolations(
      scenarios.filter(scenario => scenario.isAlternative),
      (step, earlierSteps) =>
        wetsStain(step) && !earlierSteps.some(earlierStep => earlierStep.requiresSpotTest)
    );

    expect(violations).toEqual([]);
  });

  test('an alternative uses no liquid agent, so it cannot repeat the one that failed', () => {
    const alternatives = scenarios.filter(scenario => scenario.isAlternative);

    expect(listStepViolations(alternatives, hasLiquidAgent)).toEqual([]);
  });

  test('every tested agent is used afterwards', () => {
    const violations = listStepViolations(
      scenarios,
      (step, { guide }) =>
        step.requiresSpotTest &&
        step.cleaningAgent !== null &&
        !guide.steps
          .slice(guide.steps.indexOf(step) + 1)
          .some(laterStep => laterStep.cleaningAgent === step.cleaningAgent)
    );

    expect(violations).toEqual([]);
  });
});

describe('step order', () => {
  test('a rinse separates two different liquid agents', () => {
    const violations = listOrderViolations(
      scenarios,
      (step, earlierSteps) =>
        step.kind !== 'spot_test' &&
        hasLiquidAgent(step) &&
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

  test('a cover guide starts with the label check', () => {
    const covers = scenarios.filter(
      ({ answers, isAlternative }) =>
        answers.material === 'upholstery_removable_cover' && !isAlternative
    );

    const violations = listViolations(covers, ({ guide }) => {
      const [firstStep] = guide.steps;
      return firstStep.kind !== 'prepare' || !mentionsLabel(firstStep);
    });

    expect(violations).toEqual([]);
  });

  test('every guide ends with air-drying', () => {
    const violations = listViolations(scenarios, ({ guide }) => {
      const lastStep = guide.steps[guide.steps.length - 1];
      return lastStep.kind !== 'dry' || lastStep.usesHeat;
    });

    expect(violations).toEqual([]);
  });
});
