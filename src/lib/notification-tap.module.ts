import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import type { Logger } from '@/interfaces/logger.interface';
import type { NotificationTapSource } from '@/interfaces/notification.interface';

/**
 * Call while the bundle is evaluated: Notifee discards an event that has no handler. One tap can
 * arrive as a foreground event, a background event and the initial notification.
 */
export function createNotificationTapSource(logger: Logger): NotificationTapSource {
  const listeners = new Set<(caseId: string) => void>();
  const handledTapKeys = new Set<string>();
  const pendingCaseIds: string[] = [];

  function flushPendingTaps(): void {
    if (listeners.size === 0) {
      return;
    }
    for (const caseId of pendingCaseIds.splice(0)) {
      listeners.forEach(listener => listener(caseId));
    }
  }

  function handleTap({ data }: Notification): void {
    if (typeof data?.caseId !== 'string') {
      return;
    }
    // Every reminder of a case has the same notification id, so fireAt distinguishes them.
    const tapKey = `${data.caseId} ${data.fireAt}`;
    if (handledTapKeys.has(tapKey)) {
      return;
    }
    handledTapKeys.add(tapKey);
    pendingCaseIds.push(data.caseId);
    flushPendingTaps();
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) {
      handleTap(detail.notification);
    }
  }

  async function handleInitialNotification(): Promise<void> {
    const initialNotification = await notifee.getInitialNotification();
    // A result without pressAction comes from the activity's intent, which Android replays
    // whenever the app is restored from Recents.
    if (initialNotification?.pressAction) {
      handleTap(initialNotification.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    subscribe(listener) {
      listeners.add(listener);
      flushPendingTaps();
      handleInitialNotification().catch(error => logger.logError('getInitialNotification', error));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
