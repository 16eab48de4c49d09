import type { Timer } from '@/stains/interfaces/timer.interface';
import { getElapsedSeconds, getSoakSeconds, isTimerIdle } from './timer.rule';

const SECONDS_PER_MINUTE = 60;
const SHORT_EXTENSION_SECONDS = 15 * 60;
const LONG_EXTENSION_SECONDS = 60 * 60;

/** An extension follows the countdown or, once that has ended, the last whole minute of soaking. */
function getExtensionOffsetSeconds(timer: Timer, now: Date): number {
  const elapsedMinutes = Math.floor(getElapsedSeconds(timer, now) / SECONDS_PER_MINUTE);
  return Math.max(timer.durationSeconds, elapsedMinutes * SECONDS_PER_MINUTE);
}

/** Returns the soaking time that the countdown did not measure, rounded down to whole minutes. */
function getUncountedSeconds(timer: Timer, now: Date): number {
  const seconds = getSoakSeconds(timer, now) - getElapsedSeconds(timer, now);
  return seconds - (seconds % SECONDS_PER_MINUTE);
}

/** Returns the time that one extension adds. Null unless a started soak is below its maximum. */
export function findExtensionSeconds(timer: Timer, now: Date): number | null {
  const { maxDurationSeconds } = timer;
  if (maxDurationSeconds === null || isTimerIdle(timer)) {
    return null;
  }
  const availableSeconds =
    maxDurationSeconds - getUncountedSeconds(timer, now) - getExtensionOffsetSeconds(timer, now);
  const incrementSeconds =
    maxDurationSeconds > LONG_EXTENSION_SECONDS ? LONG_EXTENSION_SECONDS : SHORT_EXTENSION_SECONDS;
  return availableSeconds > 0 ? Math.min(incrementSeconds, availableSeconds) : null;
}

/** Returns durationSeconds after one extension, or null when findExtensionSeconds does. */
export function findExtendedDuration(timer: Timer, now: Date): number | null {
  const extensionSeconds = findExtensionSeconds(timer, now);
  return extensionSeconds === null
    ? null
    : getExtensionOffsetSeconds(timer, now) + extensionSeconds;
}

/** Returns the same object unless durationSeconds prolongs a started soak within its maximum. */
export function extendCountdown(timer: Timer, durationSeconds: number, now: Date): Timer {
  if (
    timer.maxDurationSeconds === null ||
    isTimerIdle(timer) ||
    durationSeconds > timer.maxDurationSeconds - getUncountedSeconds(timer, now) ||
    durationSeconds <= getExtensionOffsetSeconds(timer, now)
  ) {
    return timer;
  }
  const addedMs = (durationSeconds - timer.durationSeconds) * 1000;
  return {
    ...timer,
    durationSeconds,
    remainingSeconds: durationSeconds - getElapsedSeconds(timer, now),
    endsAt: timer.endsAt && new Date(Date.parse(timer.endsAt) + addedMs).toISOString(),
  };
}
