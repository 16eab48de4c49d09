import type { Content, StepRecord, Variant } from '@/stains/interfaces/content.interface';
import { buildContentWithTreatment, buildVariant } from './content-builders';

/** Returns the content of buildContent with overrides applied to its steps and its one variant. */
export function buildContentWithSteps(
  overridesByStepId: Record<string, Partial<StepRecord>>,
  variant: Partial<Variant>
): Content {
  const content = buildContentWithTreatment({ variants: [buildVariant(variant)] });
  for (const [id, overrides] of Object.entries(overridesByStepId)) {
    content.steps[id] = { ...content.steps[id], ...overrides };
  }
  return content;
}
