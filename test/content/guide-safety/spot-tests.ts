import type { Step } from '@/stains/interfaces/guide.interface';
import { getRating, getStepAgentRating, SOLVENTS } from '../support/agent-table';
import { listOrderViolations, listStepViolations } from '../support/scenario';
import { createStepMatcher, usesAgent, wetsStain } from '../support/step-properties';
import { scenarios, triageScenarios } from './enumeration';

const isUrgent = createStepMatcher(record => record.urgent === true);

/** A test of any water-based solution also tests water. */
function isWaterTest(step: Step): boolean {
  return step.requiresSpotTest && step.cleaningAgent !== 'ice' && !usesAgent(step, SOLVENTS);
}

describe('spot tests', () => {
  test('an agent that is rated T is tested before its first use', () => {
    const violations = listOrderViolations(
      scenarios,
      (step, earlierSteps, { answers }) =>
        !step.requiresSpotTest &&
        !earlierSteps.some(
          test => test.requiresSpotTest && test.cleaningAgent === step.cleaningAgent
        ) &&
        getStepAgentRating(step, answers) === 'T'
    );

    expect(violations).toEqual([]);
  });

  test('water that is rated T is tested before it wets the stain, unless the step is urgent', () => {
    const violations = listOrderViolations(
      scenarios.filter(({ answers }) => getRating('water', answers) === 'T'),
      (step, earlierSteps) => !earlierSteps.some(isWaterTest) && wetsStain(step) && !isUrgent(step)
    );

    expect(violations).toEqual([]);
  });

  test('what is tested is used afterwards', () => {
    const violations = listStepViolations(triageScenarios, (test, { steps }, index) => {
      const usesTestedAgent = (step: Step) =>
        test.cleaningAgent === null ? wetsStain(step) : step.cleaningAgent === test.cleaningAgent;
      return test.requiresSpotTest && !steps.slice(index + 1).some(usesTestedAgent);
    });

    expect(violations).toEqual([]);
  });

  test('no test is repeated', () => {
    const violations = listOrderViolations(
      scenarios,
      (test, earlierSteps) =>
        test.requiresSpotTest && earlierSteps.some(step => step.text === test.text)
    );

    expect(violations).toEqual([]);
  });

  test('water is not tested after a water-based solution has passed', () => {
    const violations = listOrderViolations(
      triageScenarios,
      (test, earlierSteps) =>
        test.requiresSpotTest && test.cleaningAgent === null && earlierSteps.some(isWaterTest)
    );

    expect(violations).toEqual([]);
  });

  test('nothing that is rated Y is tested on white clothes', () => {
    const violations = listStepViolations(
      triageScenarios.filter(
        ({ answers }) => answers.item === 'washable' && answers.color === 'white'
      ),
      (step, { answers }) =>
        step.requiresSpotTest && getRating(step.cleaningAgent ?? 'water', answers) === 'Y'
    );

    expect(violations).toEqual([]);
  });
});
