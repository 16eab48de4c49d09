/** A case stores one timer, which outlives its step. Read it through findCurrentTimer. */
export interface Timer {
  caseId: string;
  stepId: string;
  /** Non-null exactly while running is true. */
  endsAt: string | null;
  /** The time that remained at the last start, pause, extension or reset. */
  remainingSeconds: number;
  /** The whole duration of the countdown: the step's timerSeconds plus any extension. */
  durationSeconds: number;
  /** The step's maxTimerSeconds. Non-null exactly for a soak. */
  maxDurationSeconds: number | null;
  /** The first start of a soak, from which its maximum counts. Null for any other timer. */
  soakStartedAt: string | null;
  running: boolean;
  /** The user's choice for all timers of the case. A revoked permission does not change it. */
  reminderEnabled: boolean;
  reminderId: string | null;
}

export type TimerStatus = 'idle' | 'running' | 'paused' | 'ready';
