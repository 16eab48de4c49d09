import type { Timer, TimerStatus } from '@/stains/interfaces/timer.interface';
import { getTimerStatus } from '@/stains/rules/timer.rule';
import { useClockValue } from '../device/useClockValue';

/** Re-renders the caller when the status changes, not on each tick. Null counts as 'idle'. */
export function useTimerStatus(timer: Timer | null): TimerStatus {
  return useClockValue(timer, now => getTimerStatus(timer, now));
}
