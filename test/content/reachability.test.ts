import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import { addContainingProducts, usesAnyAgent } from '@/stains/rules/agent.rule';
import { findFabricStopReason } from '@/stains/rules/fabric.rule';
import { isStepAllowed } from '@/stains/rules/step-limits.rule';
import { selectVariant } from '@/stains/rules/variant-selection.rule';
import { ANSWER_VALUES, listCombinations } from './support/answer-values';
import { content, distinctStains, stepRecords } from './support/bundled-content';
import { deduplicateByKey } from './support/collections';
import { listViolations, summarizeViolations } from './support/violations';

const { item, material, color, delicate, fresh, heatExposed } = ANSWER_VALUES;

const inputs = listCombinations({ item, material, color, delicate, fresh, heatExposed })
  .filter(answers => findFabricStopReason(answers) === null)
  .map(answers => ({
    answers,
    allowedIds: new Set(
      stepRecords.filter(step => isStepAllowed(step, answers)).map(({ id }) => id)
    ),
  }));

const variants = deduplicateByKey(distinctStains, stain => stain.treatmentId).flatMap(stain => {
  const treatment = content.treatments[stain.treatmentId];
  const selectedVariants = inputs.map(({ answers }) => selectVariant(content, stain, answers));
  return treatment.variants.map(variant => ({
    id: `${treatment.id}.${variant.id}`,
    variant,
    forbiddenAgents: addContainingProducts(treatment.forbiddenAgents),
    selectingInputs: inputs.filter((_input, index) => selectedVariants[index] === variant),
  }));
});

/** True when no missing product or finished check removes earlierId while leaving laterId. */
function isAlwaysPreferred(earlierId: string, laterId: string): boolean {
  const [earlier, later] = [content.steps[earlierId], content.steps[laterId]];
  const isExcludable =
    earlier.cleaningAgent !== null && earlier.cleaningAgent !== later.cleaningAgent;
  return !isExcludable && (!earlier.requiresStainGone || later.requiresStainGone === true);
}

/** reusedIds outrank nothing, because an earlier stage may already have chosen them. */
function listUnreachableIds(
  stepIds: string[],
  candidateInputs: typeof inputs,
  reusedIds: string[] = []
): string[] {
  return stepIds.filter((id, index) => {
    const preferredIds = stepIds
      .slice(0, index)
      .filter(earlierId => !reusedIds.includes(earlierId) && isAlwaysPreferred(earlierId, id));
    return !candidateInputs.some(
      ({ allowedIds }) =>
        allowedIds.has(id) && !preferredIds.some(preferredId => allowedIds.has(preferredId))
    );
  });
}

function listIdsWithAgent(stepIds: string[], agents: CleaningAgent[]): string[] {
  return stepIds.filter(id => usesAnyAgent(content.steps[id], agents));
}

test('some input selects each variant', () => {
  expect(listViolations(variants, ({ selectingInputs }) => selectingInputs.length === 0)).toEqual(
    []
  );
});

test('some input chooses each alternative of a named or shared list', () => {
  const { rinseOnly, itemChecks, removerRinse, waterTest, testPatchRinse, skippedProductRinse } =
    content.sharedSteps;
  const lists = [
    ...Object.entries({
      ...content.stepLists,
      removerRinse,
      waterTest,
      testPatchRinse,
      skippedProductRinse,
    }),
    ...[...rinseOnly.opening, ...itemChecks].map(stepIds => ['sharedSteps', stepIds] as const),
  ];

  const violations = lists.flatMap(([listId, stepIds]) =>
    listUnreachableIds(stepIds, inputs).map(id => `${listId}: ${id}`)
  );

  expect(summarizeViolations(violations)).toEqual([]);
});

test('some input chooses each alternative of an opening', () => {
  const violations = variants.flatMap(({ id, variant, selectingInputs }) =>
    variant.opening
      .flatMap(stepIds => listUnreachableIds(stepIds, selectingInputs))
      .map(stepId => `${id}: ${stepId}`)
  );

  expect(summarizeViolations(violations)).toEqual([]);
});

test('some input chooses each alternative of a stage', () => {
  const violations = variants.flatMap(({ id, variant: { opening, stages }, selectingInputs }) =>
    stages.flatMap((stage, index) => {
      const reusedIds = [
        ...opening,
        ...stages.slice(0, index).map(({ stepIds }) => stepIds),
      ].flat();
      return listUnreachableIds(stage.stepIds, selectingInputs, reusedIds).map(
        stepId => `${id}.${stage.id}: ${stepId}`
      );
    })
  );

  expect(summarizeViolations(violations)).toEqual([]);
});

test('no stage lists an agent that its treatment forbids', () => {
  const violations = variants.flatMap(({ id, variant, forbiddenAgents }) =>
    variant.stages
      .flatMap(stage => listIdsWithAgent(stage.stepIds, forbiddenAgents))
      .map(stepId => `${id}: ${stepId}`)
  );

  expect(summarizeViolations(violations)).toEqual([]);
});
