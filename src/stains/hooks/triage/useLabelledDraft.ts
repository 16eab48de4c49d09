import { useContent } from '@/stains/providers/ContentProvider';
import { applyCareLabel, type LabelledDraft } from '@/stains/rules/labelled-draft.rule';
import { useTriageDraftStore } from '@/stains/store/triage-draft.store';

export function useLabelledDraft(): LabelledDraft {
  const { draft, careLabel } = useTriageDraftStore();
  return applyCareLabel(useContent(), draft, careLabel);
}
