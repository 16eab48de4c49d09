import {
  extendCountdown,
  findExtendedDuration,
  findExtensionSeconds,
} from '@/stains/rules/soak-extension.rule';
import {
  clearCountdown,
  correctClockRollback,
  getRemainingSeconds,
  pauseCountdown,
  startCountdown,
} from '@/stains/rules/timer.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { buildSoakTimer, buildTimer } from '../support/case-builders';

const SOAK_TIMER = buildSoakTimer({ durationSeconds: 600, maxDurationSeconds: 1800 });

describe('findExtensionSeconds', () => {
  test('is 15 minutes for a soak of at most an hour', () => {
    expect(findExtensionSeconds(SOAK_TIMER, getTimeAfter(60))).toBe(900);
  });

  test('is an hour for a soak with a longer maximum', () => {
    const timer = buildSoakTimer({ maxDurationSeconds: 21_600 });

    expect(findExtensionSeconds(timer, getTimeAfter(60))).toBe(3600);
  });

  test('shrinks to what the time since the end has left of the maximum', () => {
    expect(findExtensionSeconds(SOAK_TIMER, getTimeAfter(1500))).toBe(300);
  });
});

describe('findExtendedDuration', () => {
  test('adds the extension to a countdown that has not ended', () => {
    expect(findExtendedDuration(SOAK_TIMER, getTimeAfter(60))).toBe(600 + 900);
  });

  test('includes the whole minutes since the end', () => {
    expect(findExtendedDuration(SOAK_TIMER, getTimeAfter(750))).toBe(720 + 900);
  });

  test.each([
    ['is not a soak', buildTimer(), 60],
    ['is idle', clearCountdown(SOAK_TIMER), 60],
    ['ends at its maximum', buildSoakTimer({ durationSeconds: 1800 }), 60],
    ['is overdue', SOAK_TIMER, 1800],
  ])('is null for a timer that %s', (_description, timer, elapsedSeconds) => {
    expect(findExtendedDuration(timer, getTimeAfter(elapsedSeconds))).toBeNull();
  });
});

describe('extendCountdown', () => {
  test.each([60, 750])('ends at the new duration when called after %d seconds', elapsedSeconds => {
    const timer = extendCountdown(SOAK_TIMER, 1500, getTimeAfter(elapsedSeconds));

    expect(timer).toMatchObject({
      durationSeconds: 1500,
      endsAt: getTimeAfter(1500).toISOString(),
    });
  });

  test('counts the time since the end as soaking time', () => {
    const timer = extendCountdown(SOAK_TIMER, 1500, getTimeAfter(750));

    expect(getRemainingSeconds(timer, getTimeAfter(750))).toBe(750);
  });

  test('keeps a paused timer paused', () => {
    const pausedTimer = pauseCountdown(SOAK_TIMER, getTimeAfter(60));

    expect(extendCountdown(pausedTimer, 1500, getTimeAfter(120))).toMatchObject({
      running: false,
      remainingSeconds: 1440,
    });
  });

  test('is not reverted by correctClockRollback', () => {
    const now = getTimeAfter(750.5);
    const timer = extendCountdown(SOAK_TIMER, 1800, now);

    expect(correctClockRollback(timer, now)).toBe(timer);
  });

  test.each([
    ['the current duration', SOAK_TIMER, 600, 60],
    ['a duration above the maximum', SOAK_TIMER, 1801, 60],
    ['a duration that has already passed', SOAK_TIMER, 1500, 1500],
    ['a timer that is not a soak', buildTimer(), 1500, 60],
    ['an idle timer', clearCountdown(SOAK_TIMER), 1500, 60],
  ])('ignores %s', (_description, timer, durationSeconds, elapsedSeconds) => {
    expect(extendCountdown(timer, durationSeconds, getTimeAfter(elapsedSeconds))).toBe(timer);
  });
});

test('a pause shortens the extension that remains', () => {
  const timer = startCountdown(pauseCountdown(SOAK_TIMER, getTimeAfter(60)), getTimeAfter(960));

  expect(findExtensionSeconds(timer, getTimeAfter(1500))).toBe(300);
});
