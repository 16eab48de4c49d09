import { createHash } from 'node:crypto';
import type { Content } from '@/stains/interfaces/content.interface';
import { listSharedReferences, listTreatmentReferences, type References } from './references';

/** Keyed by treatment id, and by SHARED_STEPS_KEY. */
export type Fingerprints = Record<string, { version: number; hash: string }>;

const SHARED_STEPS_KEY = 'shared-steps';
const HASH_LENGTH = 16;

/** Hashes structure with every list and step that it refers to, and their warnings and stop conditions. */
function computeHash(content: Content, structure: unknown, references: References): string {
  const lists = references.listIds.map(id => content.stepLists[id]);
  const steps = references.stepIds
    .map(id => content.steps[id])
    .map(step => [
      step,
      step.warningIds.map(id => content.warnings[id]),
      step.stopConditionIds.map(id => content.stopConditions[id]),
    ]);
  const json = JSON.stringify([structure, lists, steps]);
  return createHash('sha256').update(json).digest('hex').slice(0, HASH_LENGTH);
}

export function computeFingerprints(content: Content): Fingerprints {
  const { version, ...sharedLists } = content.sharedSteps;
  const fingerprints: Fingerprints = {
    [SHARED_STEPS_KEY]: {
      version,
      hash: computeHash(content, sharedLists, listSharedReferences(content)),
    },
  };
  for (const treatment of Object.values(content.treatments)) {
    const structure = [treatment.variants, treatment.forbiddenAgents];
    fingerprints[treatment.id] = {
      version: treatment.version,
      hash: computeHash(content, structure, listTreatmentReferences(content, treatment)),
    };
  }
  return fingerprints;
}

/** Returns the keys whose version is lower than in recorded, or equal with a different hash. */
export function listUnversionedChanges(recorded: Fingerprints, current: Fingerprints): string[] {
  return Object.keys(current)
    .filter(key => key in recorded)
    .filter(key => {
      const minIncrease = current[key].hash === recorded[key].hash ? 0 : 1;
      return current[key].version < recorded[key].version + minIncrease;
    });
}
