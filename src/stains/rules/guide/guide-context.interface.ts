import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Content, Variant } from '@/stains/interfaces/content.interface';
import type { GuideSection, Step } from '@/stains/interfaces/guide.interface';
import type { TreatableStainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';

/** What has happened in a case. The steps after keptSteps are built again from it. */
export interface GuideProgress {
  /** The steps that are completed or in progress, with their follow-ups. */
  keptSteps: Step[];
  /** The list in SharedSteps from which the first new step is chosen. */
  pendingRinse: 'testPatchRinse' | 'skippedProductRinse' | null;
  /** Agents that may be on the stain in addition to those that the answers name. */
  appliedAgents: CleaningAgent[];
  /** Excluded from every step except a wash with a detergent, where they rank last. */
  skippedAgents: CleaningAgent[];
  /** The agent that failed a spot test in this attempt. */
  failedAgent: CleaningAgent | null;
  /** The check that was answered "yes", after which only closing steps follow. */
  confirmedCheckId: string | null;
}

export interface GuideContext {
  content: Content;
  stain: TreatableStainEntry;
  variant: Variant;
  answers: TriageAnswers;
  progress: GuideProgress;
  /** Agents that set the stain or react with it, and the products that may contain them. */
  forbiddenAgents: CleaningAgent[];
}

/** The result of choosing from one list of alternatives. */
export interface StepChoice {
  section: GuideSection;
  stageId: string | null;
  /** Null when the list is omitted. */
  recordId: string | null;
  /** The excluded agents of the alternatives that rank above recordId. */
  excludedAgents: CleaningAgent[];
}
