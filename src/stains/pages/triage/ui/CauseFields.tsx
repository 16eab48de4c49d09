import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { StainSearchField } from '@/stains/components/StainSearchField';
import { TopSearchResults } from '@/stains/components/TopSearchResults';
import { UnknownStainRow } from '@/stains/components/UnknownStainRow';
import { useStainSearch } from '@/stains/hooks/content/useStainSearch';
import { useContent } from '@/stains/providers/ContentProvider';
import { getGeneralStainId, getStain } from '@/stains/rules/stain.rule';
import { useTriageDraftStore } from '@/stains/store/triage-draft.store';
import { CausePicker } from './CausePicker';
import { SpecificStainChips } from './SpecificStainChips';

interface CauseFieldsProps {
  /** Reports whether the search field holds text for which no result has been chosen. */
  onHasQueryChange: (hasQuery: boolean) => void;
}

export function CauseFields({ onHasQueryChange }: CauseFieldsProps) {
  const navigation = useNavigation();
  const content = useContent();
  const search = useStainSearch();
  const stainId = useTriageDraftStore(state => state.draft.stainId);
  const updateDraft = useTriageDraftStore(state => state.updateDraft);
  const stain = stainId === null ? null : getStain(content, stainId);
  const isUnknownRowInResults = search.results?.length === 0 && !search.isQueryTooLong;

  useEffect(() => onHasQueryChange(search.hasQuery), [onHasQueryChange, search.hasQuery]);

  function selectStain(selectedStainId: string) {
    Keyboard.dismiss();
    search.clearQuery();
    updateDraft({ stainId: selectedStainId });
  }

  function openStainObservations() {
    Keyboard.dismiss();
    search.clearQuery();
    navigation.navigate('StainObservations');
  }

  return (
    <>
      <StainSearchField search={search} />
      {search.results === null ? (
        <>
          <CausePicker
            value={stain?.cause ?? null}
            onChange={cause => selectStain(getGeneralStainId(cause))}
          />
          {stain && <SpecificStainChips stain={stain} onChange={selectStain} />}
        </>
      ) : (
        <TopSearchResults
          search={search}
          onSelect={result => selectStain(result.id)}
          onSelectUnknown={openStainObservations}
        />
      )}
      {!isUnknownRowInResults && <UnknownStainRow onPress={openStainObservations} />}
    </>
  );
}
