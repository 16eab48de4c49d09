import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, type ComponentProps } from 'react';
import { Keyboard } from 'react-native';
import { StainSearchField } from '@/stains/components/StainSearchField';
import { TopSearchResults } from '@/stains/components/TopSearchResults';
import { UnknownStainRow } from '@/stains/components/UnknownStainRow';
import { useStainSearch } from '@/stains/hooks/content/useStainSearch';
import type { CauseCode, ItemCode } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { MaterialChoice } from '@/stains/interfaces/triage.interface';
import { getGeneralStainId } from '@/stains/rules/stain.rule';
import {
  answerQuestion,
  setPendingSearch,
  showStainChips,
  updateDraft,
  useDraftValue,
} from '@/stains/store/triage-draft.store';
import { CausePicker } from './CausePicker';

/** Applies the item and fabric that the query named. Step 2 shows both, even when collapsed. */
function leaveSearch(item: ItemCode | null, material: MaterialChoice | null) {
  Keyboard.dismiss();
  updateDraft({ ...(item && { item }), ...(material && { material }) });
}

/** Subscribes to the item and fabric here, so that answering them does not render the cause grid. */
function DraftSearchResults(props: Omit<ComponentProps<typeof TopSearchResults>, 'choices'>) {
  const { item, material } = props.search;
  const draft = useDraftValue(answers => ({ item: answers.item, material: answers.material }));
  const choices = useMemo(
    () => ({ item: item ?? draft.item, material: material ?? draft.material }),
    [item, material, draft]
  );
  return <TopSearchResults {...props} choices={choices} />;
}

export function CauseFields({ stain }: { stain: StainEntry | null }) {
  const navigation = useNavigation();
  const search = useStainSearch();
  const { hasQuery, namedStains, item, material } = search;
  const isUnknownRowInResults = search.results?.length === 0 && !search.isQueryTooLong;

  useEffect(() => {
    if (hasQuery) {
      setPendingSearch({ namedStains });
      return () => setPendingSearch(null);
    }
  }, [hasQuery, namedStains]);

  const selectResult = useCallback(
    (result: StainEntry) => {
      leaveSearch(item, material);
      answerQuestion('cause', { stainId: result.id });
    },
    [item, material]
  );

  /** The cause that is already selected keeps its specific stain. */
  function selectCause(cause: CauseCode) {
    Keyboard.dismiss();
    answerQuestion('cause', cause === stain?.cause ? {} : { stainId: getGeneralStainId(cause) });
    showStainChips();
  }

  function openStainObservations() {
    leaveSearch(item, material);
    navigation.navigate('StainObservations');
  }

  return (
    <>
      <StainSearchField search={search} />
      {search.results === null ? (
        <CausePicker value={stain?.cause ?? null} onChange={selectCause} />
      ) : (
        <DraftSearchResults
          search={search}
          onSelect={selectResult}
          onSelectUnknown={openStainObservations}
        />
      )}
      {!isUnknownRowInResults && <UnknownStainRow onPress={openStainObservations} />}
    </>
  );
}
