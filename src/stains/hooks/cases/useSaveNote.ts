import { saveNote } from '@/stains/actions/save-note.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useSaveNote() {
  return useActionMutation(saveNote, [QUERY_KEYS.cases]);
}
