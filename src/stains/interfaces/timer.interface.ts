export interface Timer {
  caseId: string;
  stepId: string;
  /** Non-null exactly while running is true. */
  endsAt: string | null;
  /** The time that remained at the last start, pause or reset. */
  remainingSeconds: number;
  /** The whole duration of the countdown: the step's timerSeconds plus any extension. */
  durationSeconds: number;
  /** The step's maxTimerSeconds. Non-null exactly for a soak. */
  maxDurationSeconds: number | null;
  running: boolean;
  reminderEnabled: boolean;
  reminderId: string | null;
}

export type TimerStatus = 'idle' | 'running' | 'paused' | 'ready';
