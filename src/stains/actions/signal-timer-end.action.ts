import type { Services } from '@/stains/interfaces/services.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { findCurrentTimer } from '@/stains/rules/case-timer.rule';
import { getElapsedSeconds } from '@/stains/rules/timer.rule';

/** After a longer delay the timer ended in the background, where JavaScript timers do not run. */
const MAX_DELAY_SECONDS = 5;

/** Vibrates if endedTimer has only just ended and its step is the current step of an open case. */
export async function signalTimerEnd(
  { repositories, clock, vibration }: Services,
  endedTimer: Timer
): Promise<void> {
  const delaySeconds = getElapsedSeconds(endedTimer, clock.getNow()) - endedTimer.durationSeconds;
  if (delaySeconds > MAX_DELAY_SECONDS) {
    return;
  }
  const stainCase = await repositories.cases.findCase(endedTimer.caseId);
  if (stainCase !== null && findCurrentTimer(stainCase, endedTimer) === endedTimer) {
    vibration.vibrate();
  }
}
