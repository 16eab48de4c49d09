import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { getReminderId } from '@/helpers/reminder-id.helper';
import type {
  ReminderCanceller,
  NotificationScheduler,
  NotificationStatus,
  NotificationStatusSource,
  ReminderText,
} from '@/interfaces/notification.interface';

/** Android fixes the sound and importance of a channel at creation. Changing them needs a new id. */
const CHANNEL_ID = 'reminders';

/** Notifee throws for a past timestamp, and iOS drops one that passes during the native call. */
const MIN_LEAD_TIME_MS = 2000;

/** Without a sound a notification is silent, and without pressAction a tap opens nothing. */
const PRESENTATION: Pick<Notification, 'android' | 'ios'> = {
  android: {
    channelId: CHANNEL_ID,
    category: AndroidCategory.REMINDER,
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
    // Android 7 has no channels and reads these two from the notification.
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  ios: { sound: 'default' },
};

export const notificationStatusSource: NotificationStatusSource = {
  getStatus: async () => convertSettings(await notifee.getNotificationSettings()),
};

export const reminderCanceller: ReminderCanceller = {
  cancelAll: () => notifee.cancelAllNotifications(),
  async cancelAllExcept(keptIds) {
    const pendingIds = await notifee.getTriggerNotificationIds();
    const displayedIds = (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []);
    const orphanIds = [...pendingIds, ...displayedIds].filter(id => !keptIds.includes(id));
    await Promise.all(orphanIds.map(id => notifee.cancelNotification(id)));
  },
};

export function createNotificationScheduler(): NotificationScheduler {
  let pendingRequest: Promise<boolean> | null = null;

  return {
    requestPermission() {
      // Android keeps one callback, so a concurrent native request would never settle the first.
      pendingRequest ??= requestNativePermission().finally(() => {
        pendingRequest = null;
      });
      return pendingRequest;
    },
    schedule: scheduleReminder,
    cancel: id => notifee.cancelNotification(id),
  };
}

async function requestNativePermission(): Promise<boolean> {
  const settings = await notifee.requestPermission({ badge: false, carPlay: false });
  const { permission } = await convertSettings(settings);
  return permission === 'granted';
}

async function scheduleReminder(
  caseId: string,
  stepId: string | null,
  fireAt: Date,
  { title, body, channelName }: ReminderText
): Promise<string> {
  // For an existing channel this only updates the name.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

  // Android drops an exact alarm without an error when the permission is missing.
  const { exactAlarmsAllowed } = await notificationStatusSource.getStatus();
  const alarmType = exactAlarmsAllowed
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  const id = getReminderId(caseId);
  // iOS truncates to whole seconds, which would fire before the timer ends.
  const timestamp = Math.ceil(fireAt.getTime() / 1000) * 1000;
  if (timestamp - Date.now() < MIN_LEAD_TIME_MS) {
    await notifee.cancelNotification(id);
    return id;
  }

  // Notifee throws for a null value in data.
  const data = { caseId, stepId: stepId ?? '', fireAt: fireAt.toISOString() };
  return notifee.createTriggerNotification(
    { ...PRESENTATION, id, title, body, data },
    { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type: alarmType } }
  );
}

async function convertSettings(settings: NotificationSettings): Promise<NotificationStatus> {
  return {
    permission: await resolvePermission(settings.authorizationStatus),
    exactAlarmsAllowed: settings.android.alarm === AndroidNotificationSetting.ENABLED,
  };
}

async function resolvePermission(
  authorizationStatus: AuthorizationStatus
): Promise<NotificationStatus['permission']> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'not_requested';
  }
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return 'denied';
  }
  // Android stays authorized when the user blocks only the channel.
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
}
