import { findCurrentTimer } from '@/stains/rules/case-timer.rule';
import { applyStop } from '@/stains/rules/case-transition.rule';
import { buildIdleTimer, clearCountdown } from '@/stains/rules/timer.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { buildCaseAtStep, buildSoakTimer, buildTimer, CASE_ID } from '../support/case-builders';

const SOAK_CASE = buildCaseAtStep('vinegar');
const IDLE_SOAK_TIMER = buildIdleTimer(CASE_ID, 'vinegar', 600, 1800);

test('returns the stored timer of the current step', () => {
  const timer = buildSoakTimer();

  expect(findCurrentTimer(SOAK_CASE, timer)).toBe(timer);
});

test.each([
  ['no timer is stored', null],
  ['the stored timer belongs to another step', buildTimer()],
  ['an extended timer was reset', clearCountdown(buildSoakTimer({ durationSeconds: 1500 }))],
])('returns an idle timer with the durations of the step when %s', (_description, timer) => {
  expect(findCurrentTimer(SOAK_CASE, timer)).toEqual(IDLE_SOAK_TIMER);
});

test('copies reminderEnabled from the timer of another step', () => {
  const timer = buildTimer({ reminderEnabled: true });

  expect(findCurrentTimer(SOAK_CASE, timer)?.reminderEnabled).toBe(true);
});

test.each([
  ['is at a step without a timer', buildCaseAtStep('vinegar_rinse')],
  ['is stopped', applyStop(SOAK_CASE, 'user_stop', getTimeAfter(0))],
])('returns null for a case that %s', (_description, stainCase) => {
  expect(findCurrentTimer(stainCase, buildSoakTimer())).toBeNull();
});
