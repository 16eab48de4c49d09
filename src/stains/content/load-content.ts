import type { ContentResult } from '@/stains/interfaces/content.interface';
import sharedVariants from './shared-variants.json';
import { RAW_STAINS } from './stain-files';
import { RAW_STEPS } from './step-files';
import immediateActions from './texts/immediate-actions.json';
import stainAvoidances from './texts/stain-avoidances.json';
import stopConditions from './texts/stop-conditions.json';
import supplies from './texts/supplies.json';
import treatmentAvoidances from './texts/treatment-avoidances.json';
import warnings from './texts/warnings.json';
import { RAW_TREATMENTS } from './treatment-files';
import { validateContent } from './validate-content';

/** Joins the bundled JSON files and validates the result. */
export function loadContent(): ContentResult {
  return validateContent({
    stains: RAW_STAINS,
    treatments: RAW_TREATMENTS,
    sharedVariants,
    steps: RAW_STEPS,
    immediateActions,
    avoidances: { ...stainAvoidances, ...treatmentAvoidances },
    supplies,
    warnings,
    stopConditions,
  });
}
