import type { CleaningAgent, StopReason, WarningCode } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { StainEntry, TreatableStainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageAnswers, TriageResult } from '@/stains/interfaces/triage.interface';
import { getAgentRating, isFlammableSolvent } from './agent.rule';
import { addIgnitionWarning, findFabricStopReason, isFurnishing } from './fabric.rule';
import { buildGuide, NO_PROGRESS } from './guide-builder.rule';
import { getImmediateAction, getStain } from './stain.rule';
import { isReactiveResidue, listTriedAgents, needsRinseFirst } from './treated-products.rule';

/** These apply to a stop too. listCaseWarnings adds the warning for a solvent of the guide. */
export function listResidueWarnings(stain: StainEntry, answers: TriageAnswers): WarningCode[] {
  const isFlammable =
    (!stain.stopCause && stain.flammableResidue) ||
    listTriedAgents(answers).some(isFlammableSolvent);
  return isFlammable ? addIgnitionWarning([], answers.item) : [];
}

function listWarnings(stain: TreatableStainEntry, answers: TriageAnswers): WarningCode[] {
  const warnings: WarningCode[] = [];
  if (answers.heatExposed) {
    warnings.push('no_heat_drying');
  }
  if (needsRinseFirst(answers.treatedWith)) {
    warnings.push('rinse_first');
  }
  return [...warnings, ...listResidueWarnings(stain, answers)];
}

/** The rinse-only guide is exempt, because it removes the earlier product and not the stain. */
function isGuideIneffective(stain: TreatableStainEntry, answers: TriageAnswers): boolean {
  const { furnishingRequirements } = stain;
  if (
    furnishingRequirements === undefined ||
    !isFurnishing(answers.item) ||
    isReactiveResidue(answers.treatedWith)
  ) {
    return false;
  }
  const isMetByRequirement = {
    fresh: answers.fresh,
    alcohol: getAgentRating('alcohol', answers) !== 'forbidden',
  };
  return !furnishingRequirements.some(requirement => isMetByRequirement[requirement]);
}

/**
 * Returns the guide exactly as the user will see it, or the stop with the highest precedence.
 * Throws if content has no entry with answers.stainId.
 */
export function evaluateTriage(
  content: Content,
  answers: TriageAnswers,
  skippedAgents: CleaningAgent[] = []
): TriageResult {
  const stain = getStain(content, answers.stainId);

  function buildStop(reason: StopReason): TriageResult {
    const immediateAction = getImmediateAction(content, stain, answers.item);
    return { kind: 'stop', reason, immediateAction };
  }

  if (stain.stopCause) {
    return buildStop(stain.stopReason);
  }
  const fabricStopReason = findFabricStopReason(answers);
  if (fabricStopReason !== null) {
    return buildStop(fabricStopReason);
  }
  const guide = buildGuide(content, stain, answers, { ...NO_PROGRESS, skippedAgents });
  if (guide === null || isGuideIneffective(stain, answers)) {
    return buildStop('no_safe_guide');
  }
  return { kind: 'guide', guide, warnings: listWarnings(stain, answers) };
}
