import { signalTimerEnd } from '@/stains/actions/signal-timer-end.action';
import { useActionMutation } from '../useActionMutation';

export function useSignalTimerEnd() {
  return useActionMutation(signalTimerEnd, []);
}
