import { applyStop } from '@/stains/rules/case-transition.rule';
import { getResumeCheck } from '@/stains/rules/resume.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { buildUpdatedContent, FAKE_CONTENT } from '../fakes/fake-content';
import { buildCase, buildCaseAtStep, buildPausedTimer, buildTimer } from '../support/case-builders';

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

  test('is not returned within an hour after the end of a running timer', () => {
    const now = getTimeAfter(300 + HOUR_SECONDS - 1);

    expect(getResumeCheck(FAKE_CONTENT, STARTED_CASE, buildTimer(), now)).toBeNull();
  });

  test('is returned an hour after the end of a running timer', () => {
    const now = getTimeAfter(300 + HOUR_SECONDS);

    expect(getResumeCheck(FAKE_CONTENT, STARTED_CASE, buildTimer(), now)).toBe('stale_answers');
  });

  test('is not delayed by a paused timer', () => {
    const timer = buildPausedTimer(120);
    const now = getTimeAfter(HOUR_SECONDS);

    expect(getResumeCheck(FAKE_CONTENT, STARTED_CASE, timer, now)).toBe('stale_answers');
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
