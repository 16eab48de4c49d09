import { getReminderId } from '@/helpers/reminder-id.helper';
import type { NotificationStatus, ReminderText } from '@/interfaces/notification.interface';
import type { Services } from '@/stains/interfaces/services.interface';

interface FakeNotificationOptions {
  grantsPermission: boolean;
  exactAlarmsAllowed: boolean;
}

interface ScheduledReminder {
  id: string;
  caseId: string;
  stepId: string | null;
  fireAt: Date;
  text: ReminderText;
}

export interface FakeNotifications
  extends Pick<
    Services,
    'scheduler' | 'reminderCanceller' | 'notificationStatus' | 'notificationTaps'
  > {
  getScheduledReminders(): ScheduledReminder[];
  getPermissionRequestCount(): number;
  /** Changes the answer to later requests and, once requested, the reported permission. */
  setGrantsPermission(grantsPermission: boolean): void;
  /** A tap without a subscriber is delivered to the next one, as on a cold start. */
  tapReminder(caseId: string): void;
}

/** Records reminders in memory and displays none. */
export function createFakeNotifications(options: FakeNotificationOptions): FakeNotifications {
  const reminders = new Map<string, ScheduledReminder>();
  const tapListeners = new Set<(caseId: string) => void>();
  const pendingTapCaseIds: string[] = [];
  let { grantsPermission } = options;
  let permissionRequestCount = 0;

  function getPermission(): NotificationStatus['permission'] {
    if (permissionRequestCount === 0) {
      return 'not_requested';
    }
    return grantsPermission ? 'granted' : 'denied';
  }

  return {
    scheduler: {
      async requestPermission() {
        permissionRequestCount += 1;
        return grantsPermission;
      },
      async schedule(caseId, stepId, fireAt, text) {
        const id = getReminderId(caseId);
        reminders.set(id, { id, caseId, stepId, fireAt, text });
        return id;
      },
      async cancel(id) {
        reminders.delete(id);
      },
    },
    reminderCanceller: {
      async cancelAll() {
        reminders.clear();
      },
      async cancelAllExcept(keptIds) {
        [...reminders.keys()]
          .filter(id => !keptIds.includes(id))
          .forEach(id => reminders.delete(id));
      },
    },
    notificationStatus: {
      async getStatus() {
        return { permission: getPermission(), exactAlarmsAllowed: options.exactAlarmsAllowed };
      },
    },
    notificationTaps: {
      subscribe(listener) {
        tapListeners.add(listener);
        pendingTapCaseIds.splice(0).forEach(caseId => listener(caseId));
        return () => {
          tapListeners.delete(listener);
        };
      },
    },
    getScheduledReminders: () => [...reminders.values()],
    getPermissionRequestCount: () => permissionRequestCount,
    setGrantsPermission(value) {
      grantsPermission = value;
    },
    tapReminder(caseId) {
      if (tapListeners.size === 0) {
        pendingTapCaseIds.push(caseId);
      }
      tapListeners.forEach(listener => listener(caseId));
    },
  };
}
