import type { Services } from '@/stains/interfaces/services.interface';
import { setReminderEnabled } from '@/stains/rules/timer.rule';
import { switchReminder, type ReminderResult } from './shared/reminder-switch';
import { findTimedStep, type TimerTarget } from './shared/timer-change';

function storeReminderEnabled(
  services: Services,
  target: TimerTarget,
  isEnabled: boolean
): Promise<boolean> {
  return services.writeQueue.enqueue(async () => {
    const timedStep = await findTimedStep(services, target);
    if (timedStep === null) {
      return false;
    }
    // The setting covers the whole case, so a stored timer of another step is not replaced.
    const previousTimer = timedStep.storedTimer ?? timedStep.currentTimer;
    const timer = setReminderEnabled(previousTimer, isEnabled);
    if (timer !== previousTimer) {
      await services.repositories.timers.saveTimer(timer);
    }
    return true;
  });
}

/** Resolves to 'disabled' without a prompt when stepId is no longer the current step. */
export async function setReminder(
  services: Services,
  request: TimerTarget & { enabled: boolean },
  onCommit?: () => void
): Promise<ReminderResult> {
  if ((await services.writeQueue.enqueue(() => findTimedStep(services, request))) === null) {
    return 'disabled';
  }
  return switchReminder(
    services,
    request,
    isEnabled => storeReminderEnabled(services, request, isEnabled),
    onCommit
  );
}
