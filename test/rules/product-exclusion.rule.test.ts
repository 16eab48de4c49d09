import type { Case } from '@/stains/interfaces/case.interface';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import {
  applyMissingAgents,
  applyProductSkip,
  applySkipUndo,
  findSkippableAgent,
} from '@/stains/rules/product-exclusion.rule';
import { applyStepStart } from '@/stains/rules/step-progress.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { FAKE_CONTENT } from '../fakes/fake-content';
import { buildCaseAtStep, buildStoredGuide } from '../support/case-builders';
import { listRemainingStepIds } from '../support/case-events';

const NOW = getTimeAfter(60);

function skipProduct(stainCase: Case, agent: CleaningAgent): Case {
  return applyProductSkip(FAKE_CONTENT, stainCase, agent, NOW);
}

describe('applyProductSkip', () => {
  test('at a spot test replaces the test and its application with the next alternative', () => {
    expect(listRemainingStepIds(skipProduct(buildCaseAtStep('vinegar_test'), 'vinegar'))).toEqual([
      'oxygen_bleach_test',
      'oxygen_bleach',
      'rinse',
      'check.2',
      'wash',
      'dry',
    ]);
  });

  test('ignores an outdated guide', () => {
    const stainCase = { ...buildCaseAtStep('vinegar'), guide: buildStoredGuide({ version: 99 }) };

    expect(skipProduct(stainCase, 'vinegar')).toBe(stainCase);
  });

  test('at an application is followed by a rinse of whatever was applied', () => {
    const stainCase = skipProduct(buildCaseAtStep('vinegar'), 'vinegar');

    expect(listRemainingStepIds(stainCase).slice(0, 2)).toEqual([
      'skipped_rinse',
      'oxygen_bleach_test',
    ]);
  });

  test('at a started application keeps the rinse of that application', () => {
    const stainCase = skipProduct(applyStepStart(buildCaseAtStep('vinegar'), NOW), 'vinegar');

    expect(listRemainingStepIds(stainCase).slice(0, 2)).toEqual([
      'vinegar_rinse',
      'oxygen_bleach_test',
    ]);
  });

  test('is ignored when it is repeated', () => {
    const stainCase = skipProduct(buildCaseAtStep('vinegar_test'), 'vinegar');

    expect(skipProduct(stainCase, 'vinegar')).toBe(stainCase);
  });

  test('of a detergent leaves the wash with that detergent', () => {
    expect(
      listRemainingStepIds(
        buildCaseAtStep('blot', { previousSkippedAgents: ['laundry_detergent'] })
      )
    ).toContain('wash');
  });

  test('of an earlier attempt still applies', () => {
    expect(
      listRemainingStepIds(buildCaseAtStep('blot', { previousSkippedAgents: ['vinegar'] }))
    ).not.toContain('vinegar');
  });
});

test.each(['vinegar_test', 'vinegar'])('applySkipUndo restores the guide at %s', stepId => {
  const stainCase = buildCaseAtStep(stepId);

  const restoredCase = applySkipUndo(
    FAKE_CONTENT,
    skipProduct(stainCase, 'vinegar'),
    'vinegar',
    NOW
  );

  expect(restoredCase.guide).toEqual(stainCase.guide);
});

test.each([
  ['a started spot test', applyStepStart(buildCaseAtStep('vinegar_test'), NOW)],
  ['the wash', buildCaseAtStep('wash')],
  ['a rinse', buildCaseAtStep('soap_rinse')],
])('findSkippableAgent returns null at %s', (_description, stainCase) => {
  expect(findSkippableAgent(FAKE_CONTENT, stainCase)).toBeNull();
});

describe('applyMissingAgents', () => {
  test('omits a stage that has no alternative left and keeps the pending rinse', () => {
    const stainCase = applyMissingAgents(FAKE_CONTENT, buildCaseAtStep('soap_rinse'), [
      'vinegar',
      'oxygen_bleach',
    ]);

    expect(listRemainingStepIds(stainCase)).toEqual(['soap_rinse', 'check', 'wash', 'dry']);
  });

  test('keeps a started step of another agent', () => {
    const stainCase = applyMissingAgents(
      FAKE_CONTENT,
      applyStepStart(buildCaseAtStep('dish_soap'), NOW),
      ['vinegar']
    );

    expect(listRemainingStepIds(stainCase).slice(0, 4)).toEqual([
      'dish_soap',
      'soap_rinse',
      'check',
      'oxygen_bleach_test',
    ]);
  });

  test('restores the guide when the agent is no longer missing', () => {
    const stainCase = buildCaseAtStep('blot');

    const restoredCase = applyMissingAgents(
      FAKE_CONTENT,
      applyMissingAgents(FAKE_CONTENT, stainCase, ['dish_soap']),
      []
    );

    expect(restoredCase.guide).toEqual(stainCase.guide);
  });
});
