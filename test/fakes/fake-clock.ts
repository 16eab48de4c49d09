import type { Clock } from '@/interfaces/system.interface';

export const START_TIME = '2027-01-08T10:00:00.000Z';

export interface FakeClock extends Clock {
  /** A negative value moves the clock back. */
  advanceSeconds(seconds: number): void;
}

/** Returns the time offsetSeconds after START_TIME. */
export function getTimeAfter(offsetSeconds: number): Date {
  return new Date(Date.parse(START_TIME) + offsetSeconds * 1000);
}

/** Starts at START_TIME and moves only through advanceSeconds. */
export function createFakeClock(): FakeClock {
  let offsetSeconds = 0;
  return {
    getNow: () => getTimeAfter(offsetSeconds),
    advanceSeconds(seconds) {
      offsetSeconds += seconds;
    },
  };
}
