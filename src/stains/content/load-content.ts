import type { ContentResult } from '@/stains/interfaces/content.interface';
import detergents from './products/detergents.json';
import householdProducts from './products/household.json';
import unusedProducts from './products/unused.json';
import sharedSteps from './shared-steps.json';
import { RAW_STAINS } from './stain-files';
import { RAW_STEPS } from './step-files';
import stepLists from './step-lists.json';
import awayAdvice from './texts/away-advice.json';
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
    sharedSteps,
    steps: RAW_STEPS,
    stepLists,
    immediateActions,
    awayAdvice,
    avoidances: { ...stainAvoidances, ...treatmentAvoidances },
    supplies,
    warnings,
    stopConditions,
    products: { ...detergents, ...householdProducts, ...unusedProducts },
  });
}
