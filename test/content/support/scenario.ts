import type { CleaningAgent, WarningCode } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import type { TreatableStainEntry } from '@/stains/interfaces/stain.interface';
import { formatAnswers, type Answers } from './answer-values';
import { deduplicateByKey } from './collections';
import { summarizeViolations } from './violations';

/** The events that made the case rules refit a guide. */
export interface Refit {
  description: string;
  /** Index in Scenario.steps of the first step after the events. */
  index: number;
  missingAgent?: CleaningAgent;
  skippedAgent?: CleaningAgent;
  failedAgent?: CleaningAgent;
  confirmedCheck?: Step;
}

/** One path through a guide. */
export interface Scenario {
  stain: TreatableStainEntry;
  /** Shared by the scenarios of all entries, so its stainId is not that of stain. */
  answers: Answers;
  /** Equal for scenarios whose entry, item, initial steps and warnings are equal. */
  guideKey: string;
  variantId: string;
  warnings: WarningCode[];
  /** Every step that the user carries out, at least in part, in order. */
  steps: Step[];
  refit?: Refit;
}

function formatScenario({ stain, answers, refit }: Scenario): string {
  const argument = formatAnswers({ ...answers, stainId: stain.id });
  return refit === undefined ? argument : `${argument} after ${refit.description}`;
}

/** Returns one example for each treatment with a scenario for which isViolation is true. */
export function listScenarioViolations(
  scenarios: Scenario[],
  isViolation: (scenario: Scenario) => boolean
): string[] {
  const examples = deduplicateByKey(
    scenarios.filter(isViolation),
    ({ stain }) => stain.treatmentId
  );
  return summarizeViolations(examples.map(formatScenario));
}

/** Returns one example for each step id for which isViolation is true. */
export function listStepViolations(
  scenarios: Scenario[],
  isViolation: (step: Step, scenario: Scenario, index: number) => boolean
): string[] {
  const examplesByStepId = new Map<string, string>();
  for (const scenario of scenarios) {
    scenario.steps.forEach((step, index) => {
      if (isViolation(step, scenario, index) && !examplesByStepId.has(step.id)) {
        examplesByStepId.set(step.id, `${step.id} in ${formatScenario(scenario)}`);
      }
    });
  }
  return summarizeViolations([...examplesByStepId.values()]);
}

/** Like listStepViolations, for a rule on what must precede a step. */
export function listOrderViolations(
  scenarios: Scenario[],
  isViolation: (step: Step, earlierSteps: Step[], scenario: Scenario) => boolean
): string[] {
  return listStepViolations(scenarios, (step, scenario, index) =>
    isViolation(step, scenario.steps.slice(0, index), scenario)
  );
}
