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
  createPatternCheck,
  formatMismatch,
  isObject,
  type Check,
} from '@/helpers/value-checks.helper';
import type { LocalText } from '@/interfaces/locale.interface';
import {
  CAUSE_CODES,
  CLEANING_AGENTS,
  MATERIAL_CODES,
  STEP_KINDS,
  STOP_REASONS,
  TREATED_CODES,
} from '@/stains/interfaces/codes.interface';
import type {
  SharedVariants,
  StepRecord,
  StopConditionRecord,
  Treatment,
  Variant,
} from '@/stains/interfaces/content.interface';
import type { GuideConditions } from '@/stains/interfaces/guide.interface';
import {
  BLOT_SHAPES,
  STOP_KINDS,
  type Blot,
  type StainEntry,
  type StopStainEntry,
  type TreatableStainEntry,
} from '@/stains/interfaces/stain.interface';

/** Each check accepts the ids that exist in one collection. */
export interface ReferenceChecks {
  treatment: Check;
  alternative: Check;
  step: Check;
  immediateAction: Check;
  avoidance: Check;
  supply: Check;
  warning: Check;
  stopCondition: Check;
}

export const checkId = createPatternCheck(/^[a-z][a-z0-9_]*$/, 'a snake_case id');
export const checkLocalText = createObjectCheck<LocalText>({ en: checkText, ru: checkText });

const checkStopReason = createMemberCheck(STOP_REASONS, 'a StopReason');
const checkTextArray = createArrayCheck(checkText);

export const checkStopCondition = createObjectCheck<StopConditionRecord>({
  text: checkLocalText,
  reason: checkStopReason,
});

export function createStainCheck(references: ReferenceChecks): Check {
  const commonChecks = {
    id: checkId,
    cause: createMemberCheck(CAUSE_CODES, 'a CauseCode'),
    titles: checkLocalText,
    aliases: createObjectCheck<StainEntry['aliases']>({ en: checkTextArray, ru: checkTextArray }),
    blot: createObjectCheck<Blot>({
      color: createPatternCheck(/^#[0-9A-Fa-f]{6}$/, 'a #RRGGBB color'),
      shape: createMemberCheck(BLOT_SHAPES, 'a BlotShape'),
    }),
    immediateActionId: references.immediateAction,
    advice: checkLocalText,
    avoidIds: createArrayCheck(references.avoidance),
    stopCause: checkBoolean,
  };
  const checkTreatableEntry = createObjectCheck<TreatableStainEntry>({
    ...commonChecks,
    treatmentId: references.treatment,
    expectedOutcome: allowUndefined(checkLocalText),
  });
  const checkStopEntry = createObjectCheck<StopStainEntry>({
    ...commonChecks,
    stopReason: checkStopReason,
    stopKind: createMemberCheck(STOP_KINDS, 'a StopKind'),
    expectedOutcome: checkLocalText,
  });
  return value =>
    isObject(value) && value.stopCause === true
      ? checkStopEntry(value)
      : checkTreatableEntry(value);
}

export function createStepCheck(references: ReferenceChecks): Check {
  return createObjectCheck<StepRecord>({
    title: checkLocalText,
    text: checkLocalText,
    kind: createMemberCheck(STEP_KINDS, 'a StepKind'),
    cleaningAgent: allowNull(createMemberCheck(CLEANING_AGENTS, 'a CleaningAgent')),
    usesHeat: checkBoolean,
    timerSeconds: allowNull(checkPositiveInteger),
    supplyIds: createArrayCheck(references.supply),
    warningIds: createArrayCheck(references.warning),
    stopConditionIds: createArrayCheck(references.stopCondition),
  });
}

const checkConditionFields = createObjectCheck<GuideConditions>({
  fresh: allowUndefined(checkBoolean),
  treated: allowUndefined(
    createNonEmptyArrayCheck(createMemberCheck(TREATED_CODES, 'a TreatedCode'))
  ),
  heat: allowUndefined(checkBoolean),
});

/** A variant with two keys would outrank the rinse-only variant after bleach. */
const checkConditions: Check = value =>
  isObject(value) && Object.keys(value).length > 1
    ? formatMismatch('at most one condition key', value)
    : checkConditionFields(value);

function createVariantCheck(references: ReferenceChecks): Check {
  return createObjectCheck<Variant>({
    id: checkId,
    materials: createNonEmptyArrayCheck(createMemberCheck(MATERIAL_CODES, 'a MaterialCode')),
    conditions: checkConditions,
    stepIds: createNonEmptyArrayCheck(references.step),
    alternativeId: allowNull(references.alternative),
  });
}

export function createTreatmentCheck(references: ReferenceChecks): Check {
  return createObjectCheck<Treatment>({
    id: checkId,
    version: checkPositiveInteger,
    flammableResidue: checkBoolean,
    avoidIds: createArrayCheck(references.avoidance),
    expectedOutcome: checkLocalText,
    noGuideAdvice: allowUndefined(checkLocalText),
    variants: createNonEmptyArrayCheck(createVariantCheck(references)),
  });
}

export function createSharedVariantsCheck(references: ReferenceChecks): Check {
  const checkVariant = createVariantCheck(references);
  return createObjectCheck<SharedVariants>({
    version: checkPositiveInteger,
    rinseOnly: createNonEmptyArrayCheck(checkVariant),
    alternatives: createArrayCheck(checkVariant),
    removerRinseStepIds: createObjectCheck(
      Object.fromEntries(MATERIAL_CODES.map(material => [material, references.step]))
    ),
  });
}
