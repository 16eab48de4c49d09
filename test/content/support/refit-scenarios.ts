import type { Case, StepAnswer } from '@/stains/interfaces/case.interface';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import { applyGuideStart } from '@/stains/rules/guide-start.rule';
import {
  applyMissingAgents,
  applyProductSkip,
  findSkippableAgent,
} from '@/stains/rules/product-exclusion.rule';
import { applyStepBack, applyStepEvent, applyStepStart } from '@/stains/rules/step-progress.rule';
import { getTimeAfter } from '../../fakes/fake-clock';
import { buildCase, getAdvancingAnswer } from '../../support/case-builders';
import { content } from './bundled-content';
import type { Refit, Scenario } from './scenario';

const NOW = getTimeAfter(0);
const NEW_CASE = buildCase();

/** A way to leave a step other than its advancing answer. */
interface Branch extends Omit<Refit, 'index'> {
  resultCase: Case;
  /** True when the user may have carried out the step, at least in part. */
  isStepPerformed: boolean;
}

function answerStep(stainCase: Case, step: Step, answer: StepAnswer): Case {
  return applyStepEvent(content, stainCase, { stepId: step.id, answer }, NOW);
}

function changeAnswer(stainCase: Case, previousStep: Step, answer: StepAnswer): Case {
  return answerStep(applyStepBack(content, stainCase, previousStep.id, NOW), previousStep, answer);
}

function listAgentBranches(stainCase: Case, step: Step, agent: CleaningAgent): Branch[] {
  const branches: Branch[] = [
    {
      description: 'missing',
      resultCase: applyMissingAgents(content, stainCase, [...stainCase.missingAgents, agent]),
      isStepPerformed: false,
      missingAgent: agent,
    },
  ];
  if (findSkippableAgent(content, stainCase) === agent) {
    branches.push({
      description: 'skip',
      resultCase: applyProductSkip(content, stainCase, agent, NOW),
      isStepPerformed: step.kind === 'apply',
      skippedAgent: agent,
    });
  }
  if (step.requiresSpotTest) {
    branches.push({
      description: 'fail',
      resultCase: answerStep(stainCase, step, 'failed'),
      isStepPerformed: true,
      failedAgent: agent,
    });
  }
  return branches;
}

/** The user starts an application, and then skips it or goes back and changes an answer. */
function listInterruptionBranches(
  stainCase: Case,
  earlierSteps: Step[],
  agent: CleaningAgent
): Branch[] {
  const startedCase = applyStepStart(stainCase, NOW);
  const branches: Branch[] = [
    {
      description: 'start, skip',
      resultCase: applyProductSkip(content, startedCase, agent, NOW),
      isStepPerformed: true,
      skippedAgent: agent,
    },
  ];
  const previousStep = earlierSteps.at(-1);
  if (previousStep?.requiresSpotTest && previousStep.cleaningAgent === agent) {
    branches.push({
      description: 'start, back, fail',
      resultCase: changeAnswer(startedCase, previousStep, 'failed'),
      isStepPerformed: true,
      failedAgent: agent,
    });
  }
  if (previousStep?.kind === 'check') {
    branches.push({
      description: 'start, back, yes',
      resultCase: changeAnswer(startedCase, previousStep, 'yes'),
      isStepPerformed: true,
      confirmedCheck: previousStep,
    });
  }
  return branches;
}

function listBranches(stainCase: Case, step: Step, earlierSteps: Step[]): Branch[] {
  if (step.kind === 'check') {
    const resultCase = answerStep(stainCase, step, 'yes');
    return [{ description: 'yes', resultCase, isStepPerformed: true, confirmedCheck: step }];
  }
  const agent = step.cleaningAgent;
  if (agent === null) {
    return [];
  }
  return [
    ...listAgentBranches(stainCase, step, agent),
    ...(step.kind === 'apply' ? listInterruptionBranches(stainCase, earlierSteps, agent) : []),
  ];
}

/** Follows the guide of scenario through the case rules, and branches off at every step. */
export function listRefitScenarios(scenario: Scenario): Scenario[] {
  const { stain, answers, guideKey, variantId, warnings, steps } = scenario;
  const scenarios: Scenario[] = [];
  let stainCase = applyGuideStart(
    content,
    { ...NEW_CASE, ...answers, stainId: stain.id },
    answers.excludedAgents,
    NOW
  );
  steps.forEach((step, index) => {
    for (const branch of listBranches(stainCase, step, steps.slice(0, index))) {
      const { resultCase, isStepPerformed, description, ...events } = branch;
      const performedSteps = steps.slice(0, isStepPerformed ? index + 1 : index);
      scenarios.push({
        stain,
        answers,
        guideKey,
        variantId,
        warnings,
        steps: performedSteps.concat(
          resultCase.guide?.steps.slice(resultCase.currentStepIndex) ?? []
        ),
        refit: {
          description: `${description} at ${step.id}`,
          index: performedSteps.length,
          ...events,
        },
      });
    }
    stainCase = answerStep(stainCase, step, getAdvancingAnswer(step));
  });
  return scenarios;
}
