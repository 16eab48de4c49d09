import type {
  AndroidChannel,
  EventDetail,
  Notification,
  TimestampTrigger,
} from '@notifee/react-native';

// Notifee's enums cannot be imported before its native module exists.
export const AUTHORIZATION_STATUS = { notDetermined: -1, denied: 0, authorized: 1, provisional: 2 };
export const ALARM_TYPE = { inexactWhileIdle: 1, exactWhileIdle: 3 };
export const EVENT_TYPE = { dismissed: 0, press: 1, delivered: 3 };

type NativeNotification = Notification & { id: string };

/** The native module NotifeeApiModule. Its fields are the state of the device. */
export class NotifeeDouble {
  readonly ANDROID_API_LEVEL = 36;

  authorizationStatus = AUTHORIZATION_STATUS.authorized;
  exactAlarmsAllowed = true;
  channelBlocked = false;
  initialNotification: EventDetail | null = null;
  readonly channels = new Map<string, AndroidChannel>();
  reminders: Array<{ notification: NativeNotification; trigger: TimestampTrigger }> = [];
  displayedIds: string[] = [];

  readonly openAlarmPermissionSettings = jest.fn(async () => undefined);
  readonly addListener = jest.fn();
  readonly removeListeners = jest.fn();

  private onPromptAnswered: (() => void) | null = null;

  /** Answers the latest request only, because Android keeps one callback. */
  answerPermissionPrompt(authorizationStatus: number) {
    this.authorizationStatus = authorizationStatus;
    this.onPromptAnswered?.();
  }

  requestPermission() {
    return new Promise(resolve => {
      this.onPromptAnswered = () => resolve(this.getNotificationSettings());
    });
  }

  async getNotificationSettings() {
    return {
      authorizationStatus: this.authorizationStatus,
      android: { alarm: Number(this.exactAlarmsAllowed) },
    };
  }

  async createChannel(channel: AndroidChannel) {
    this.channels.set(channel.id, channel);
  }

  async isChannelBlocked() {
    return this.channelBlocked;
  }

  /** Resolves without scheduling when an exact alarm is not allowed. */
  async createTriggerNotification(notification: NativeNotification, trigger: TimestampTrigger) {
    const { alarmManager } = trigger;
    const isInexact =
      typeof alarmManager === 'object' && alarmManager.type === ALARM_TYPE.inexactWhileIdle;
    if (isInexact || this.exactAlarmsAllowed) {
      await this.cancelNotification(notification.id);
      this.reminders.push({ notification, trigger });
    }
  }

  async cancelNotification(id: string) {
    await this.cancelAllNotificationsWithIds([id]);
  }

  async cancelAllNotificationsWithIds(ids: string[]) {
    this.reminders = this.reminders.filter(({ notification }) => !ids.includes(notification.id));
    this.displayedIds = this.displayedIds.filter(id => !ids.includes(id));
  }

  async cancelAllNotifications() {
    this.reminders = [];
    this.displayedIds = [];
  }

  async getTriggerNotificationIds() {
    return this.reminders.map(({ notification }) => notification.id);
  }

  async getDisplayedNotifications() {
    return this.displayedIds.map(id => ({ id }));
  }

  async getInitialNotification() {
    return this.initialNotification;
  }
}
