import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { useServices } from '@/stains/providers/ServicesProvider';
import { isCountingDown } from '@/stains/rules/timer.rule';

/** Below one second, so that timer drift never makes a countdown skip a digit. */
const COUNTDOWN_POLL_DELAY_MS = 250;

/** A soak continues after its countdown and during a pause, and becomes overdue at its maximum. */
const SOAK_POLL_DELAY_MS = 1000;

/** Returns null when nothing that is derived from timer changes with time. */
function getPollDelayMs(timer: Timer | null, now: Date): number | null {
  if (!timer?.running && !timer?.soakStartedAt) {
    return null;
  }
  if (isCountingDown(timer, now)) {
    return COUNTDOWN_POLL_DELAY_MS;
  }
  return timer.maxDurationSeconds === null ? null : SOAK_POLL_DELAY_MS;
}

/**
 * Polls the clock while timer runs or soaks and the calling page is focused. Re-renders the
 * calling component only when selectValue returns a different value.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  timer: Timer | null,
  selectValue: (now: Date) => Value
): Value {
  const { clock } = useServices();
  const isFocused = useIsFocused();

  const subscribeToClock = useCallback(
    (listener: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;

      function pollClock() {
        clearTimeout(timeoutId);
        // Read before listener runs, so that the last poll is never before the end of timer.
        const delayMs = isFocused ? getPollDelayMs(timer, clock.getNow()) : null;
        timeoutId = delayMs === null ? undefined : setTimeout(pollClock, delayMs);
        listener();
      }

      pollClock();
      const subscription = AppState.addEventListener('change', pollClock);
      return () => {
        clearTimeout(timeoutId);
        subscription.remove();
      };
    },
    [clock, isFocused, timer]
  );

  return useSyncExternalStore(subscribeToClock, () => selectValue(clock.getNow()));
}
