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
} from '@/helpers/value-checks.helper';
import type { LocalText } from '@/interfaces/locale.interface';
import {
  CLEANING_AGENTS,
  MATERIAL_CODES,
  STEP_KINDS,
  STOP_REASONS,
  TREATED_CODES,
  type WarningCode,
} from '@/stains/interfaces/codes.interface';
import type { Guide, GuideConditions, Step, Supply } from '@/stains/interfaces/guide.interface';

// The type argument of createObjectCheck makes the compiler require a check for each field.

const WARNING_CODES = Object.keys({
  no_heat_drying: true,
  rinse_first: true,
  dryer_ignition: true,
} satisfies Record<WarningCode, true>);

const LANGUAGE_CHECKS = { en: checkText, ru: checkText };

const checkAgent = createMemberCheck(CLEANING_AGENTS, 'a CleaningAgent');

export const checkLocalText = createObjectCheck<LocalText>(LANGUAGE_CHECKS);
export const checkStepIds = createArrayCheck(checkText);
export const checkAgents = createArrayCheck(checkAgent);
export const checkWarnings = createArrayCheck(createMemberCheck(WARNING_CODES, 'a WarningCode'));

const checkStopCondition = createObjectCheck<Step['stopConditions'][number]>({
  id: checkText,
  text: checkLocalText,
  reason: createMemberCheck(STOP_REASONS, 'a StopReason'),
});

const checkStep = createObjectCheck<Step>({
  id: checkText,
  title: checkLocalText,
  text: checkLocalText,
  kind: createMemberCheck(STEP_KINDS, 'a StepKind'),
  cleaningAgent: allowNull(checkAgent),
  usesHeat: checkBoolean,
  warnings: createArrayCheck(checkLocalText),
  stopConditions: createArrayCheck(checkStopCondition),
  timerSeconds: allowNull(checkPositiveInteger),
  requiresSpotTest: checkBoolean,
});

const checkSupply = createObjectCheck<Supply>({
  ...LANGUAGE_CHECKS,
  id: checkText,
  optional: checkBoolean,
});

const checkConditions = createObjectCheck<GuideConditions>({
  fresh: allowUndefined(checkBoolean),
  treated: allowUndefined(createArrayCheck(createMemberCheck(TREATED_CODES, 'a TreatedCode'))),
  heat: allowUndefined(checkBoolean),
});

export const checkGuide = createObjectCheck<Guide>({
  id: checkText,
  stainId: checkText,
  materials: createArrayCheck(createMemberCheck(MATERIAL_CODES, 'a MaterialCode')),
  conditions: checkConditions,
  immediateAction: checkLocalText,
  supplies: createArrayCheck(checkSupply),
  steps: createNonEmptyArrayCheck(checkStep),
  safeAlternativeGuideId: allowNull(checkText),
  version: checkPositiveInteger,
});
