import type { Step } from '@/stains/interfaces/guide.interface';

// Validation restricts record ids to snake_case, so none contains the separator.
const ID_SEPARATOR = '.';

export function getRecordId(stepId: string): string {
  const separatorIndex = stepId.indexOf(ID_SEPARATOR);
  return separatorIndex === -1 ? stepId : stepId.slice(0, separatorIndex);
}

/** The first use of a record keeps its id; later uses are `<id>.2`, `<id>.3` and so on. */
export function getNextStepId(recordId: string, earlierSteps: Step[]): string {
  const usedIds = earlierSteps.map(step => step.id);
  let stepId = recordId;
  for (let useCount = 2; usedIds.includes(stepId); useCount += 1) {
    stepId = `${recordId}${ID_SEPARATOR}${useCount}`;
  }
  return stepId;
}
