import type { Case } from '@/stains/interfaces/case.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { findCurrentTimer } from './case-timer.rule';

const MORNING_HOUR = 8;
const EVENING_HOUR = 19;
const LAST_EVENING_HOUR = 23;
const MIN_LEAD_MINUTES = 90;
const MS_PER_HOUR = 60 * 60 * 1000;
const REMINDER_PRECISION_MS = MS_PER_HOUR / 4;
const REMINDER_DELAY_HOURS = [1, 3];

export interface Reminder {
  /** Null for the away-from-home reminder. */
  stepId: string | null;
  fireAt: string;
}

/** The away-from-home reminder exists only before the guide starts, so never beside a timer. */
export function canSetAwayReminder({ state }: Case): boolean {
  return state === 'triage' || state === 'paused';
}

/** Returns the same object when nothing changes. It does not count as activity on the case. */
export function applyAwayReminder(stainCase: Case, fireAt: Date | null): Case {
  const awayReminderAt = fireAt?.toISOString() ?? null;
  return canSetAwayReminder(stainCase) && awayReminderAt !== stainCase.awayReminderAt
    ? { ...stainCase, awayReminderAt }
    : stainCase;
}

/** Returns null when no away-from-home reminder is set or its time has passed. */
export function findAwayReminderTime({ awayReminderAt }: Case, now: Date): Date | null {
  const fireAt = awayReminderAt === null ? null : new Date(awayReminderAt);
  return fireAt !== null && fireAt > now ? fireAt : null;
}

/** Counts hours from the last midnight, so a result above 24 is on the next day. */
function chooseReminderHour(earliestHour: number): number {
  if (earliestHour <= MORNING_HOUR) {
    return MORNING_HOUR;
  }
  return earliestHour <= LAST_EVENING_HOUR
    ? Math.max(earliestHour, EVENING_HOUR)
    : 24 + MORNING_HOUR;
}

/** Returns the first of 08:00 and the hours 19:00 to 23:00, local time, that is 90 minutes away. */
export function suggestAwayReminderTime(now: Date): Date {
  const earliestHour = now.getHours() + Math.ceil((now.getMinutes() + MIN_LEAD_MINUTES) / 60);
  const hour = chooseReminderHour(earliestHour);
  return new Date(now.getFullYear(), now.getMonth(), now.getDate(), hour);
}

/** Returns the timestamp of the next quarter hour, from which the reminder times are counted. */
export function getReminderBaseTime(now: Date): number {
  return Math.ceil(now.getTime() / REMINDER_PRECISION_MS) * REMINDER_PRECISION_MS;
}

/** times holds ascending timestamps, one of which is defaultTime. */
export function getReminderTimes(baseTime: number): { times: number[]; defaultTime: number } {
  const delayedTimes = REMINDER_DELAY_HOURS.map(hours => baseTime + hours * MS_PER_HOUR);
  const defaultTime = suggestAwayReminderTime(new Date(baseTime)).getTime();
  const times = [...new Set([...delayedTimes, defaultTime])].sort(
    (first, second) => first - second
  );
  return { times, defaultTime };
}

/** Returns the one reminder that the case should have. Its time may have passed. */
export function findReminder(stainCase: Case, storedTimer: Timer | null): Reminder | null {
  if (stainCase.awayReminderAt !== null && canSetAwayReminder(stainCase)) {
    return { stepId: null, fireAt: stainCase.awayReminderAt };
  }
  const timer = findCurrentTimer(stainCase, storedTimer);
  return timer?.reminderEnabled && timer.endsAt !== null
    ? { stepId: timer.stepId, fireAt: timer.endsAt }
    : null;
}
