import { useNavigation } from '@react-navigation/native';
import { useServices } from '@/stains/providers/ServicesProvider';
import { useTriageDraftStore, type DraftOrigin } from '@/stains/store/triage-draft.store';

/** Returns a function that opens Triage on a new draft. */
export function useOpenTriage(): (origin?: DraftOrigin) => void {
  const services = useServices();
  const navigation = useNavigation();
  const beginDraft = useTriageDraftStore(state => state.beginDraft);
  return (origin = {}) => {
    beginDraft(services.generateId(), origin);
    // There is one draft, so pop keeps the stack from holding two Triage pages.
    navigation.navigate('Triage', undefined, { pop: true });
  };
}
