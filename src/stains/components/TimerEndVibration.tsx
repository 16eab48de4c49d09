import { useEffect } from 'react';
import { useRunningTimers } from '@/stains/hooks/timers/useRunningTimers';
import { useSignalTimerEnd } from '@/stains/hooks/timers/useSignalTimerEnd';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { useServices } from '@/stains/providers/ServicesProvider';
import { isCountingDown } from '@/stains/rules/timer.rule';

/** Polling replaces one long timeout, which Android does not advance while the device sleeps. */
const POLL_INTERVAL_MS = 500;

function TimerEndListener({ timer }: { timer: Timer }) {
  const { clock } = useServices();
  const { mutate: signalTimerEnd } = useSignalTimerEnd();
  useEffect(() => {
    if (!isCountingDown(timer, clock.getNow())) {
      return;
    }
    const interval = setInterval(() => {
      if (!isCountingDown(timer, clock.getNow())) {
        clearInterval(interval);
        signalTimerEnd(timer);
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [timer, clock, signalTimerEnd]);
  return null;
}

/** Renders nothing. Vibrates when the timer of any case ends, whichever page is open. */
export function TimerEndVibration() {
  const { data: timers } = useRunningTimers();
  return timers?.map(timer => <TimerEndListener key={timer.caseId} timer={timer} />);
}
