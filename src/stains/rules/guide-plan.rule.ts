import type { Step } from '@/stains/interfaces/guide.interface';
import { getTotalMinutes, isMainStep, listRequiredSteps } from './guide-steps.rule';

export interface MinuteRange {
  minimum: number;
  maximum: number;
}

/** One row of the plan: the opening, one stage or the closing. */
export interface PlanStage {
  /** The steps that name the row: neither spot tests, follow-ups nor checks. Never empty. */
  mainSteps: Step[];
  hasSpotTest: boolean;
  /** True when an earlier check can skip the stage. */
  isOptional: boolean;
  /** Null for washing and drying, whose duration is not known. */
  duration: MinuteRange | null;
}

function isSameStage(first: Step, second: Step): boolean {
  return (
    first.section === second.section &&
    (first.section !== 'stage' || first.stageId === second.stageId)
  );
}

function groupByStage(steps: Step[]): Step[][] {
  const groups: Step[][] = [];
  for (const step of steps) {
    const lastGroup = groups.at(-1);
    if (lastGroup !== undefined && isSameStage(lastGroup[0], step)) {
      lastGroup.push(step);
    } else {
      groups.push([step]);
    }
  }
  return groups;
}

/** Rounds to whole hours from 2 hours up, and to 5 minutes from 20 minutes up. */
function roundMinutes(minutes: number): number {
  if (minutes >= 120) {
    return Math.round(minutes / 60) * 60;
  }
  return minutes >= 20 ? Math.round(minutes / 5) * 5 : Math.round(minutes);
}

function getExtraSoakMinutes({ timerSeconds, maxTimerSeconds }: Step): number {
  return timerSeconds === null || maxTimerSeconds === null
    ? 0
    : (maxTimerSeconds - timerSeconds) / 60;
}

function findDuration(steps: Step[]): MinuteRange | null {
  if (steps.some(step => step.section === 'closing' || step.kind === 'wash')) {
    return null;
  }
  // An airing after the check of a stage prepares the next wash, and would overstate a soak.
  const endsWithAiring = steps.at(-1)?.technique === 'ventilate';
  const minimum = getTotalMinutes(endsWithAiring ? steps.slice(0, -1) : steps);
  const maximum = steps.reduce((total, step) => total + getExtraSoakMinutes(step), minimum);
  return { minimum: roundMinutes(minimum), maximum: roundMinutes(maximum) };
}

export function buildPlan(steps: Step[]): PlanStage[] {
  const requiredSteps = listRequiredSteps(steps);
  return groupByStage(steps)
    .map(stageSteps => ({
      mainSteps: stageSteps.filter(step => isMainStep(step) && step.kind !== 'check'),
      hasSpotTest: stageSteps.some(step => step.requiresSpotTest),
      isOptional: !requiredSteps.includes(stageSteps[0]),
      duration: findDuration(stageSteps),
    }))
    .filter(stage => stage.mainSteps.length > 0);
}
