import type { TreatableStainEntry } from '@/stains/interfaces/stain.interface';
import { getBundledContent } from '../../../dev/bundled-content';
import { deduplicateByKey } from './collections';

export const content = getBundledContent();
export const treatableStains = content.stains.filter(stain => !stain.stopCause);
export const treatments = Object.values(content.treatments);
export const stepRecords = Object.entries(content.steps).map(([id, step]) => ({ id, ...step }));

/** Entries with equal keys get equal steps and warnings, as all-inputs.test.ts proves. */
export function getTreatmentKey(stain: TreatableStainEntry): string {
  return [
    stain.treatmentId,
    stain.flammableResidue ?? false,
    stain.meltsInDryer ?? false,
    stain.forbiddenAgents,
    stain.furnishingRequirements,
  ].join(' ');
}

/** One entry for each treatment and for each distinct set of entry-level overrides. */
export const distinctStains = deduplicateByKey(treatableStains, getTreatmentKey);
