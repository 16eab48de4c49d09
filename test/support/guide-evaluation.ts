import type { Content } from '@/stains/interfaces/content.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { evaluateTriage } from '@/stains/rules/triage.rule';
import { buildTriageAnswers } from './answer-builders';

/** Evaluates fresh coffee on cotton with overrides. Throws if the answers lead to a stop. */
export function evaluateGuide(content: Content, overrides: Partial<TriageAnswers> = {}) {
  const result = evaluateTriage(content, buildTriageAnswers(overrides));
  if (result.kind === 'stop') {
    throw new Error(`Expected a guide, received a stop: reason=${result.reason}`);
  }
  return { ...result, stepIds: result.guide.steps.map(step => step.id) };
}
