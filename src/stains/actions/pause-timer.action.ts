import type { Services } from '@/stains/interfaces/services.interface';
import { pauseCountdown } from '@/stains/rules/timer.rule';
import { commitTimerChange, type TimerTarget } from './shared/timer-change';

export async function pauseTimer(
  services: Services,
  target: TimerTarget,
  onCommit?: () => void
): Promise<void> {
  await commitTimerChange(services, target, pauseCountdown, onCommit);
}
