import { useSyncExternalStore } from 'react';
import { useServices } from '@/stains/providers/ServicesProvider';

/** Below one second, so that timer drift never makes a countdown skip a digit. */
const POLL_INTERVAL_MS = 250;

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Re-renders the calling component only when selectValue returns a different value. */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (now: Date) => Value
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => selectValue(clock.getNow()));
}
