import { applyStop, markActive } from '@/stains/rules/case-transition.rule';
import { getResumeCheck, preserveStaleAnswers } from '@/stains/rules/resume.rule';
import { clearCountdown } from '@/stains/rules/timer.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { buildUpdatedContent, FAKE_CONTENT } from '../fakes/fake-content';
import {
  buildCase,
  buildCaseAtStep,
  buildPausedTimer,
  buildSoakTimer,
  buildTimer,
} from '../support/case-builders';
import { answerCurrentStep } from '../support/case-events';

const HOUR_SECONDS = 3600;
const NEXT_DAY = getTimeAfter(24 * HOUR_SECONDS);
const STARTED_CASE = buildCaseAtStep('dish_soap');
const STOPPED_CASE = applyStop(STARTED_CASE, 'user_stop', getTimeAfter(0));

describe('guide_updated', () => {
  test.each([
    ['version differs', buildUpdatedContent()],
    ['entry is gone', { ...FAKE_CONTENT, stains: [] }],
  ])('is returned when the %s', (_description, content) => {
    expect(getResumeCheck(content, STARTED_CASE, null, getTimeAfter(0))).toBe('guide_updated');
  });

  test('takes precedence over stale_answers', () => {
    expect(getResumeCheck(buildUpdatedContent(), STARTED_CASE, null, NEXT_DAY)).toBe(
      'guide_updated'
    );
  });

  test.each([
    ['has no stored guide', buildCase({ state: 'paused' })],
    ['has no step left', buildCaseAtStep(null)],
    ['is final', STOPPED_CASE],
  ])('is not returned for a case that %s', (_description, stainCase) => {
    expect(getResumeCheck(buildUpdatedContent(), stainCase, null, getTimeAfter(0))).toBeNull();
  });
});

describe('stale_answers', () => {
  test.each([buildCase(), buildCase({ state: 'paused' }), STARTED_CASE])(
    'is returned after an idle hour in state $state',
    stainCase => {
      const now = getTimeAfter(HOUR_SECONDS);

      expect(getResumeCheck(FAKE_CONTENT, stainCase, null, now)).toBe('stale_answers');
    }
  );

  test('is returned for a stain that was already old', () => {
    const stainCase = buildCaseAtStep('dish_soap', { fresh: false });

    expect(getResumeCheck(FAKE_CONTENT, stainCase, null, NEXT_DAY)).toBe('stale_answers');
  });

  test('is not returned before an idle hour', () => {
    const now = getTimeAfter(HOUR_SECONDS - 1);

    expect(getResumeCheck(FAKE_CONTENT, STARTED_CASE, null, now)).toBeNull();
  });

  test('is not delayed by the timer of a step that was left', () => {
    const timer = buildTimer({ endsAt: NEXT_DAY.toISOString() });

    expect(getResumeCheck(FAKE_CONTENT, buildCaseAtStep('check'), timer, NEXT_DAY)).toBe(
      'stale_answers'
    );
  });

  test('is returned at an application whose timer was reset', () => {
    const timer = clearCountdown(buildTimer());

    expect(getResumeCheck(FAKE_CONTENT, STARTED_CASE, timer, NEXT_DAY)).toBe('stale_answers');
  });

  test.each([
    ['has only a rinse left before the wash', buildCaseAtStep('vinegar_rinse')],
    ['has only closing steps left', buildCaseAtStep('wash')],
    ['has no step left', buildCaseAtStep(null)],
    ['is final', STOPPED_CASE],
  ])('is not returned for a case that %s', (_description, stainCase) => {
    expect(getResumeCheck(FAKE_CONTENT, stainCase, null, NEXT_DAY)).toBeNull();
  });
});

describe.each([
  ['stale_answers', FAKE_CONTENT],
  ['guide_updated', buildUpdatedContent()],
])('%s is deferred', (_check, content) => {
  test.each([
    ['an overdue soak', buildCaseAtStep('vinegar'), buildSoakTimer()],
    ['an application whose timer has ended', STARTED_CASE, buildTimer()],
    ['an application whose timer is paused', STARTED_CASE, buildPausedTimer(120)],
    ['the rinse of a product', buildCaseAtStep('soap_rinse'), null],
    [
      'the rinse of a failed test',
      answerCurrentStep(buildCaseAtStep('vinegar_test'), 'failed'),
      null,
    ],
  ])('at %s', (_description, stainCase, timer) => {
    expect(getResumeCheck(content, stainCase, timer, NEXT_DAY)).toBeNull();
  });
});

describe('preserveStaleAnswers', () => {
  test('keeps lastActiveAt an hour after the end of the timer', () => {
    const now = getTimeAfter(300 + HOUR_SECONDS);

    const stainCase = preserveStaleAnswers(
      markActive(STARTED_CASE, now),
      STARTED_CASE,
      buildTimer(),
      now
    );

    expect(stainCase.lastActiveAt).toBe(STARTED_CASE.lastActiveAt);
  });

  test('changes nothing within an hour after the end of the timer', () => {
    const now = getTimeAfter(300 + HOUR_SECONDS - 1);
    const activeCase = markActive(STARTED_CASE, now);

    expect(preserveStaleAnswers(activeCase, STARTED_CASE, buildTimer(), now)).toBe(activeCase);
  });

  test('changes nothing when no product is on the fabric', () => {
    const activeCase = markActive(STARTED_CASE, NEXT_DAY);

    expect(preserveStaleAnswers(activeCase, STARTED_CASE, null, NEXT_DAY)).toBe(activeCase);
  });
});
