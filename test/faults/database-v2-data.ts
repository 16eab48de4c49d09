import type { Case } from '@/stains/interfaces/case.interface';
import type { Guide, Step } from '@/stains/interfaces/guide.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import type { StoredData } from '../repository/stored-data';

// Literal values instead of builders, for the reason given in database-v1-data.ts.

const SOAK_STEP: Step = {
  id: 'oxygen_soak',
  section: 'stage',
  stageId: 'stage_1',
  isFollowUp: false,
  title: { en: 'Soak it', ru: 'Замочите' },
  text: { en: 'Dissolve the powder.\nSoak the item.', ru: 'Растворите порошок.\nЗамочите вещь.' },
  amounts: [
    {
      label: { en: 'Water', ru: 'Вода' },
      metric: { en: '4 l', ru: '4 л' },
      us: { en: '1 gallon', ru: '1 галлон' },
    },
  ],
  kind: 'apply',
  technique: 'soak',
  cleaningAgent: 'oxygen_bleach',
  usesHeat: false,
  warnings: [{ en: "Don't soak metal trim.", ru: 'Не замачивайте металлическую отделку.' }],
  stopConditions: [
    {
      id: 'dye_runs',
      text: { en: 'Stop if the dye runs', ru: 'Стоп, если ткань линяет' },
      reason: 'user_stop',
    },
  ],
  timerSeconds: 3600,
  maxTimerSeconds: 21600,
  checkLabels: null,
  requiresSpotTest: false,
};

const CHECK_STEP: Step = {
  ...SOAK_STEP,
  id: 'check_odour',
  isFollowUp: true,
  title: { en: 'Smell it', ru: 'Понюхайте' },
  text: { en: 'Is the smell gone?', ru: 'Запах ушёл?' },
  amounts: [],
  kind: 'check',
  technique: 'inspect',
  cleaningAgent: null,
  warnings: [],
  stopConditions: [],
  timerSeconds: null,
  maxTimerSeconds: null,
  checkLabels: { yes: { en: 'Yes', ru: 'Да' }, no: { en: 'No', ru: 'Нет' } },
};

const GUIDE: Guide = {
  id: 'red_wine.old',
  stainId: 'red_wine',
  materials: ['cotton', 'blend'],
  conditions: { fresh: false },
  immediateAction: { en: 'Blot it', ru: 'Промокните' },
  supplies: [
    {
      id: 'oxygen_bleach',
      en: 'Oxygen bleach',
      ru: 'Кислородный отбеливатель',
      optional: true,
      agent: 'oxygen_bleach',
    },
  ],
  substitutions: [{ excludedAgent: 'enzyme_detergent', substitute: 'bar_soap' }],
  steps: [SOAK_STEP, CHECK_STEP],
  safeAlternativeGuideId: 'red_wine.old.alternative',
  version: 4,
};

const UNANSWERED_DRAFT: TriageDraft = {
  stainId: 'general_mold',
  item: null,
  material: null,
  color: null,
  careLabel: null,
  dryCleanOnly: false,
  delicate: false,
  fresh: null,
  treated: false,
  treatedProducts: [],
  heatExposed: false,
};

const CARPET_DRAFT: TriageDraft = {
  ...UNANSWERED_DRAFT,
  stainId: 'red_wine',
  item: 'carpet',
  material: 'wool',
  color: 'dark',
};

const STOPPED_CASE: Case = {
  id: 'stopped',
  createdAt: '2027-02-01T10:00:00.000Z',
  updatedAt: '2027-02-07T10:00:00.000Z',
  lastActiveAt: '2027-02-06T11:00:00.000Z',
  stainId: 'general_mold',
  stainTitles: { en: 'Mold', ru: 'Плесень' },
  cause: 'mold',
  givenAnswers: UNANSWERED_DRAFT,
  item: 'washable',
  material: 'unknown',
  fibres: [],
  color: null,
  dryCleanOnly: false,
  delicate: false,
  fresh: true,
  treatedWith: null,
  treatedProducts: [],
  heatExposed: false,
  previousCaseId: null,
  attemptNumber: 1,
  previousAgents: [],
  previousFailedAgents: [],
  previousSkippedAgents: [],
  previousProducts: [],
  unchangedCount: 0,
  missingAgents: [],
  humanExposure: true,
  state: 'stopped',
  guideId: null,
  guide: null,
  warnings: [],
  currentStepIndex: 0,
  log: [],
  checkedSupplyIds: [],
  awayReminderAt: null,
  spotTest: 'none',
  stopReason: 'mold',
  outcome: null,
  note: '',
  photoUri: null,
};

const AWAY_CASE: Case = {
  ...STOPPED_CASE,
  id: 'away-reminder',
  createdAt: '2027-02-02T10:00:00.000Z',
  stainId: 'red_wine',
  stainTitles: { en: 'Red wine', ru: 'Красное вино' },
  cause: 'drink',
  givenAnswers: CARPET_DRAFT,
  item: 'carpet',
  material: 'wool',
  color: 'dark',
  humanExposure: false,
  state: 'paused',
  stopReason: null,
  awayReminderAt: '2027-02-07T19:00:00.000Z',
};

const SOAK_ENTRY = {
  at: '2027-02-06T11:00:00.000Z',
  stepId: 'oxygen_soak',
  stepKind: 'apply',
  agent: 'oxygen_bleach',
} as const;

const SOAKING_CASE: Case = {
  ...AWAY_CASE,
  id: 'timer-running',
  createdAt: '2027-02-04T10:00:00.000Z',
  givenAnswers: {
    ...CARPET_DRAFT,
    item: 'washable',
    material: 'polycotton',
    color: 'white',
    careLabel: {
      fibres: ['cotton', 'polyester'],
      washInstruction: 'gentle_cycle',
      coverCode: null,
    },
    fresh: false,
    treated: true,
    treatedProducts: ['soap', 'vinegar'],
    heatExposed: true,
  },
  item: 'washable',
  material: 'blend',
  fibres: ['cotton', 'polyester'],
  color: 'white',
  fresh: false,
  treatedWith: 'commercial_remover',
  treatedProducts: ['soap', 'vinegar'],
  heatExposed: true,
  previousCaseId: 'deleted',
  attemptNumber: 2,
  previousAgents: ['dish_soap'],
  previousFailedAgents: ['alcohol'],
  previousSkippedAgents: ['glycerin'],
  previousProducts: ['salt'],
  unchangedCount: 1,
  missingAgents: ['enzyme_detergent'],
  state: 'in_progress',
  guideId: GUIDE.id,
  guide: GUIDE,
  warnings: ['no_heat_drying', 'rinse_first'],
  log: [{ type: 'step_started', ...SOAK_ENTRY }],
  checkedSupplyIds: ['oxygen_bleach'],
  awayReminderAt: null,
  spotTest: 'passed',
};

const COMPLETED_CASE: Case = {
  ...SOAKING_CASE,
  id: 'completed',
  createdAt: '2027-02-03T10:00:00.000Z',
  state: 'completed',
  currentStepIndex: 2,
  log: [
    { type: 'step_completed', ...SOAK_ENTRY },
    {
      type: 'check_confirmed',
      at: SOAK_ENTRY.at,
      stepId: 'check_odour',
      stepKind: 'check',
      agent: null,
    },
  ],
  outcome: 'removed',
  note: 'Пятна не видно 👕; it\'s "gone"',
  photoUri: '0b9d6c1e-5f0a-4c57-9a3e-7d2f8b41c6aa.jpg',
};

/** The rows of fixtures/database-v2.sql as the current repositories must return them. */
export const DATABASE_V2_DATA: StoredData = {
  cases: [SOAKING_CASE, COMPLETED_CASE, AWAY_CASE, STOPPED_CASE],
  timers: [
    {
      caseId: 'timer-running',
      stepId: 'oxygen_soak',
      endsAt: '2027-02-06T13:00:00.000Z',
      remainingSeconds: 4000,
      durationSeconds: 7200,
      maxDurationSeconds: 21600,
      soakStartedAt: '2027-02-06T10:50:00.000Z',
      running: true,
      reminderEnabled: true,
      reminderId: 'case-timer-running',
    },
  ],
  favourites: [
    {
      guideId: 'red_wine.carpet.wool.dark.fresh',
      draft: CARPET_DRAFT,
      addedAt: '2027-02-01T10:00:00.000Z',
    },
  ],
  preferences: { missingAgents: ['enzyme_detergent', 'acetone'], unitSystem: 'us' },
};
