export interface Timer {
  caseId: string;
  stepId: string;
  /** Non-null exactly while running is true. */
  endsAt: string | null;
  /** The time that remained at the last start, pause or reset. */
  remainingSeconds: number;
  running: boolean;
  reminderEnabled: boolean;
  reminderId: string | null;
}

export type TimerStatus = 'idle' | 'running' | 'paused' | 'ready';
