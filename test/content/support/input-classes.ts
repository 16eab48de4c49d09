import { getAgentRating } from '@/stains/rules/agent.rule';
import { findFabricStopReason, isFurnishing } from '@/stains/rules/fabric.rule';
import { getStepRating, isStepSuitable } from '@/stains/rules/step-limits.rule';
import { selectVariant } from '@/stains/rules/variant-selection.rule';
import {
  ANSWER_VALUES,
  listCombinations,
  SINGLE_ANSWER_NAMES,
  type Answers,
} from './answer-values';
import { content, distinctStains, stepRecords } from './bundled-content';
import { groupBy } from './collections';

/** Every combination of the single-valued answers, for the default stain. */
function listSingleValuedInputs(): Answers[] {
  const entries = SINGLE_ANSWER_NAMES.map(name => [name, ANSWER_VALUES[name]]);
  return listCombinations(Object.fromEntries(entries));
}

/** Serializes everything that the guide builder derives from the single-valued answers. */
function getClassKey(answers: Answers): string {
  return [
    answers.item,
    answers.treatedWith,
    answers.heatExposed,
    findFabricStopReason(answers),
    getAgentRating('water', answers),
    // What furnishingRequirements read.
    isFurnishing(answers.item) && [answers.fresh, getAgentRating('alcohol', answers)],
    distinctStains.map(stain => selectVariant(content, stain, answers)?.id),
    stepRecords.map(step => (isStepSuitable(step, answers) ? getStepRating(step, answers) : '')),
  ].join();
}

/** Partitions listSingleValuedInputs into classes whose members get the same guide for any stain. */
export function listInputClasses(): Answers[][] {
  return groupBy(listSingleValuedInputs(), getClassKey);
}
