import { CLEANING_AGENTS } from '@/stains/interfaces/codes.interface';
import type { TreatableStainEntry } from '@/stains/interfaces/stain.interface';
import { findFabricStopReason } from '@/stains/rules/fabric.rule';
import { getHighestRiskCode } from '@/stains/rules/treated-products.rule';
import { evaluateTriage } from '@/stains/rules/triage.rule';
import { selectVariant } from '@/stains/rules/variant-selection.rule';
import {
  ANSWER_VALUES,
  LIST_ANSWER_NAMES,
  listCombinations,
  SINGLE_ANSWER_NAMES,
  type Answers,
} from '../support/answer-values';
import { content, distinctStains } from '../support/bundled-content';
import { deduplicateByKey, groupBy } from '../support/collections';
import { listInputClasses } from '../support/input-classes';
import { listPairwiseAnswers } from '../support/pairwise-answers';
import { listRefitScenarios } from '../support/refit-scenarios';
import type { Scenario } from '../support/scenario';

/** Of the guides for list-valued answers, one in this many is also refitted. */
const REFIT_SAMPLE_INTERVAL = 60;

export const inputClasses = listInputClasses();

/** A cautious fabric or item hides most agents, so each list value also meets those that allow the most. */
function listPermissiveInputs(name: keyof Answers): Answers[] {
  const values: readonly unknown[] = ANSWER_VALUES[name];
  return listCombinations({
    item: ['washable', 'carpet'],
    color: ['white'],
    [name]: values.filter(value => Array.isArray(value) && value.length === 1),
  }).map(answers => ({ ...answers, treatedWith: getHighestRiskCode(answers.treatedProducts) }));
}

const listValuedInputs = [
  ...listPairwiseAnswers(),
  ...LIST_ANSWER_NAMES.flatMap(listPermissiveInputs),
  ...listCombinations({
    item: ANSWER_VALUES.item,
    material: ['cotton', 'wool', 'silk', 'upholstery_removable_cover', 'unknown'],
    excludedAgents: [[...CLEANING_AGENTS]],
  }),
];

/** The inputs that stop only because the item allows no stage of the treatment. */
export const inputsWithoutStage: Answers[] = [];

/** Builds one guide for equivalentInputs and returns a scenario for each of them. */
function listClassScenarios(stain: TreatableStainEntry, equivalentInputs: Answers[]): Scenario[] {
  const firstAnswers = { ...equivalentInputs[0], stainId: stain.id };
  const result = evaluateTriage(content, firstAnswers);
  if (result.kind === 'stop') {
    if (findFabricStopReason(firstAnswers) === null) {
      inputsWithoutStage.push(firstAnswers);
    }
    return [];
  }
  const {
    guide: { id, steps },
    warnings,
  } = result;
  const variantId = id.slice(stain.id.length + 1);
  const guideKey = `${id} ${firstAnswers.item} ${steps.map(step => step.id)} ${warnings}`;
  return equivalentInputs.map(answers => ({
    stain,
    answers,
    guideKey,
    variantId,
    warnings,
    steps,
  }));
}

/** Each rule reads the item and one other answer, so a guide needs each value of an answer once. */
function omitRedundantAnswers<T>(items: T[], getAnswers: (item: T) => Answers): T[] {
  const firstOccurrences = SINGLE_ANSWER_NAMES.flatMap(name =>
    deduplicateByKey(items, item => getAnswers(item)[name])
  );
  return [...new Set(firstOccurrences)];
}

/** The age only selects the variant. True for an old stain that gets the variant of a fresh one. */
function isAgeIrrelevant(stain: TreatableStainEntry, answers: Answers): boolean {
  const freshVariant = selectVariant(content, stain, { ...answers, fresh: true });
  return !answers.fresh && selectVariant(content, stain, answers) === freshVariant;
}

function listSingleValuedScenarios(): Scenario[] {
  const classes = inputClasses.map(inputs => omitRedundantAnswers(inputs, answers => answers));
  return distinctStains.flatMap(stain => {
    const stainScenarios = classes
      .filter(([answers]) => !isAgeIrrelevant(stain, answers))
      .flatMap(inputs => listClassScenarios(stain, inputs));
    return groupBy(stainScenarios, scenario => scenario.guideKey).flatMap(guideScenarios =>
      omitRedundantAnswers(guideScenarios, scenario => scenario.answers)
    );
  });
}

/** Omits flammableResidue and meltsInDryer, which change only the drying and a warning. */
function getStageKey({ treatmentId, forbiddenAgents }: TreatableStainEntry): string {
  return `${treatmentId} ${forbiddenAgents}`;
}

/** Only a check or a step with an agent leads to a refit. */
function getBranchKey({ stain, variantId, steps }: Scenario): string {
  const branchingSteps = steps.filter(step => step.kind === 'check' || step.cleaningAgent !== null);
  return `${getStageKey(stain)} ${variantId} ${branchingSteps.map(step => step.id)}`;
}

const singleValuedScenarios = listSingleValuedScenarios();
const listValuedScenarios = deduplicateByKey(distinctStains, getStageKey).flatMap(stain =>
  listValuedInputs.flatMap(answers => listClassScenarios(stain, [answers]))
);

/** Guides as Triage builds them. */
export const triageScenarios = [...singleValuedScenarios, ...listValuedScenarios];

/** Each distinct guide after each skip, missing product, failed spot test and confirmed check. */
export const refitScenarios = [
  ...deduplicateByKey(singleValuedScenarios, getBranchKey),
  ...listValuedScenarios.filter((_scenario, index) => index % REFIT_SAMPLE_INTERVAL === 0),
].flatMap(listRefitScenarios);

export const scenarios = [...triageScenarios, ...refitScenarios];
