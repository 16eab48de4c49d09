export interface ReminderText {
  title: string;
  body: string;
  /** Shown in Android's notification settings. */
  channelName: string;
}

export interface NotificationScheduler {
  /** Shows the system prompt if the system still allows one. Resolves to true when granted. */
  requestPermission(): Promise<boolean>;
  /**
   * Replaces the reminder of caseId. Resolves to its id, which equals getReminderId(caseId).
   * stepId is null for the away-from-home reminder.
   */
  schedule(
    caseId: string,
    stepId: string | null,
    fireAt: Date,
    text: ReminderText
  ): Promise<string>;
  /** Removes a pending or displayed reminder. An unknown id is not an error. */
  cancel(id: string): Promise<void>;
}

export interface ReminderCanceller {
  /** Removes every pending and displayed reminder. */
  cancelAll(): Promise<void>;
  /** Removes every pending and displayed reminder whose id is not in keptIds. */
  cancelAllExcept(keptIds: string[]): Promise<void>;
}

export interface NotificationStatus {
  /** Android reports 'denied' before the first request too. */
  permission: 'not_requested' | 'granted' | 'denied';
  /** False when Android withholds exact alarms, so that a reminder may arrive late. */
  exactAlarmsAllowed: boolean;
}

export interface NotificationStatusSource {
  /** Reads the status without showing a prompt. */
  getStatus(): Promise<NotificationStatus>;
}

export interface NotificationTapSource {
  /**
   * Calls listener once for each tapped reminder, including a tap that happened before the
   * subscription. Returns the unsubscribe function.
   */
  subscribe(listener: (caseId: string) => void): () => void;
}
