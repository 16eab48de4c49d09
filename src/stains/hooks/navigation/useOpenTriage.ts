import { useNavigation } from '@react-navigation/native';
import type { DraftOrigin } from '@/stains/interfaces/triage.interface';
import { useServices } from '@/stains/providers/ServicesProvider';
import { beginDraft } from '@/stains/store/triage-draft.store';

/** Returns a function that opens Triage on a new draft. */
export function useOpenTriage(): (origin?: DraftOrigin) => void {
  const services = useServices();
  const navigation = useNavigation();
  return (origin = {}) => {
    beginDraft(services.generateId(), origin);
    // There is one draft, so pop keeps the stack from holding two Triage pages.
    navigation.navigate('Triage', undefined, { pop: true });
  };
}
