import { useMemo } from 'react';
import type { Case } from '@/stains/interfaces/case.interface';
import type { SubmissionOverrides, TriageDraft } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { useServices } from '@/stains/providers/ServicesProvider';
import { buildCaseInput } from '@/stains/rules/draft-submission.rule';
import { buildNewCase } from '@/stains/rules/new-case.rule';
import { useTriageDraftStore } from '@/stains/store/triage-draft.store';

/** Returns the case that submitting draft with overrides would store. */
export function useUnsavedCase(draft: TriageDraft, overrides?: SubmissionOverrides): Case {
  const content = useContent();
  const { clock } = useServices();
  const caseId = useTriageDraftStore(state => state.caseId);
  const origin = useTriageDraftStore(state => state.origin);
  return useMemo(() => {
    const input = buildCaseInput(content, { caseId, origin, draft, overrides });
    return buildNewCase(content, input, clock.getNow());
  }, [content, clock, caseId, origin, draft, overrides]);
}
