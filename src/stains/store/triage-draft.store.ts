import { create } from 'zustand';
import type { CareLabel } from '@/stains/interfaces/care-label.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { EMPTY_DRAFT } from '@/stains/rules/triage-draft.rule';

const EMPTY_CARE_LABEL: CareLabel = { fibres: [], washInstruction: null, coverCode: null };

export interface DraftOrigin {
  prefill?: Partial<TriageDraft>;
  /** The previous attempt on the same stain. */
  previousCaseId?: string;
  /** The open case whose stale answers this draft replaces. */
  replacedCaseId?: string;
}

interface TriageDraftState {
  /** Generated once per draft, so that submitting it twice creates one case. */
  caseId: string;
  previousCaseId: string | null;
  replacedCaseId: string | null;
  /** The user's own answers. useEffectiveDraft combines them with careLabel. */
  draft: TriageDraft;
  careLabel: CareLabel;
  beginDraft(caseId: string, origin: DraftOrigin): void;
  updateDraft(changes: Partial<TriageDraft>): void;
  updateCareLabel(changes: Partial<CareLabel>): void;
  clearCareLabel(): void;
}

export const useTriageDraftStore = create<TriageDraftState>(set => ({
  caseId: '',
  previousCaseId: null,
  replacedCaseId: null,
  draft: EMPTY_DRAFT,
  careLabel: EMPTY_CARE_LABEL,
  beginDraft: (caseId, { prefill, previousCaseId = null, replacedCaseId = null }) =>
    set({
      caseId,
      previousCaseId,
      replacedCaseId,
      draft: { ...EMPTY_DRAFT, ...prefill },
      careLabel: EMPTY_CARE_LABEL,
    }),
  updateDraft: changes => set(({ draft }) => ({ draft: { ...draft, ...changes } })),
  clearCareLabel: () => set({ careLabel: EMPTY_CARE_LABEL }),
  updateCareLabel: changes => set(({ careLabel }) => ({ careLabel: { ...careLabel, ...changes } })),
}));
