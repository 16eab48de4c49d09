import type { Services } from '@/stains/interfaces/services.interface';
import { startCountdown } from '@/stains/rules/timer.rule';
import { commitTimerChange, type TimerTarget } from './shared/timer-change';

/** After 'schedule_failed' the timer runs with its reminder disabled. */
export async function startTimer(
  services: Services,
  target: TimerTarget,
  onCommit?: () => void
): Promise<'started' | 'schedule_failed'> {
  const result = await commitTimerChange(services, target, startCountdown, onCommit);
  return result === 'schedule_failed' ? result : 'started';
}
