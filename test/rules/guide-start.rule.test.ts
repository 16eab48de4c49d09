import type { CaseState } from '@/stains/interfaces/case.interface';
import { buildLogEntry, listCompletedSteps, listUsedAgents } from '@/stains/rules/case-log.rule';
import { applyGuideRestart, applyGuideStart } from '@/stains/rules/guide-start.rule';
import { getResumeCheck } from '@/stains/rules/resume.rule';
import { applyStepEvent } from '@/stains/rules/step-progress.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { buildUpdatedContent, FAKE_CONTENT } from '../fakes/fake-content';
import { buildCase, buildCaseAtStep } from '../support/case-builders';
import { buildStain, buildStopStain } from '../support/content-builders';

const NOW = getTimeAfter(7200);

describe('applyGuideStart', () => {
  test.each<CaseState>(['triage', 'paused'])('stores the guide for state %s', state => {
    expect(applyGuideStart(FAKE_CONTENT, buildCase({ state }), [], NOW)).toMatchObject({
      state: 'in_progress',
      guideId: 'coffee.standard',
      guide: { id: 'coffee.standard' },
      currentStepIndex: 0,
    });
  });

  test.each<CaseState>(['in_progress', 'completed', 'stopped'])('ignores state %s', state => {
    const stainCase = buildCase({ state });

    expect(applyGuideStart(FAKE_CONTENT, stainCase, [], NOW)).toBe(stainCase);
  });

  test.each([
    ['the entry is gone', { ...FAKE_CONTENT, stains: [] }],
    ['no variant matches', buildUpdatedContent({ variants: [] })],
  ])('stops with no_safe_guide when %s', (_description, content) => {
    expect(applyGuideStart(content, buildCase(), [], NOW).stopReason).toBe('no_safe_guide');
  });

  test('stops with the reason of an entry that became a stop entry', () => {
    const stains = [buildStopStain({ id: 'coffee', stopReason: 'unknown_chemical' })];

    const stainCase = applyGuideStart({ ...FAKE_CONTENT, stains }, buildCase(), [], NOW);

    expect(stainCase.stopReason).toBe('unknown_chemical');
  });
});

describe('applyGuideRestart', () => {
  const updatedContent = buildUpdatedContent();
  const caseOnAlternative = applyStepEvent(
    FAKE_CONTENT,
    buildCaseAtStep('vinegar_test'),
    { stepId: 'vinegar_test', answer: 'failed' },
    NOW
  );

  test('stores the updated guide at index 0', () => {
    expect(applyGuideRestart(updatedContent, buildCaseAtStep('vinegar'), NOW)).toMatchObject({
      guide: { version: 3 },
      currentStepIndex: 0,
    });
  });

  test('ignores a guide that is up to date', () => {
    const stainCase = buildCaseAtStep('vinegar');

    expect(applyGuideRestart(FAKE_CONTENT, stainCase, NOW)).toBe(stainCase);
  });

  test('keeps the used agents', () => {
    const stainCase = applyGuideRestart(updatedContent, buildCaseAtStep('vinegar'), NOW);

    expect(listUsedAgents(stainCase)).toEqual(['dish_soap']);
  });

  test('counts no step of the updated guide as completed', () => {
    const stainCase = applyGuideRestart(updatedContent, buildCaseAtStep('vinegar'), NOW);

    expect(listCompletedSteps(stainCase)).toEqual([]);
  });

  test('keeps the completed steps when the updated content stops the case', () => {
    const stainCase = buildCaseAtStep('vinegar');

    const stoppedCase = applyGuideRestart({ ...updatedContent, stains: [] }, stainCase, NOW);

    expect(listCompletedSteps(stoppedCase)).toEqual(listCompletedSteps(stainCase));
  });

  test('keeps a warning that the updated guide lacks', () => {
    const stainCase = buildCaseAtStep('vinegar', { warnings: ['dryer_ignition'] });

    expect(applyGuideRestart(updatedContent, stainCase, NOW).warnings).toEqual(['dryer_ignition']);
  });

  test('adds the warnings of the updated guide without duplicates', () => {
    const content = { ...updatedContent, stains: [buildStain({ flammableResidue: true })] };

    const stainCase = applyGuideRestart(
      content,
      buildCaseAtStep('vinegar', { heatExposed: true }),
      NOW
    );

    expect(stainCase.warnings).toEqual(['no_heat_drying', 'dryer_ignition']);
  });

  test('stays on the safe alternative after a failed spot test', () => {
    const stainCase = applyGuideRestart(updatedContent, caseOnAlternative, NOW);

    expect(stainCase.guide).toMatchObject({ id: 'coffee.standard.alternative', version: 3 });
  });

  test('uses no agent after a failed spot test whose agent is not on record', () => {
    const log = caseOnAlternative.log.map(entry => ({ ...entry, agent: null }));

    const { guide } = applyGuideRestart(updatedContent, { ...caseOnAlternative, log }, NOW);

    expect(guide?.steps.map(step => step.id)).toEqual(['blot', 'water_soak', 'dry']);
  });

  test('does not suppress the stale answers check', () => {
    const stainCase = applyGuideRestart(updatedContent, buildCaseAtStep('vinegar'), NOW);

    expect(getResumeCheck(updatedContent, stainCase, null, NOW)).toBe('stale_answers');
  });
});

test('applyGuideStart ignores a case that was saved without Triage', () => {
  const stainCase = buildCase({ log: [buildLogEntry('triage_deferred', null, getTimeAfter(0))] });

  expect(applyGuideStart(FAKE_CONTENT, stainCase, [], getTimeAfter(0))).toBe(stainCase);
});
