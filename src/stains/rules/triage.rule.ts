import type {
  MaterialCode,
  StopReason,
  TreatedCode,
  WarningCode,
} from '@/stains/interfaces/codes.interface';
import type { Content, Treatment, Variant } from '@/stains/interfaces/content.interface';
import type { Guide, Step } from '@/stains/interfaces/guide.interface';
import type { StainEntry, TreatableStainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageAnswers, TriageResult } from '@/stains/interfaces/triage.interface';
import { buildGuide, getGuideId } from './guide-builder.rule';
import { findStain, getStain } from './stain.rule';
import { isVariantAllowed, selectVariant } from './variant-selection.rule';

/** True when the fabric may hold a product that reacts with any cleaning agent. */
export function isReactiveResidue(treatedWith: TreatedCode | null): boolean {
  return treatedWith === 'bleach' || treatedWith === 'unknown';
}

function usesFlammableSolvent(step: Step): boolean {
  return step.cleaningAgent === 'alcohol' || step.cleaningAgent === 'acetone';
}

/** Returns the reason to stop that follows from the fabric alone, whatever the stain is. */
export function findFabricStopReason(answers: TriageAnswers): StopReason | null {
  if (answers.dryCleanOnly) {
    return 'dry_clean_only';
  }
  if (answers.delicate && (answers.material === 'silk' || answers.material === 'wool')) {
    return 'delicate';
  }
  return null;
}

/** Step 0 of a cover guide checks that the label allows water, so the rinse follows that step. */
function addRemoverRinse(content: Content, variant: Variant, material: MaterialCode): Variant {
  const rinseIndex = material === 'upholstery_removable_cover' ? 1 : 0;
  const stepIds = [...variant.stepIds];
  stepIds.splice(rinseIndex, 0, content.sharedVariants.removerRinseStepIds[material]);
  return { ...variant, stepIds };
}

/**
 * Omits every step with a cleaning agent when treatedWith is a reactive residue, even if variant
 * lists one. Returns null if no step remains.
 */
function buildGuardedGuide(
  content: Content,
  stain: TreatableStainEntry,
  variant: Variant,
  treatedWith: TreatedCode | null
): Guide | null {
  const stepIds = isReactiveResidue(treatedWith)
    ? variant.stepIds.filter(id => content.steps[id].cleaningAgent === null)
    : variant.stepIds;
  return stepIds.length === 0 ? null : buildGuide(content, stain, { ...variant, stepIds });
}

function selectGuide(
  content: Content,
  stain: TreatableStainEntry,
  answers: TriageAnswers
): Guide | null {
  const variant = selectVariant(content, stain, answers);
  if (variant === null) {
    return null;
  }
  if (answers.treatedWith === 'commercial_remover') {
    return buildGuide(content, stain, addRemoverRinse(content, variant, answers.material));
  }
  return buildGuardedGuide(content, stain, variant, answers.treatedWith);
}

function getWarnings(treatment: Treatment, guide: Guide, answers: TriageAnswers): WarningCode[] {
  const warnings: WarningCode[] = [];
  if (answers.heatExposed) {
    warnings.push('no_heat_drying');
  }
  if (isReactiveResidue(answers.treatedWith) || answers.treatedWith === 'commercial_remover') {
    warnings.push('rinse_first');
  }
  if (treatment.flammableResidue || guide.steps.some(usesFlammableSolvent)) {
    warnings.push('dryer_ignition');
  }
  return warnings;
}

function buildStop(content: Content, stain: StainEntry, reason: StopReason): TriageResult {
  return {
    kind: 'stop',
    reason,
    immediateAction: content.immediateActions[stain.immediateActionId],
  };
}

/**
 * Returns the guide exactly as the user will see it, or the stop with the highest precedence.
 * Throws if content has no entry with answers.stainId.
 */
export function evaluateTriage(content: Content, answers: TriageAnswers): TriageResult {
  const stain = getStain(content, answers.stainId);
  if (stain.stopCause) {
    return buildStop(content, stain, stain.stopReason);
  }
  const fabricStopReason = findFabricStopReason(answers);
  if (fabricStopReason !== null) {
    return buildStop(content, stain, fabricStopReason);
  }
  const guide = selectGuide(content, stain, answers);
  if (guide === null) {
    return buildStop(content, stain, 'no_safe_guide');
  }
  const warnings = getWarnings(content.treatments[stain.treatmentId], guide, answers);
  return { kind: 'guide', guide, warnings };
}

/**
 * Returns the guide that replaces guide after a failed spot test, or null if none is allowed.
 * The remover rinse is not repeated: it precedes every spot test, and the failed test may have
 * shown that water marks the fabric.
 */
export function selectAlternativeGuide(
  content: Content,
  answers: TriageAnswers,
  guide: Guide
): Guide | null {
  const stain = findStain(content, guide.stainId);
  const variant = content.sharedVariants.alternatives.find(
    ({ id }) => getGuideId(guide.stainId, id) === guide.safeAlternativeGuideId
  );
  if (stain === null || stain.stopCause || variant === undefined) {
    return null;
  }
  if (!isVariantAllowed(content, variant, answers)) {
    return null;
  }
  const finalVariant = { ...variant, alternativeId: null };
  return buildGuardedGuide(content, stain, finalVariant, answers.treatedWith);
}
