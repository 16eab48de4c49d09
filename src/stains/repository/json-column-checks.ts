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
  type Check,
} from '@/helpers/value-checks.helper';
import { checkAgent, checkLocalText, checkTechnique } from '@/stains/content/record-checks';
import { checkAmount, checkCheckLabels } from '@/stains/content/treatment-checks';
import {
  COVER_CODES,
  FIBRE_CODES,
  WASH_INSTRUCTIONS,
  type CareLabel,
} from '@/stains/interfaces/care-label.interface';
import { CASE_LOG_TYPES, type CaseLogEntry } from '@/stains/interfaces/case.interface';
import {
  COLOR_CODES,
  ITEM_CODES,
  MATERIAL_CODES,
  STEP_KINDS,
  STOP_REASONS,
  TREATED_CODES,
  TREATED_PRODUCTS,
  type WarningCode,
} from '@/stains/interfaces/codes.interface';
import {
  GUIDE_SECTIONS,
  UNIT_SYSTEMS,
  type Guide,
  type GuideConditions,
  type Step,
  type StopCondition,
  type Substitution,
  type Supply,
} from '@/stains/interfaces/guide.interface';
import { MATERIAL_CHOICES, type TriageDraft } from '@/stains/interfaces/triage.interface';
import { isTimestamp } from './sql-row';

// The type argument of createObjectCheck makes the compiler require a check for each field.

const WARNING_CODES = Object.keys({
  no_heat_drying: true,
  rinse_first: true,
  dryer_ignition: true,
} satisfies Record<WarningCode, true>);

const checkStepKind = createMemberCheck(STEP_KINDS, 'a StepKind');
const checkTimestamp: Check = value =>
  isTimestamp(value) ? null : formatMismatch('an ISO 8601 timestamp', value);

export const checkIds = createArrayCheck(checkText);
export const checkAgents = createArrayCheck(checkAgent);
export const checkWarnings = createArrayCheck(createMemberCheck(WARNING_CODES, 'a WarningCode'));
export const checkFibres = createArrayCheck(createMemberCheck(FIBRE_CODES, 'a FibreCode'));
export const checkUnitSystem = allowNull(createMemberCheck(UNIT_SYSTEMS, 'a UnitSystem'));
export const checkTreatedProducts = createArrayCheck(
  createMemberCheck(TREATED_PRODUCTS, 'a TreatedProduct')
);

const checkCareLabel = createObjectCheck<CareLabel>({
  fibres: checkFibres,
  washInstruction: allowNull(createMemberCheck(WASH_INSTRUCTIONS, 'a WashInstruction')),
  coverCode: allowNull(createMemberCheck(COVER_CODES, 'a CoverCode')),
});

export const checkDraft = createObjectCheck<TriageDraft>({
  stainId: allowNull(checkText),
  item: allowNull(createMemberCheck(ITEM_CODES, 'an ItemCode')),
  material: allowNull(createMemberCheck(MATERIAL_CHOICES, 'a MaterialChoice')),
  color: allowNull(createMemberCheck(COLOR_CODES, 'a ColorCode')),
  careLabel: allowNull(checkCareLabel),
  dryCleanOnly: checkBoolean,
  delicate: checkBoolean,
  fresh: allowNull(checkBoolean),
  treated: checkBoolean,
  treatedProducts: checkTreatedProducts,
  heatExposed: checkBoolean,
});

export const checkLog = createArrayCheck(
  createObjectCheck<CaseLogEntry>({
    type: createMemberCheck(CASE_LOG_TYPES, 'a CaseLogType'),
    at: checkTimestamp,
    stepId: allowNull(checkText),
    stepKind: allowNull(checkStepKind),
    agent: allowNull(checkAgent),
  })
);

const checkStopCondition = createObjectCheck<StopCondition>({
  id: checkText,
  text: checkLocalText,
  reason: createMemberCheck(STOP_REASONS, 'a StopReason'),
});

const checkStep = createObjectCheck<Step>({
  id: checkText,
  section: createMemberCheck(GUIDE_SECTIONS, 'a GuideSection'),
  stageId: allowNull(checkText),
  isFollowUp: checkBoolean,
  title: checkLocalText,
  text: checkLocalText,
  amounts: createArrayCheck(checkAmount),
  kind: checkStepKind,
  technique: checkTechnique,
  cleaningAgent: allowNull(checkAgent),
  usesHeat: checkBoolean,
  warnings: createArrayCheck(checkLocalText),
  stopConditions: createArrayCheck(checkStopCondition),
  timerSeconds: allowNull(checkPositiveInteger),
  maxTimerSeconds: allowNull(checkPositiveInteger),
  checkLabels: allowNull(checkCheckLabels),
  requiresSpotTest: checkBoolean,
});

const checkSupply = createObjectCheck<Supply>({
  id: checkText,
  en: checkText,
  ru: checkText,
  qualifier: allowUndefined(checkLocalText),
  optional: checkBoolean,
  agent: allowNull(checkAgent),
});

const checkSubstitution = createObjectCheck<Substitution>({
  excludedAgent: checkAgent,
  substitute: allowNull(checkAgent),
  isReused: allowUndefined(checkBoolean),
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
  substitutions: createArrayCheck(checkSubstitution),
  steps: createNonEmptyArrayCheck(checkStep),
  safeAlternativeGuideId: allowNull(checkText),
  version: checkPositiveInteger,
});
