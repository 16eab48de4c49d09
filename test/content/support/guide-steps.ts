import type { Step } from '@/stains/interfaces/guide.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { evaluateTriage } from '@/stains/rules/triage.rule';
import { buildTriageAnswers } from '../../support/answer-builders';
import { content } from './bundled-content';

/** Returns the steps of the bundled guide for overrides, or none for a stop. */
export function listSteps(overrides: Partial<TriageAnswers>): Step[] {
  const result = evaluateTriage(content, buildTriageAnswers(overrides));
  return result.kind === 'stop' ? [] : result.guide.steps;
}
