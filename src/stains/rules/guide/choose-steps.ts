import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { CheckBranch, Stage, StepRecord } from '@/stains/interfaces/content.interface';
import type { GuideSection } from '@/stains/interfaces/guide.interface';
import { areAgentsReactive, isFlammableSolvent, isLiquidAgent, usesAnyAgent } from '../agent.rule';
import { isRinsable } from '../fabric.rule';
import { isStepSuitable } from '../step-limits.rule';
import { listTriedAgents } from '../treated-products.rule';
import type { GuideContext, StepChoice } from './guide-context.interface';
import { isStepExcluded } from './step-exclusion';
import { getRecordId } from './step-ids';

// Each choose function takes the choices that precede its section and returns only the new ones.

const NO_PRODUCT_STAGE_ID = 'no_product';

function listRecords({ content }: GuideContext, choices: StepChoice[]): StepRecord[] {
  return choices
    .map(choice => choice.recordId)
    .filter(id => id !== null)
    .map(id => content.steps[id]);
}

function listAgents(context: GuideContext, choices: StepChoice[]): CleaningAgent[] {
  return listRecords(context, choices)
    .map(record => record.cleaningAgent)
    .filter(agent => agent !== null);
}

/** Returns every agent that the user, an earlier attempt or earlierChoices put on the stain. */
function listEarlierAgents(context: GuideContext, earlierChoices: StepChoice[]): CleaningAgent[] {
  return [
    ...listTriedAgents(context.answers),
    ...context.progress.appliedAgents,
    ...listAgents(context, earlierChoices),
  ];
}

/** Blotting is not a full rinse, so every earlier agent stays on an item that is only sponged. */
function reactsWithResidue(
  context: GuideContext,
  { cleaningAgent }: StepRecord,
  earlierChoices: StepChoice[]
): boolean {
  return (
    cleaningAgent !== null &&
    !isRinsable(context.answers.item) &&
    listEarlierAgents(context, earlierChoices).some(agent =>
      areAgentsReactive(agent, cleaningAgent)
    )
  );
}

/** Returns those of stepIds that suit the stain and the item, ignoring excluded and skipped agents. */
function listSuitableIds(
  context: GuideContext,
  stepIds: string[],
  earlierChoices: StepChoice[]
): string[] {
  return stepIds.filter(id => {
    const record = context.content.steps[id];
    return (
      isStepSuitable(record, context.answers) &&
      !usesAnyAgent(record, context.forbiddenAgents) &&
      !reactsWithResidue(context, record, earlierChoices)
    );
  });
}

function chooseAvailableStep(
  { content, answers, progress }: GuideContext,
  suitableIds: string[]
): Pick<StepChoice, 'recordId' | 'excludedAgents'> {
  const records = suitableIds.map(id => content.steps[id]);
  const { skippedAgents } = progress;
  const availableRecords = records.filter(
    record => !isStepExcluded(record, answers.excludedAgents, skippedAgents)
  );
  // A wash uses a skipped detergent only when the next alternative is plain water or nothing.
  const unskippedRecord = availableRecords.find(record => !usesAnyAgent(record, skippedAgents));
  const index = records.indexOf(
    unskippedRecord?.cleaningAgent ? unskippedRecord : availableRecords[0]
  );
  const excludedRecords = index === -1 ? records : records.slice(0, index);
  return {
    recordId: index === -1 ? null : suitableIds[index],
    excludedAgents: excludedRecords.flatMap(record => record.cleaningAgent ?? []),
  };
}

function findConfirmedBranch({ content, progress }: GuideContext): CheckBranch | undefined {
  const { confirmedCheckId } = progress;
  return confirmedCheckId === null
    ? undefined
    : content.steps[getRecordId(confirmedCheckId)].branch;
}

function listPreparationAlternatives({ content, variant }: GuideContext): string[][] {
  return variant.opening.map(stepIds => stepIds.filter(id => content.steps[id].kind === 'prepare'));
}

/** A confirmed check ends the opening, but never omits the rinse of an earlier product. */
function listOpeningAlternatives(context: GuideContext): string[][] {
  const { content, variant, answers, progress } = context;
  const { rinseOnly, itemChecks, removerRinse } = content.sharedSteps;
  const needsRemoverRinse = answers.treatedWith === 'commercial_remover';
  const rinseLists = needsRemoverRinse ? [removerRinse] : [];
  if (progress.confirmedCheckId !== null) {
    const branch = findConfirmedBranch(context);
    return [
      ...(branch?.startsWithRinse ? [removerRinse] : rinseLists),
      ...(branch?.keepsPreparation ? listPreparationAlternatives(context) : []),
    ];
  }
  const needsItemChecks = variant !== rinseOnly && (needsRemoverRinse || !variant.usesNoLiquid);
  return [...(needsItemChecks ? itemChecks : []), ...rinseLists, ...variant.opening];
}

export function chooseOpening(context: GuideContext, earlierChoices: StepChoice[]): StepChoice[] {
  return listOpeningAlternatives(context)
    .map<StepChoice>(stepIds => ({
      section: 'opening',
      stageId: null,
      ...chooseAvailableStep(context, listSuitableIds(context, stepIds, [])),
    }))
    .filter(choice => !earlierChoices.some(({ recordId }) => recordId === choice.recordId));
}

/** True when this attempt has the stage or an earlier attempt used the agent of an alternative. */
function isStageDone(
  context: GuideContext,
  stageId: string,
  earlierChoices: StepChoice[]
): boolean {
  const { content, variant, answers } = context;
  const stepIds = variant.stages.find(stage => stage.id === stageId)?.stepIds ?? [];
  return (
    earlierChoices.some(choice => choice.stageId === stageId && choice.recordId !== null) ||
    stepIds.some(id => usesAnyAgent(content.steps[id], answers.previousAgents ?? []))
  );
}

/** Ranks the agents of triedAgents last, and drops them until another agent has been chosen. */
function chooseStage(
  context: GuideContext,
  stage: Stage,
  earlierChoices: StepChoice[],
  triedAgents: CleaningAgent[]
): StepChoice {
  const isReady =
    stage.requires === undefined || isStageDone(context, stage.requires, earlierChoices);
  const unusedIds = stage.stepIds.filter(
    id => !earlierChoices.some(({ recordId }) => recordId === id)
  );
  const suitableIds = isReady ? listSuitableIds(context, unusedIds, earlierChoices) : [];
  const isTried = (id: string) => usesAnyAgent(context.content.steps[id], triedAgents);
  const repeatIds =
    listAgents(context, earlierChoices).length > 0 ? suitableIds.filter(isTried) : [];
  const rankedIds = [...suitableIds.filter(id => !isTried(id)), ...repeatIds];
  return { section: 'stage', stageId: stage.id, ...chooseAvailableStep(context, rankedIds) };
}

/** Stages keep their order, so the next one follows the last of stageIds that choices contain. */
function getNextStageIndex(
  stageIds: string[],
  section: GuideSection,
  choices: StepChoice[]
): number {
  const isChosen = (id: string) =>
    choices.some(choice => choice.section === section && choice.stageId === id);
  return stageIds.map(isChosen).lastIndexOf(true) + 1;
}

function chooseRemainingStages(
  context: GuideContext,
  earlierChoices: StepChoice[],
  triedAgents: CleaningAgent[]
): StepChoice[] {
  const { stages } = context.variant;
  const stageIds = stages.map(stage => stage.id);
  const choices: StepChoice[] = [];
  for (const stage of stages.slice(getNextStageIndex(stageIds, 'stage', earlierChoices))) {
    choices.push(chooseStage(context, stage, [...earlierChoices, ...choices], triedAgents));
  }
  return choices;
}

function hasLiquidPretreatment(context: GuideContext, choices: StepChoice[]): boolean {
  return listRecords(context, choices).some(
    record => record.kind !== 'wash' && isLiquidAgent(record.cleaningAgent)
  );
}

/**
 * Ranks agents outside listTriedAgents first, and repeats the others only when nothing new
 * suits the item. When every liquid agent is excluded, adds what water or blotting can do.
 */
export function chooseStages(context: GuideContext, earlierChoices: StepChoice[]): StepChoice[] {
  const { content, stain, answers } = context;
  const untriedChoices = chooseRemainingStages(context, earlierChoices, listTriedAgents(answers));
  if (hasLiquidPretreatment(context, [...earlierChoices, ...untriedChoices])) {
    return untriedChoices;
  }
  const choices = chooseRemainingStages(context, earlierChoices, []);
  const needsNoProductStage =
    choices.some(choice => choice.excludedAgents.length > 0) &&
    !listAgents(context, [...earlierChoices, ...choices]).some(isLiquidAgent) &&
    !earlierChoices.some(choice => choice.stageId === NO_PRODUCT_STAGE_ID);
  if (!needsNoProductStage) {
    return choices;
  }
  const stepIds = content.stepLists[content.treatments[stain.treatmentId].noProductListId];
  const stage = { id: NO_PRODUCT_STAGE_ID, stepIds };
  return [...choices, chooseStage(context, stage, [...earlierChoices, ...choices], [])];
}

export function chooseClosing(context: GuideContext, earlierChoices: StepChoice[]): StepChoice[] {
  const { content, stain, variant, progress } = context;
  const branch = findConfirmedBranch(context);
  const isStainGone = progress.confirmedCheckId !== null && branch === undefined;
  const isJustWashed = listRecords(context, earlierChoices).at(-1)?.kind === 'wash';
  const isDryerUnsafe =
    stain.flammableResidue === true ||
    stain.meltsInDryer === true ||
    listEarlierAgents(context, earlierChoices).some(isFlammableSolvent);
  const choices: StepChoice[] = [];

  function isApplicable(step: StepRecord): boolean {
    const { kind, technique, usesHeat, requiresDryer, requiresStainGone } = step;
    const isRepeatedWash = kind === 'wash' && isJustWashed;
    const needsDryer = requiresDryer || (kind === 'dry' && usesHeat);
    const isRedundantTumbleDry =
      technique === 'tumble_dry' &&
      listRecords(context, choices).some(record => record.technique === 'sponge');
    return (
      !isRepeatedWash &&
      !(needsDryer && isDryerUnsafe) &&
      !isRedundantTumbleDry &&
      (isStainGone || !requiresStainGone)
    );
  }

  const { closingListIds } = branch ?? variant;
  const nextIndex = getNextStageIndex(closingListIds, 'closing', earlierChoices);
  for (const listId of closingListIds.slice(nextIndex)) {
    const stepIds = content.stepLists[listId].filter(id => isApplicable(content.steps[id]));
    const choice = chooseAvailableStep(context, listSuitableIds(context, stepIds, earlierChoices));
    choices.push({ section: 'closing', stageId: listId, ...choice });
  }
  return choices;
}
