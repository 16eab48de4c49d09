import { MATERIAL_CODES, type CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Content, Variant } from '@/stains/interfaces/content.interface';
import type { Guide, Step, Substitution, Supply } from '@/stains/interfaces/guide.interface';
import type { TreatableStainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { addContainingProducts } from './agent.rule';
import { chooseClosing, chooseOpening, chooseStages } from './guide/choose-steps';
import { expandChoices } from './guide/expand-steps';
import { addGarmentStops } from './guide/garment-stop';
import type { GuideContext, GuideProgress, StepChoice } from './guide/guide-context.interface';
import { getRecordId } from './guide/step-ids';
import { isMainStep, listRequiredSteps } from './guide-steps.rule';
import { getImmediateAction } from './stain.rule';
import { chooseStepId } from './step-limits.rule';
import { selectVariant } from './variant-selection.rule';

export const NO_PROGRESS: GuideProgress = {
  keptSteps: [],
  pendingRinse: null,
  appliedAgents: [],
  skippedAgents: [],
  failedAgent: null,
  confirmedCheckId: null,
};

/** A guide depends on both records, and the sum increases when either version does. */
export function getGuideVersion(content: Content, stain: TreatableStainEntry): number {
  return content.treatments[stain.treatmentId].version + content.sharedSteps.version;
}

export function listForbiddenAgents(content: Content, stain: TreatableStainEntry): CleaningAgent[] {
  return addContainingProducts([
    ...content.treatments[stain.treatmentId].forbiddenAgents,
    ...(stain.forbiddenAgents ?? []),
  ]);
}

function choosePendingRinse({ content, answers, progress }: GuideContext): StepChoice[] {
  if (progress.pendingRinse === null) {
    return [];
  }
  const recordId = chooseStepId(content, content.sharedSteps[progress.pendingRinse], answers);
  return [{ section: 'stage', stageId: null, recordId, excludedAgents: [] }];
}

/** Includes each rinse without its stageId, because its application may have been skipped. */
function listKeptChoices(keptSteps: Step[]): StepChoice[] {
  return keptSteps
    .filter(step => isMainStep(step) || step.kind === 'rinse')
    .map(step => ({
      section: step.section,
      stageId: step.isFollowUp ? null : step.stageId,
      recordId: getRecordId(step.id),
      excludedAgents: [],
    }));
}

/** Chooses what follows progress.keptSteps. A section ends when a later one has begun. */
function chooseRemainingSteps(context: GuideContext): StepChoice[] {
  const { keptSteps, confirmedCheckId } = context.progress;
  const keptChoices = listKeptChoices(keptSteps);
  const isClosing =
    confirmedCheckId !== null || keptChoices.some(({ section }) => section === 'closing');
  const choices = [...keptChoices, ...choosePendingRinse(context)];
  if (keptSteps.every(({ section }) => section === 'opening')) {
    choices.push(...chooseOpening(context, choices));
  }
  if (!isClosing) {
    choices.push(...chooseStages(context, choices));
  }
  choices.push(...chooseClosing(context, choices));
  return choices.slice(keptChoices.length);
}

function collectSupplyIds(content: Content, steps: Step[]): Set<string> {
  const supplyIds = new Set<string>();
  for (const step of steps) {
    content.steps[getRecordId(step.id)].supplyIds.forEach(id => supplyIds.add(id));
  }
  return supplyIds;
}

/** Lists each supply once, the required ones first. */
function buildSupplies(content: Content, steps: Step[]): Supply[] {
  const requiredSteps = listRequiredSteps(steps);
  const requiredIds = collectSupplyIds(content, requiredSteps);
  return [...collectSupplyIds(content, [...requiredSteps, ...steps])].map(id => {
    const { agent = null, ...texts } = content.supplies[id];
    return { id, ...texts, agent, optional: !requiredIds.has(id) };
  });
}

/** Lists each excluded agent once, with what replaces its first use. */
function buildSubstitutions(content: Content, choices: StepChoice[]): Substitution[] {
  const agents = choices.map(({ recordId }) =>
    recordId === null ? null : content.steps[recordId].cleaningAgent
  );
  const substitutions = choices.flatMap(({ excludedAgents }, index) => {
    const substitute = agents[index];
    const isReused = substitute !== null && agents.indexOf(substitute) < index;
    return excludedAgents.map(excludedAgent => ({
      excludedAgent,
      substitute,
      ...(isReused && { isReused }),
    }));
  });
  return substitutions.filter(
    (substitution, index) =>
      substitutions.findIndex(other => other.excludedAgent === substitution.excludedAgent) === index
  );
}

/**
 * True when choices has a stage step, a stage that is omitted only for excludedAgents, or an
 * opening step that a stage lists.
 */
function hasSuitableStage({ stages }: Variant, choices: StepChoice[]): boolean {
  return choices.some(({ section, recordId, excludedAgents }) =>
    section === 'stage'
      ? recordId !== null || excludedAgents.length > 0
      : section === 'opening' && stages.some(stage => stage.stepIds.some(id => id === recordId))
  );
}

/**
 * Fits the treatment of stain to answers, after the steps that progress keeps. Returns null if no
 * variant matches, or if the item allows none of the stages of a guide that has not begun.
 */
export function buildGuide(
  content: Content,
  stain: TreatableStainEntry,
  answers: TriageAnswers,
  progress = NO_PROGRESS
): Guide | null {
  const variant = selectVariant(content, stain, answers);
  if (variant === null) {
    return null;
  }
  const forbiddenAgents = listForbiddenAgents(content, stain);
  const context = { content, stain, variant, answers, progress, forbiddenAgents };
  const choices = chooseRemainingSteps(context);
  if (
    progress.keptSteps.length === 0 &&
    variant.stages.length > 0 &&
    !hasSuitableStage(variant, choices)
  ) {
    return null;
  }

  const steps = addGarmentStops(context, expandChoices(context, choices));
  const id = `${stain.id}.${variant.id}`;
  const alternativeId = `${id}.alternative`;
  const isAlternative = progress.failedAgent !== null;
  const hasAgentTest = steps.some(step => step.requiresSpotTest && step.cleaningAgent !== null);
  return {
    id: isAlternative ? alternativeId : id,
    stainId: stain.id,
    materials: variant.materials ?? [...MATERIAL_CODES],
    conditions: variant.conditions,
    immediateAction: getImmediateAction(content, stain, answers.item),
    supplies: buildSupplies(content, steps),
    substitutions: buildSubstitutions(content, choices),
    steps,
    safeAlternativeGuideId: hasAgentTest && !isAlternative ? alternativeId : null,
    version: getGuideVersion(content, stain),
  };
}

/** Returns the steps that follow the answer 'yes', by the id of each check. */
export function buildBranches(
  content: Content,
  stain: TreatableStainEntry,
  answers: TriageAnswers,
  { steps }: Guide,
  skippedAgents: CleaningAgent[] = []
): Record<string, Step[]> {
  const branches = steps
    .filter(step => step.kind === 'check')
    .map(check => {
      const keptSteps = steps.slice(0, steps.indexOf(check) + 1);
      const progress = { ...NO_PROGRESS, keptSteps, skippedAgents, confirmedCheckId: check.id };
      const branchGuide = buildGuide(content, stain, answers, progress);
      return [check.id, branchGuide?.steps.slice(keptSteps.length) ?? []];
    });
  return Object.fromEntries(branches);
}
