import type { Services } from '@/stains/interfaces/services.interface';
import { extendCountdown } from '@/stains/rules/soak-extension.rule';
import { commitTimerChange, type TimerTarget } from './shared/timer-change';

/**
 * durationSeconds is the new total, so a repeated call adds nothing. After 'schedule_failed' the
 * timer runs with its reminder disabled.
 */
export async function extendTimer(
  services: Services,
  { durationSeconds, ...target }: TimerTarget & { durationSeconds: number },
  onCommit?: () => void
): Promise<'extended' | 'schedule_failed'> {
  const result = await commitTimerChange(
    services,
    target,
    (timer, now) => extendCountdown(timer, durationSeconds, now),
    onCommit
  );
  return result === 'schedule_failed' ? result : 'extended';
}
