import type { Services } from '@/stains/interfaces/services.interface';
import { resetCountdown } from '@/stains/rules/timer.rule';
import { commitTimerChange, type TimerTarget } from './shared/timer-change';

export async function resetTimer(
  services: Services,
  target: TimerTarget,
  onCommit?: () => void
): Promise<void> {
  await commitTimerChange(services, target, resetCountdown, onCommit);
}
