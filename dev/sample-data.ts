import { getDeviceLanguage } from '@/i18n/language';
import type { LocalText } from '@/interfaces/locale.interface';
import { addFavourite } from '@/stains/actions/add-favourite.action';
import { answerStep } from '@/stains/actions/answer-step.action';
import { createCase } from '@/stains/actions/create-case.action';
import { pauseCase } from '@/stains/actions/pause-case.action';
import { recordOutcome } from '@/stains/actions/record-outcome.action';
import { saveNote } from '@/stains/actions/save-note.action';
import { startGuide } from '@/stains/actions/start-guide.action';
import { startTimer } from '@/stains/actions/start-timer.action';
import type { Outcome, StepAnswer } from '@/stains/interfaces/case.interface';
import { MATERIAL_CODES } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { findCurrentStep } from '@/stains/rules/current-step.rule';
import { FIRST_ATTEMPT } from '@/stains/rules/new-case.rule';
import { buildNextAttemptDraft, buildNextHistory } from '@/stains/rules/next-attempt.rule';
import { EMPTY_DRAFT } from '@/stains/rules/triage-draft.rule';

interface SampleCase {
  answers: Partial<TriageDraft>;
  ageMinutes: number;
  /** The state or outcome in which seeding leaves the case, unless Triage stops it. */
  target: 'created' | 'paused' | 'timer_running' | Outcome;
  note?: LocalText;
  /** An older sample case, whose next attempt this one is. */
  previousCaseId?: string;
}

const MINUTES_PER_DAY = 24 * 60;

const RUNNING_CASE: SampleCase = {
  answers: { stainId: 'red_wine', material: 'linen', color: 'white' },
  ageMinutes: 1,
  target: 'timer_running',
};

/** Newest first. */
const RECENT_CASES: SampleCase[] = [
  RUNNING_CASE,
  {
    answers: { stainId: 'cooking_oil', material: 'denim' },
    ageMinutes: MINUTES_PER_DAY,
    target: 'removed',
  },
  { answers: { stainId: 'general_mold' }, ageMinutes: 3 * MINUTES_PER_DAY, target: 'created' },
  {
    answers: { stainId: 'ballpoint_ink', material: 'polyester', color: 'dark' },
    ageMinutes: 3 * MINUTES_PER_DAY + 95,
    target: 'paused',
    note: {
      en: 'A pen leaked in the inside pocket of the blue jacket. Buy cotton pads first.',
      ru: 'Ручка протекла во внутреннем кармане синей куртки. Сначала купить ватные диски.',
    },
  },
  {
    answers: { stainId: 'lipstick', item: 'upholstery' },
    ageMinutes: 5 * MINUTES_PER_DAY + 40,
    target: 'improved',
  },
  {
    answers: { stainId: 'coffee', material: 'cotton' },
    ageMinutes: 5 * MINUTES_PER_DAY + 215,
    target: 'created',
  },
  {
    answers: { stainId: 'grass', material: 'polycotton', color: 'white' },
    ageMinutes: 6 * MINUTES_PER_DAY,
    target: 'removed',
    previousCaseId: 'sample-7',
  },
  {
    answers: { stainId: 'grass', material: 'polycotton', color: 'white' },
    ageMinutes: 7 * MINUTES_PER_DAY,
    target: 'improved',
  },
];

const OLDER_CASE_INTERVAL_MINUTES = MINUTES_PER_DAY - 67;
/** A prime stride takes consecutive cases from different causes. */
const STAIN_INDEX_STRIDE = 37;
const OLDER_CASE_FABRICS: Partial<TriageDraft>[] = [
  { material: 'cotton', color: 'white' },
  { material: 'denim' },
  { item: 'carpet', material: 'wool' },
  { material: 'polycotton', color: 'colored' },
  { material: 'wool', color: 'dark' },
  { item: 'mattress' },
  { material: 'linen' },
  { item: 'down', material: 'nylon', color: 'dark' },
  { material: 'silk' },
  { item: 'upholstery', color: 'colored' },
  { item: 'shoes', material: 'cotton', color: 'white' },
];
const OLDER_CASE_OUTCOMES: Outcome[] = [
  'removed',
  'improved',
  'removed',
  'unchanged',
  'removed',
  'worse',
];

const FAVOURITES: Partial<TriageDraft>[] = [
  { stainId: 'red_wine', material: 'cotton', color: 'white' },
  { stainId: 'coffee', material: 'wool' },
  { stainId: 'blood', item: 'mattress', fresh: false },
  { stainId: 'grass', material: 'denim' },
];

function buildOlderCase(content: Content, index: number): SampleCase {
  return {
    answers: {
      stainId: content.stains[(index * STAIN_INDEX_STRIDE) % content.stains.length].id,
      ...OLDER_CASE_FABRICS[index % OLDER_CASE_FABRICS.length],
    },
    ageMinutes: index * OLDER_CASE_INTERVAL_MINUTES,
    target: OLDER_CASE_OUTCOMES[index % OLDER_CASE_OUTCOMES.length],
  };
}

function offsetServicesClock(services: Services, ageMinutes: number): Services {
  const time = new Date(services.clock.getNow().getTime() - ageMinutes * 60 * 1000);
  return { ...services, clock: { getNow: () => time } };
}

function chooseAnswer(step: Step, target: SampleCase['target']): StepAnswer {
  if (step.kind === 'check') {
    return target === 'removed' ? 'yes' : 'no';
  }
  return step.kind === 'spot_test' ? 'passed' : 'done';
}

/** Answers every step, or for 'timer_running' those before the first timed treatment step. */
async function answerSteps(
  services: Services,
  content: Content,
  caseId: string,
  target: SampleCase['target']
): Promise<void> {
  const stainCase = await services.repositories.cases.findCase(caseId);
  const step = stainCase && findCurrentStep(stainCase);
  if (!step) {
    return;
  }
  if (target === 'timer_running' && step.timerSeconds !== null && step.kind !== 'spot_test') {
    await startTimer(services, { caseId, stepId: step.id });
    return;
  }
  await answerStep(services, content, {
    caseId,
    stepId: step.id,
    answer: chooseAnswer(step, target),
  });
  await answerSteps(services, content, caseId, target);
}

async function seedCase(
  services: Services,
  content: Content,
  caseId: string,
  { answers, target, note, previousCaseId }: SampleCase
): Promise<void> {
  const previousCase = previousCaseId
    ? await services.repositories.cases.findCase(previousCaseId)
    : null;
  await createCase(services, content, {
    id: caseId,
    draft: previousCase
      ? buildNextAttemptDraft(previousCase, false)
      : { ...EMPTY_DRAFT, ...answers },
    humanExposure: false,
    previousCaseId: previousCase?.id ?? null,
    history: previousCase ? buildNextHistory(previousCase) : FIRST_ATTEMPT,
  });
  if (note) {
    await saveNote(services, { caseId, note: note[getDeviceLanguage(services.locale)] });
  }
  if (target === 'created') {
    return;
  }
  if (target === 'paused') {
    await pauseCase(services, caseId);
    return;
  }
  await startGuide(services, content, caseId);
  await answerSteps(services, content, caseId, target);
  if (target !== 'timer_running') {
    await recordOutcome(services, { caseId, outcome: target });
  }
}

async function seedFavourites(services: Services): Promise<void> {
  for (const [index, answers] of FAVOURITES.entries()) {
    await addFavourite(offsetServicesClock(services, index * MINUTES_PER_DAY), {
      draft: { ...EMPTY_DRAFT, ...answers },
    });
  }
}

/**
 * Creates caseCount cases, from `sample-0` (the newest) onwards, and four favourites through the
 * app's own actions. A sample case that already exists stays unchanged.
 */
export async function seedSampleData(
  services: Services,
  content: Content,
  caseCount: number
): Promise<void> {
  for (let index = caseCount - 1; index >= 0; index -= 1) {
    const caseId = `sample-${index}`;
    if ((await services.repositories.cases.findCase(caseId)) === null) {
      const sample = RECENT_CASES[index] ?? buildOlderCase(content, index);
      await seedCase(offsetServicesClock(services, sample.ageMinutes), content, caseId, sample);
    }
  }
  await seedFavourites(services);
}

/** Creates timerCount cases, from `timer-0` onwards, each with a running timer. */
export async function seedRunningTimers(
  services: Services,
  content: Content,
  timerCount: number
): Promise<void> {
  for (let index = 0; index < timerCount; index += 1) {
    await seedCase(services, content, `timer-${index}`, RUNNING_CASE);
  }
}

/** Stars the first favouriteCount combinations of a material and a treatable stain. */
export async function seedGeneratedFavourites(
  services: Services,
  content: Content,
  favouriteCount: number
): Promise<void> {
  const stains = content.stains.filter(stain => !stain.stopCause);
  const drafts = MATERIAL_CODES.flatMap(material =>
    stains.map(stain => ({ ...EMPTY_DRAFT, stainId: stain.id, material }))
  );
  for (const draft of drafts.slice(0, favouriteCount)) {
    await addFavourite(services, { draft });
  }
}
