import type { CaseState } from '@/stains/interfaces/case.interface';
import { applyGuideRestart, applyGuideStart } from '@/stains/rules/guide-start.rule';
import { getResumeCheck } from '@/stains/rules/resume.rule';
import { applyStepEvent } from '@/stains/rules/step-progress.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { buildUpdatedContent, FAKE_CONTENT } from '../fakes/fake-content';
import { buildCase, buildCaseAtStep } from '../support/case-builders';
import { buildStopStain, buildVariant } from '../support/content-builders';

const NOW = getTimeAfter(7200);

describe('applyGuideStart', () => {
  test.each<CaseState>(['triage', 'paused'])('stores the guide for state %s', state => {
    expect(applyGuideStart(FAKE_CONTENT, buildCase({ state }), NOW)).toMatchObject({
      state: 'in_progress',
      guideId: 'coffee.standard',
      guide: { id: 'coffee.standard' },
      currentStepIndex: 0,
    });
  });

  test.each<CaseState>(['in_progress', 'completed', 'stopped'])('ignores state %s', state => {
    const stainCase = buildCase({ state });

    expect(applyGuideStart(FAKE_CONTENT, stainCase, NOW)).toBe(stainCase);
  });

  test.each([
    ['the entry is gone', { ...FAKE_CONTENT, stains: [] }],
    ['no variant matches', buildUpdatedContent({ variants: [] })],
  ])('stops with no_safe_guide when %s', (_description, content) => {
    expect(applyGuideStart(content, buildCase(), NOW).stopReason).toBe('no_safe_guide');
  });

  test('stops with the reason of an entry that became a stop entry', () => {
    const stains = [buildStopStain({ id: 'coffee', stopReason: 'unknown_chemical' })];

    const stainCase = applyGuideStart({ ...FAKE_CONTENT, stains }, buildCase(), NOW);

    expect(stainCase.stopReason).toBe('unknown_chemical');
  });
});

describe('applyGuideRestart', () => {
  const updatedContent = buildUpdatedContent();
  const caseOnAlternative = applyStepEvent(
    FAKE_CONTENT,
    buildCaseAtStep('water_test'),
    { guideId: 'coffee.standard', stepId: 'water_test', answer: 'failed' },
    NOW
  );

  test('stores the updated guide at index 0', () => {
    expect(applyGuideRestart(updatedContent, buildCaseAtStep('vinegar'), NOW)).toMatchObject({
      guide: { version: 3 },
      currentStepIndex: 0,
      completedStepIds: [],
    });
  });

  test('ignores a guide that is up to date', () => {
    const stainCase = buildCaseAtStep('vinegar');

    expect(applyGuideRestart(FAKE_CONTENT, stainCase, NOW)).toBe(stainCase);
  });

  test('keeps the used agents and adds that of the unfinished step', () => {
    const stainCase = applyGuideRestart(updatedContent, buildCaseAtStep('vinegar'), NOW);

    expect(stainCase.usedAgents).toEqual(['dish_soap', 'vinegar']);
  });

  test('keeps a warning that the updated guide lacks', () => {
    const stainCase = buildCaseAtStep('vinegar', { warnings: ['dryer_ignition'] });

    expect(applyGuideRestart(updatedContent, stainCase, NOW).warnings).toEqual(['dryer_ignition']);
  });

  test('adds the warnings of the updated guide without duplicates', () => {
    const content = buildUpdatedContent({ flammableResidue: true });

    const stainCase = applyGuideRestart(
      content,
      buildCaseAtStep('vinegar', { heatExposed: true }),
      NOW
    );

    expect(stainCase.warnings).toEqual(['no_heat_drying', 'dryer_ignition']);
  });

  test('stays on the safe alternative after a failed spot test', () => {
    const stainCase = applyGuideRestart(updatedContent, caseOnAlternative, NOW);

    expect(stainCase.guide).toMatchObject({ id: 'coffee.water_only', version: 3 });
  });

  test('stops with spot_test_failed when the safe alternative is gone', () => {
    const content = buildUpdatedContent({ variants: [buildVariant({ alternativeId: null })] });

    expect(applyGuideRestart(content, caseOnAlternative, NOW).stopReason).toBe('spot_test_failed');
  });

  test('does not suppress the stale answers check', () => {
    const stainCase = applyGuideRestart(updatedContent, buildCaseAtStep('vinegar'), NOW);

    expect(getResumeCheck(updatedContent, stainCase, null, NOW)).toBe('stale_answers');
  });
});
