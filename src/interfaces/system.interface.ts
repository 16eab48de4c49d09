export interface Clock {
  getNow(): Date;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  /** Opens Android's "Alarms & reminders" permission page. */
  openAlarmSettings(): Promise<void>;
}

export interface ScreenWakeLock {
  acquire(): void;
  release(): void;
}

export interface Vibrator {
  vibrate(): void;
}

export interface ShareSheet {
  /** Opens the system share sheet. Resolves also when the user dismisses it. */
  shareText(text: string): Promise<void>;
}
