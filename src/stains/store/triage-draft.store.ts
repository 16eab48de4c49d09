import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Content } from '@/stains/interfaces/content.interface';
import type { StainObservations } from '@/stains/interfaces/stain-observations.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type {
  DraftOrigin,
  TriageDraft,
  TriageQuestion,
} from '@/stains/interfaces/triage.interface';
import {
  EMPTY_DRAFT,
  findMissingQuestion,
  hasFabricAnswer,
} from '@/stains/rules/triage-draft.rule';

export type CollapsibleQuestion = Exclude<TriageQuestion, 'treated'>;

interface TriageDraftState {
  /** Generated once per draft, so that submitting it twice creates one case. */
  caseId: string;
  origin: DraftOrigin;
  draft: TriageDraft;
  /** Non-null while the search field holds text for which no result has been chosen. */
  pendingSearch: { namedStains: StainEntry[] } | null;
  isCollapsed: Record<CollapsibleQuestion, boolean>;
  /** True from the choice of a cause tile until another question is answered. */
  areStainChipsVisible: boolean;
  /** The question that was missing at the last submission. */
  reportedQuestion: TriageQuestion | null;
  /** The question that Triage has yet to scroll to. */
  scrollTarget: TriageQuestion | null;
  observations: StainObservations;
  observationStepIndex: number;
}

function buildState(caseId: string, origin: DraftOrigin): TriageDraftState {
  const draft = { ...EMPTY_DRAFT, ...origin.prefill };
  return {
    caseId,
    origin,
    draft,
    pendingSearch: null,
    isCollapsed: { cause: draft.stainId !== null, material: hasFabricAnswer(draft) },
    areStainChipsVisible: false,
    reportedQuestion: null,
    scrollTarget: null,
    observations: { color: null, texture: null, context: null },
    observationStepIndex: 0,
  };
}

export const useTriageDraftStore = create(() => buildState('', {}));

const { setState } = useTriageDraftStore;

/** Re-renders only when the result of selector, or one of its fields, changes. */
export function useDraftValue<Value>(selector: (draft: TriageDraft) => Value): Value {
  return useTriageDraftStore(useShallow(state => selector(state.draft)));
}

/** Typed search text may name a hazard, so it is resolved first even when a stop is certain. */
export function findOpenQuestion(content: Content, state: TriageDraftState): TriageQuestion | null {
  return state.pendingSearch === null ? findMissingQuestion(content, state.draft) : 'cause';
}

export function beginDraft(caseId: string, origin: DraftOrigin): void {
  setState(buildState(caseId, origin));
}

export function updateDraft(changes: Partial<TriageDraft>): void {
  setState(({ draft }) => ({ draft: { ...draft, ...changes } }));
}

/**
 * Applies changes, collapses question and scrolls to its row, which brings its optional answers and
 * the next question into view. Scrolls to the cause instead while that is missing.
 */
export function answerQuestion(question: CollapsibleQuestion, changes: Partial<TriageDraft>): void {
  setState(({ draft, isCollapsed }) => ({
    draft: { ...draft, ...changes },
    isCollapsed: { ...isCollapsed, [question]: true },
    areStainChipsVisible: false,
    scrollTarget: draft.stainId === null ? 'cause' : question,
  }));
}

export function showStainChips(): void {
  setState({ areStainChipsVisible: true });
}

export function expandQuestion(question: CollapsibleQuestion): void {
  setState(({ isCollapsed }) => ({ isCollapsed: { ...isCollapsed, [question]: false } }));
}

export function reportMissingQuestion(question: TriageQuestion): void {
  setState({ reportedQuestion: question, scrollTarget: question });
}

export function setScrollTarget(scrollTarget: TriageQuestion | null): void {
  setState({ scrollTarget });
}

export function setPendingSearch(pendingSearch: TriageDraftState['pendingSearch']): void {
  setState({ pendingSearch });
}

export function showObservationStep(
  observationStepIndex: number,
  changes: Partial<StainObservations> = {}
): void {
  setState(({ observations }) => ({
    observations: { ...observations, ...changes },
    observationStepIndex,
  }));
}
