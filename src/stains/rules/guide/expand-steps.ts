import type { LocalText } from '@/interfaces/locale.interface';
import type { Content, StepRecord } from '@/stains/interfaces/content.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import {
  getAgentRating,
  isFlammableSolvent,
  isLiquidAgent,
  isMildestDetergent,
} from '../agent.rule';
import { chooseStepId, getStepRating, usesLiquid } from '../step-limits.rule';
import type { GuideContext, StepChoice } from './guide-context.interface';
import { getNextStepId, getRecordId } from './step-ids';

type StepPosition = Pick<Step, 'section' | 'stageId' | 'isFollowUp'>;

/** A guide shows each warning once, on the first step that has it. */
function listNewWarnings(content: Content, record: StepRecord, earlierSteps: Step[]): LocalText[] {
  return record.warningIds
    .map(id => content.warnings[id])
    .filter(({ en }) => !earlierSteps.some(step => step.warnings.some(shown => shown.en === en)));
}

export function buildStep(
  content: Content,
  recordId: string,
  { section, stageId, isFollowUp }: StepPosition,
  earlierSteps: Step[]
): Step {
  const record = content.steps[recordId];
  return {
    id: getNextStepId(recordId, earlierSteps),
    section,
    stageId,
    isFollowUp,
    title: record.title,
    text: record.text,
    amounts: record.amounts ?? [],
    kind: record.kind,
    technique: record.technique,
    cleaningAgent: record.cleaningAgent,
    usesHeat: record.usesHeat,
    warnings: listNewWarnings(content, record, earlierSteps),
    stopConditions: record.stopConditionIds.map(id => ({ id, ...content.stopConditions[id] })),
    timerSeconds: record.timerSeconds,
    maxTimerSeconds: record.maxTimerSeconds ?? null,
    checkLabels: record.branch?.labels ?? null,
    requiresSpotTest: record.kind === 'spot_test',
  };
}

function findAgentTestId(
  { content, answers }: GuideContext,
  record: StepRecord,
  earlierSteps: Step[]
): string | null {
  const { testIds = [] } = record;
  const needsTest =
    getStepRating(record, answers) === 'spot_test' &&
    !earlierSteps.some(step => testIds.includes(getRecordId(step.id)));
  return needsTest ? chooseStepId(content, testIds, answers) : null;
}

/** A test of any water-based solution also counts as a test of water. */
export function isWaterTest({
  kind,
  cleaningAgent,
}: Pick<Step, 'kind' | 'cleaningAgent'>): boolean {
  const isWaterBased =
    cleaningAgent === null || (isLiquidAgent(cleaningAgent) && !isFlammableSolvent(cleaningAgent));
  return kind === 'spot_test' && isWaterBased;
}

function needsWaterTest(
  { answers, progress }: GuideContext,
  record: StepRecord,
  earlierSteps: Step[]
): boolean {
  const { failedAgent } = progress;
  // When the mildest detergent fails its test, the water in it may be the cause.
  const isWaterTestRequired =
    getAgentRating('water', answers) === 'spot_test' ||
    (failedAgent !== null && isMildestDetergent(failedAgent));
  const isTested = earlierSteps.some(
    step => isWaterTest(step) && (failedAgent === null || step.cleaningAgent !== failedAgent)
  );
  // Every liquid agent is rinsed out with water.
  return usesLiquid(record) && isWaterTestRequired && !isTested && !record.urgent;
}

function listTestIds(context: GuideContext, record: StepRecord, earlierSteps: Step[]): string[] {
  const { content, answers } = context;
  const agentTestId = findAgentTestId(context, record, earlierSteps);
  const coversWater = agentTestId !== null && isWaterTest(content.steps[agentTestId]);
  const waterTestId =
    !coversWater && needsWaterTest(context, record, earlierSteps)
      ? chooseStepId(content, content.sharedSteps.waterTest, answers)
      : null;
  return [waterTestId, agentTestId].filter(id => id !== null);
}

/** A check decides whether the next stage is needed, so none follows a closing step. */
function listFollowUpIds(
  { content, answers }: GuideContext,
  { followUpListIds = [] }: StepRecord,
  { section }: StepChoice
): string[] {
  return followUpListIds
    .map(listId => chooseStepId(content, content.stepLists[listId], answers))
    .filter(id => id !== null)
    .filter(id => section !== 'closing' || content.steps[id].kind !== 'check');
}

/** Returns each airingStepId of earlierSteps that no step after its own has carried out. */
function listPendingAiringIds(content: Content, earlierSteps: Step[]): string[] {
  const pendingIds = new Set<string>();
  for (const recordId of earlierSteps.map(step => getRecordId(step.id))) {
    const { airingStepId } = content.steps[recordId];
    pendingIds.delete(recordId);
    if (airingStepId !== undefined) {
      pendingIds.add(airingStepId);
    }
  }
  return [...pendingIds];
}

/** Returns the kept steps, then the spot tests, the step and the follow-ups of each choice. */
export function expandChoices(context: GuideContext, choices: StepChoice[]): Step[] {
  const { content, progress } = context;
  const steps = [...progress.keptSteps];

  function appendStep(
    recordId: string,
    { section, stageId }: Step | StepChoice,
    isFollowUp: boolean
  ) {
    steps.push(buildStep(content, recordId, { section, stageId, isFollowUp }, steps));
  }

  for (const choice of choices) {
    if (choice.recordId === null) {
      continue;
    }
    const record = content.steps[choice.recordId];
    if (record.technique === 'machine_wash') {
      // The airing belongs to the preceding step, so that keeping it does not begin the closing.
      listPendingAiringIds(content, steps).forEach(id =>
        appendStep(id, steps[steps.length - 1], true)
      );
    }
    listTestIds(context, record, steps).forEach(id => appendStep(id, choice, false));
    appendStep(choice.recordId, choice, false);
    listFollowUpIds(context, record, choice).forEach(id => appendStep(id, choice, true));
  }
  return steps;
}
