import {
  allowUndefined,
  checkBoolean,
  checkText,
  createArrayCheck,
  createMemberCheck,
  createObjectCheck,
  createPatternCheck,
  isObject,
  type Check,
} from '@/helpers/value-checks.helper';
import type { LocalText } from '@/interfaces/locale.interface';
import {
  CAUSE_CODES,
  CLEANING_AGENTS,
  STOP_REASONS,
  TECHNIQUES,
} from '@/stains/interfaces/codes.interface';
import type {
  AvoidanceRecord,
  AwayAdvice,
  AwayAdviceRecord,
  ImmediateActionRecord,
  StopConditionRecord,
  SupplyRecord,
} from '@/stains/interfaces/content.interface';
import {
  BLOT_SHAPES,
  FURNISHING_REQUIREMENTS,
  STOP_KINDS,
  type Blot,
  type ItemText,
  type StainEntry,
  type StopStainEntry,
  type TreatableStainEntry,
} from '@/stains/interfaces/stain.interface';

/** Each check accepts the ids that exist in one collection. */
export interface ReferenceChecks {
  treatment: Check;
  step: Check;
  stepList: Check;
  awayAdvice: Check;
  immediateAction: Check;
  avoidance: Check;
  supply: Check;
  warning: Check;
  stopCondition: Check;
}

export const checkId = createPatternCheck(/^[a-z][a-z0-9_]*$/, 'a snake_case id');
export const checkAgent = createMemberCheck(CLEANING_AGENTS, 'a CleaningAgent');
export const checkTechnique = createMemberCheck(TECHNIQUES, 'a Technique');

const localTextChecks = { en: checkText, ru: checkText };
export const checkLocalText = createObjectCheck<LocalText>(localTextChecks);

const itemTextChecks = { ...localTextChecks, furnishing: allowUndefined(checkLocalText) };
export const checkItemText = createObjectCheck<ItemText>(itemTextChecks);

const checkStopReason = createMemberCheck(STOP_REASONS, 'a StopReason');
const checkTextArray = createArrayCheck(checkText);

export const checkHexColor = createPatternCheck(/^#[0-9A-Fa-f]{6}$/, 'a #RRGGBB color');
export const checkAliases = createObjectCheck<StainEntry['aliases']>({
  en: checkTextArray,
  ru: checkTextArray,
});

export const checkStopCondition = createObjectCheck<StopConditionRecord>({
  text: checkLocalText,
  reason: checkStopReason,
});

export const checkSupply = createObjectCheck<SupplyRecord>({
  ...localTextChecks,
  qualifier: allowUndefined(checkLocalText),
  agent: allowUndefined(checkAgent),
});

export const checkAvoidance = createObjectCheck<AvoidanceRecord>({
  ...itemTextChecks,
  laundryOnly: allowUndefined(checkBoolean),
});

export const checkImmediateAction = createObjectCheck<ImmediateActionRecord>({
  ...itemTextChecks,
  technique: checkTechnique,
  furnishingTechnique: allowUndefined(checkTechnique),
});

const awayAdviceChecks = { text: checkLocalText, technique: checkTechnique };
export const checkAwayAdvice = createObjectCheck<AwayAdviceRecord>({
  ...awayAdviceChecks,
  withoutWater: allowUndefined(createObjectCheck<AwayAdvice>(awayAdviceChecks)),
  keepsWet: allowUndefined(checkBoolean),
});

export function createStainCheck(references: ReferenceChecks): Check {
  const commonChecks = {
    id: checkId,
    cause: createMemberCheck(CAUSE_CODES, 'a CauseCode'),
    titles: checkLocalText,
    aliases: checkAliases,
    blot: createObjectCheck<Blot>({
      color: checkHexColor,
      shape: createMemberCheck(BLOT_SHAPES, 'a BlotShape'),
    }),
    immediateActionId: references.immediateAction,
    advice: checkItemText,
    avoidIds: createArrayCheck(references.avoidance),
    stopCause: checkBoolean,
  };
  const checkTreatableEntry = createObjectCheck<TreatableStainEntry>({
    ...commonChecks,
    treatmentId: references.treatment,
    expectedOutcome: allowUndefined(checkItemText),
    awayAdviceId: allowUndefined(references.awayAdvice),
    flammableResidue: allowUndefined(checkBoolean),
    meltsInDryer: allowUndefined(checkBoolean),
    forbiddenAgents: allowUndefined(createArrayCheck(checkAgent)),
    furnishingRequirements: allowUndefined(
      createArrayCheck(createMemberCheck(FURNISHING_REQUIREMENTS, 'a FurnishingRequirement'))
    ),
  });
  const checkStopEntry = createObjectCheck<StopStainEntry>({
    ...commonChecks,
    stopReason: checkStopReason,
    stopKind: createMemberCheck(STOP_KINDS, 'a StopKind'),
    discardOnly: allowUndefined(checkBoolean),
    expectedOutcome: checkItemText,
  });
  return value =>
    isObject(value) && value.stopCause === true
      ? checkStopEntry(value)
      : checkTreatableEntry(value);
}
