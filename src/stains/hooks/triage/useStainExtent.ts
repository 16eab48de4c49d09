import { useContent } from '@/stains/providers/ContentProvider';
import { getStainExtent, type StainExtent } from '@/stains/rules/triage-form.rule';
import { useDraftValue } from '@/stains/store/triage-draft.store';

export function useStainExtent(): StainExtent {
  const content = useContent();
  return useDraftValue(draft => getStainExtent(content, draft.stainId));
}
