import {
  allowNull,
  allowUndefined,
  checkBoolean,
  checkPositiveInteger,
  checkText,
  createArrayCheck,
  createMemberCheck,
  createNonEmptyArrayCheck,
  createObjectCheck,
  formatMismatch,
  isObject,
  type Check,
} from '@/helpers/value-checks.helper';
import {
  COLOR_CODES,
  ITEM_CODES,
  MATERIAL_CODES,
  STEP_KINDS,
  TREATED_CODES,
} from '@/stains/interfaces/codes.interface';
import type {
  CheckBranch,
  ResultMessage,
  SharedSteps,
  Stage,
  StepRecord,
  Treatment,
  Variant,
} from '@/stains/interfaces/content.interface';
import type { Amount, CheckLabels, GuideConditions } from '@/stains/interfaces/guide.interface';
import {
  checkAgent,
  checkId,
  checkItemText,
  checkLocalText,
  checkTechnique,
  type ReferenceChecks,
} from './record-checks';

function createLimitCheck(codes: readonly string[], expected: string): Check {
  return allowUndefined(createNonEmptyArrayCheck(createMemberCheck(codes, expected)));
}

const checkMaterialLimit = createLimitCheck(MATERIAL_CODES, 'a MaterialCode');

export const checkAmount = createObjectCheck<Amount>({
  label: checkLocalText,
  metric: checkLocalText,
  us: checkLocalText,
});

export const checkCheckLabels = createObjectCheck<CheckLabels>({
  yes: checkLocalText,
  no: checkLocalText,
});

export function createStepCheck(references: ReferenceChecks): Check {
  const checkListIds = createNonEmptyArrayCheck(references.stepList);
  return createObjectCheck<StepRecord>({
    title: checkLocalText,
    text: checkLocalText,
    amounts: allowUndefined(createNonEmptyArrayCheck(checkAmount)),
    kind: createMemberCheck(STEP_KINDS, 'a StepKind'),
    technique: checkTechnique,
    cleaningAgent: allowNull(checkAgent),
    usesHeat: checkBoolean,
    timerSeconds: allowNull(checkPositiveInteger),
    maxTimerSeconds: allowUndefined(checkPositiveInteger),
    supplyIds: createArrayCheck(references.supply),
    warningIds: createArrayCheck(references.warning),
    stopConditionIds: createArrayCheck(references.stopCondition),
    materials: checkMaterialLimit,
    items: createLimitCheck(ITEM_CODES, 'an ItemCode'),
    colors: createLimitCheck(COLOR_CODES, 'a ColorCode'),
    requiresStainGone: allowUndefined(checkBoolean),
    requiresDryer: allowUndefined(checkBoolean),
    urgent: allowUndefined(checkBoolean),
    testIds: allowUndefined(createNonEmptyArrayCheck(references.step)),
    followUpListIds: allowUndefined(checkListIds),
    airingStepId: allowUndefined(references.step),
    branch: allowUndefined(
      createObjectCheck<CheckBranch>({
        labels: checkCheckLabels,
        startsWithRinse: allowUndefined(checkBoolean),
        keepsPreparation: allowUndefined(checkBoolean),
        closingListIds: checkListIds,
      })
    ),
    resultMessage: allowUndefined(
      createObjectCheck<ResultMessage>({ title: checkLocalText, text: checkLocalText })
    ),
  });
}

const checkConditionFields = createObjectCheck<GuideConditions>({
  fresh: allowUndefined(checkBoolean),
  treated: createLimitCheck(TREATED_CODES, 'a TreatedCode'),
  heat: allowUndefined(checkBoolean),
});

/** A variant with two keys would outrank the rinse-only variant after bleach. */
export const checkConditions: Check = value =>
  isObject(value) && Object.keys(value).length > 1
    ? formatMismatch('at most one condition key', value)
    : checkConditionFields(value);

function createVariantCheck(references: ReferenceChecks): Check {
  const checkStepIds = createNonEmptyArrayCheck(references.step);
  return createObjectCheck<Variant>({
    id: checkId,
    materials: checkMaterialLimit,
    conditions: checkConditions,
    usesNoLiquid: allowUndefined(checkBoolean),
    opening: createArrayCheck(checkStepIds),
    stages: createArrayCheck(
      createObjectCheck<Stage>({
        id: checkText,
        requires: allowUndefined(checkText),
        stepIds: checkStepIds,
      })
    ),
    closingListIds: createNonEmptyArrayCheck(references.stepList),
  });
}

export function createTreatmentCheck(references: ReferenceChecks): Check {
  return createObjectCheck<Treatment>({
    id: checkId,
    version: checkPositiveInteger,
    forbiddenAgents: createArrayCheck(checkAgent),
    avoidIds: createArrayCheck(references.avoidance),
    awayAdviceId: references.awayAdvice,
    expectedOutcome: checkItemText,
    noGuideAdvice: allowUndefined(checkItemText),
    noProductListId: references.stepList,
    variants: createNonEmptyArrayCheck(createVariantCheck(references)),
  });
}

export function createSharedStepsCheck(references: ReferenceChecks): Check {
  const checkStepIds = createNonEmptyArrayCheck(references.step);
  return createObjectCheck<SharedSteps>({
    version: checkPositiveInteger,
    rinseOnly: createVariantCheck(references),
    itemChecks: createArrayCheck(checkStepIds),
    removerRinse: checkStepIds,
    waterTest: checkStepIds,
    testPatchRinse: checkStepIds,
    skippedProductRinse: checkStepIds,
    garmentStopIds: createArrayCheck(references.stopCondition),
  });
}
