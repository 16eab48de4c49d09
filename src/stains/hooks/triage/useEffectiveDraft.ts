import { useContent } from '@/stains/providers/ContentProvider';
import { applyCareLabel, type EffectiveDraft } from '@/stains/rules/effective-draft.rule';
import { useTriageDraftStore } from '@/stains/store/triage-draft.store';

export function useEffectiveDraft(): EffectiveDraft {
  const { draft, careLabel } = useTriageDraftStore();
  return applyCareLabel(useContent(), draft, careLabel);
}
