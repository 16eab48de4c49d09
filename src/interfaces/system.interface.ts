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
