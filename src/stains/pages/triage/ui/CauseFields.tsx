import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { StainSearchField } from '@/stains/components/StainSearchField';
import { TopSearchResults } from '@/stains/components/TopSearchResults';
import { useStainSearch } from '@/stains/hooks/content/useStainSearch';
import { useContent } from '@/stains/providers/ContentProvider';
import { getGeneralStainId, getStain } from '@/stains/rules/stain.rule';
import { useTriageDraftStore } from '@/stains/store/triage-draft.store';
import { CausePicker } from './CausePicker';
import { SpecificStainChips } from './SpecificStainChips';

export function CauseFields() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const content = useContent();
  const search = useStainSearch();
  const stainId = useTriageDraftStore(state => state.draft.stainId);
  const updateDraft = useTriageDraftStore(state => state.updateDraft);
  const stain = stainId === null ? null : getStain(content, stainId);

  // Typing clears stainId, so that a query with no selected result cannot submit the previous stain.
  function changeQuery(query: string) {
    search.setQuery(query);
    if (stainId !== null) {
      updateDraft({ stainId: null });
    }
  }

  function selectStain(selectedStainId: string) {
    Keyboard.dismiss();
    search.setQuery('');
    updateDraft({ stainId: selectedStainId });
  }

  return (
    <>
      <StainSearchField search={{ ...search, setQuery: changeQuery }} />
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
          results={search.results}
          isQueryTooLong={search.isQueryTooLong}
          onSelect={result => selectStain(result.id)}
        />
      )}
      <ListRow
        leading={<IconTile icon="help-outline" />}
        title={t('triage.unknownStain')}
        onPress={() => {
          search.setQuery('');
          navigation.navigate('StainObservations');
        }}
      />
    </>
  );
}
