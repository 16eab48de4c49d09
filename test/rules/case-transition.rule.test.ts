import { CASE_STATES, type CaseState } from '@/stains/interfaces/case.interface';
import {
  applyOutcome,
  applyPause,
  applyStop,
  applyStopCondition,
  isFinalState,
} from '@/stains/rules/case-transition.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { buildCase, buildCaseAtStep } from '../support/case-builders';

const NOW = getTimeAfter(60);

test('only completed and stopped are final states', () => {
  expect(CASE_STATES.filter(isFinalState)).toEqual(['completed', 'stopped']);
});

test('a transition sets updatedAt and lastActiveAt', () => {
  expect(applyPause(buildCase(), NOW)).toMatchObject({
    updatedAt: NOW.toISOString(),
    lastActiveAt: NOW.toISOString(),
  });
});

describe('applyPause', () => {
  test('pauses a case in triage', () => {
    expect(applyPause(buildCase(), NOW).state).toBe('paused');
  });

  test.each<CaseState>(['paused', 'in_progress', 'completed', 'stopped'])(
    'ignores state %s',
    state => {
      const stainCase = buildCase({ state });

      expect(applyPause(stainCase, NOW)).toBe(stainCase);
    }
  );
});

describe('applyStop', () => {
  test.each<CaseState>(['triage', 'paused', 'in_progress'])('stops a case in state %s', state => {
    expect(applyStop(buildCase({ state }), 'user_stop', NOW)).toMatchObject({
      state: 'stopped',
      stopReason: 'user_stop',
    });
  });

  test.each<CaseState>(['completed', 'stopped'])('ignores state %s', state => {
    const stainCase = buildCase({ state });

    expect(applyStop(stainCase, 'user_stop', NOW)).toBe(stainCase);
  });

  test('sets humanExposure on a final case and keeps its reason', () => {
    const stainCase = buildCase({ state: 'stopped', stopReason: 'mold' });

    expect(applyStop(stainCase, 'human_exposure', NOW)).toMatchObject({
      stopReason: 'mold',
      humanExposure: true,
    });
  });
});

describe('applyStopCondition', () => {
  test('stops with the reason of the condition', () => {
    expect(applyStopCondition(buildCaseAtStep('vinegar'), 'dye_runs', NOW).stopReason).toBe(
      'user_stop'
    );
  });

  test('ignores a condition that the current step lacks', () => {
    const stainCase = buildCaseAtStep('vinegar_rinse');

    expect(applyStopCondition(stainCase, 'dye_runs', NOW)).toBe(stainCase);
  });
});

describe('applyOutcome', () => {
  test('completes a case that has no step left', () => {
    expect(applyOutcome(buildCaseAtStep(null), 'improved', NOW)).toMatchObject({
      state: 'completed',
      outcome: 'improved',
    });
  });

  test.each([
    ['was not started', buildCase()],
    ['has a step left', buildCaseAtStep('dry')],
    ['has an outcome', applyOutcome(buildCaseAtStep(null), 'worse', NOW)],
    ['is stopped', applyStop(buildCaseAtStep(null), 'user_stop', NOW)],
  ])('ignores a case that %s', (_description, stainCase) => {
    expect(applyOutcome(stainCase, 'removed', NOW)).toBe(stainCase);
  });
});
