import type { Case } from '@/stains/interfaces/case.interface';
import type { Guide } from '@/stains/interfaces/guide.interface';
import type { StoredData } from '../repository/stored-data';

// Literal values instead of builders: a new field of Case or Guide must be added here, and the
// test then fails until a migration or the row reader supplies it for old rows.

const GUIDE: Guide = {
  id: 'cooking_oil.standard',
  stainId: 'cooking_oil',
  materials: ['cotton', 'denim'],
  conditions: { fresh: false },
  immediateAction: { en: "Blot, don't rub", ru: 'Промокните, не трите' },
  supplies: [{ id: 'dish_soap', en: 'Dish soap', ru: 'Средство для посуды', optional: false }],
  steps: [
    {
      id: 'dish_soap',
      title: { en: 'Apply dish soap', ru: 'Нанесите средство' },
      text: { en: 'Leave it for 5 minutes.', ru: 'Оставьте на 5 минут.' },
      kind: 'apply',
      cleaningAgent: 'dish_soap',
      usesHeat: false,
      warnings: [{ en: 'Never mix cleaners.', ru: 'Не смешивайте средства.' }],
      stopConditions: [
        {
          id: 'dye_runs',
          text: { en: 'Stop if the dye runs', ru: 'Стоп, если ткань линяет' },
          reason: 'user_stop',
        },
      ],
      timerSeconds: 300,
      requiresSpotTest: false,
    },
  ],
  safeAlternativeGuideId: 'cooking_oil.water_only',
  version: 2,
};

const TRIAGE_CASE: Case = {
  id: 'triage',
  createdAt: '2027-01-01T10:00:00.000Z',
  updatedAt: '2027-01-07T10:00:00.000Z',
  lastActiveAt: '2027-01-06T11:00:00.000Z',
  previousCaseId: null,
  stainId: 'coffee',
  stainTitles: { en: 'Coffee', ru: 'Кофе' },
  cause: 'drink',
  material: 'cotton',
  dryCleanOnly: false,
  delicate: false,
  fresh: true,
  treatedWith: null,
  heatExposed: false,
  state: 'triage',
  guideId: null,
  guide: null,
  usesAlternative: false,
  warnings: [],
  currentStepIndex: 0,
  completedStepIds: [],
  usedAgents: [],
  spotTest: 'none',
  stopReason: null,
  outcome: null,
  note: '',
  photoUri: null,
};

const STARTED_CASE: Case = {
  ...TRIAGE_CASE,
  stainId: 'cooking_oil',
  stainTitles: { en: 'Cooking oil', ru: 'Растительное масло' },
  cause: 'grease',
  material: 'denim',
  fresh: false,
  treatedWith: 'soap',
  heatExposed: true,
  state: 'in_progress',
  guideId: GUIDE.id,
  guide: GUIDE,
  warnings: ['no_heat_drying', 'dryer_ignition'],
};

/** The rows of fixtures/database-v1.sql as the current repositories must return them. */
export const DATABASE_V1_DATA: StoredData = {
  cases: [
    {
      ...STARTED_CASE,
      id: 'timer-running',
      createdAt: '2027-01-06T10:00:00.000Z',
      previousCaseId: 'completed',
    },
    {
      ...STARTED_CASE,
      id: 'timer-paused',
      createdAt: '2027-01-05T10:00:00.000Z',
      usesAlternative: true,
      spotTest: 'failed',
    },
    {
      ...STARTED_CASE,
      id: 'completed',
      createdAt: '2027-01-04T10:00:00.000Z',
      state: 'completed',
      currentStepIndex: 1,
      completedStepIds: ['dish_soap'],
      usedAgents: ['dish_soap'],
      spotTest: 'passed',
      outcome: 'improved',
      note: 'Пятно ещё видно 👖; it\'s "paler" now',
      photoUri: '0b9d6c1e-5f0a-4c57-9a3e-7d2f8b41c6aa.jpg',
    },
    {
      ...TRIAGE_CASE,
      id: 'stopped',
      createdAt: '2027-01-03T10:00:00.000Z',
      material: 'silk',
      dryCleanOnly: true,
      delicate: true,
      state: 'stopped',
      stopReason: 'dry_clean_only',
    },
    { ...TRIAGE_CASE, id: 'paused', createdAt: '2027-01-02T10:00:00.000Z', state: 'paused' },
    TRIAGE_CASE,
  ],
  timers: [
    {
      caseId: 'timer-running',
      stepId: 'dish_soap',
      endsAt: '2027-01-06T11:05:00.000Z',
      remainingSeconds: 300,
      running: true,
      reminderEnabled: true,
      reminderId: 'case-timer-running',
    },
    {
      caseId: 'timer-paused',
      stepId: 'dish_soap',
      endsAt: null,
      remainingSeconds: 120,
      running: false,
      reminderEnabled: false,
      reminderId: null,
    },
  ],
  favourites: [
    { guideId: 'cooking_oil.standard', addedAt: '2027-01-02T10:00:00.000Z' },
    { guideId: 'coffee.standard', addedAt: '2027-01-01T10:00:00.000Z' },
  ],
};
