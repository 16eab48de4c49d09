import {
  buildLogEntry,
  listCaseWarnings,
  listCompletedSteps,
  listFailedAgents,
  listUsedAgents,
} from '@/stains/rules/case-log.rule';
import { applyStop, applyStopCondition } from '@/stains/rules/case-transition.rule';
import { applyStepStart } from '@/stains/rules/step-progress.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { buildCase, buildCaseAtStep, buildStep } from '../support/case-builders';
import { answerCurrentStep, reopenLastStep } from '../support/case-events';

const NOW = getTimeAfter(60);
const FAILED_CASE = answerCurrentStep(buildCaseAtStep('vinegar_test'), 'failed');

describe('listCompletedSteps', () => {
  test('keeps the steps before a failed spot test', () => {
    expect(listCompletedSteps(FAILED_CASE).map(step => step.id)).toEqual([
      'blot',
      'dish_soap',
      'soap_rinse',
      'check',
    ]);
  });

  test('omits a reopened step', () => {
    const stainCase = reopenLastStep(buildCaseAtStep('soap_rinse'));

    expect(listCompletedSteps(stainCase).map(step => step.id)).toEqual(['blot']);
  });
});

test('listFailedAgents names the agent of a failed spot test', () => {
  expect(listFailedAgents(FAILED_CASE)).toEqual(['vinegar']);
});

describe('listUsedAgents', () => {
  test('lists the agents of completed applications and washes', () => {
    expect(listUsedAgents(buildCaseAtStep(null))).toEqual([
      'dish_soap',
      'vinegar',
      'laundry_detergent',
    ]);
  });

  test('omits an agent that was only tested', () => {
    expect(listUsedAgents(buildCaseAtStep('vinegar'))).toEqual(['dish_soap']);
  });

  test('lists an agent whose timer ran before the user went back and failed its test', () => {
    const stainCase = reopenLastStep(applyStepStart(buildCaseAtStep('vinegar'), NOW));

    expect(listUsedAgents(answerCurrentStep(stainCase, 'failed'))).toEqual([
      'dish_soap',
      'vinegar',
    ]);
  });

  test('omits the agent of a step that was completed, reopened and then stopped', () => {
    const stainCase = reopenLastStep(buildCaseAtStep('soap_rinse'));

    expect(listUsedAgents(applyStop(stainCase, 'user_stop', NOW))).toEqual([]);
  });

  test('omits the agent of a reopened step whose stop condition was pressed', () => {
    const stainCase = reopenLastStep(buildCaseAtStep('vinegar_rinse'));

    expect(listUsedAgents(applyStopCondition(stainCase, 'dye_runs', NOW))).toEqual(['dish_soap']);
  });

  test('lists the agent of a step whose stop condition was pressed', () => {
    expect(
      listUsedAgents(applyStopCondition(buildCaseAtStep('vinegar'), 'dye_runs', NOW))
    ).toContain('vinegar');
  });
});

test('listCaseWarnings adds dryer_ignition once a solvent was used', () => {
  const log = [
    buildLogEntry('step_completed', buildStep('apply', { cleaningAgent: 'alcohol' }), NOW),
  ];

  expect(listCaseWarnings(buildCase({ log }))).toEqual(['dryer_ignition']);
});

test('listCaseWarnings adds dryer_ignition once a solvent has failed its test', () => {
  const log = [
    buildLogEntry('test_failed', buildStep('spot_test', { cleaningAgent: 'acetone' }), NOW),
  ];

  expect(listCaseWarnings(buildCase({ log }))).toEqual(['dryer_ignition']);
});
