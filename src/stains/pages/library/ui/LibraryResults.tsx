import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { useScrollControl } from '@/components/hooks/useScrollControl';
import { useTabReselect } from '@/components/hooks/useTabReselect';
import { TopSearchResults } from '@/stains/components/TopSearchResults';
import type { StainSearch } from '@/stains/hooks/content/useStainSearch';
import { useFavouriteStainIds } from '@/stains/hooks/favourites/useFavouriteStainIds';
import { useOpenEntry } from '@/stains/hooks/navigation/useOpenEntry';
import { useOpenStainObservations } from '@/stains/hooks/navigation/useOpenStainObservations';
import type { CauseCode } from '@/stains/interfaces/codes.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';

interface LibraryResultsProps {
  search: StainSearch;
  cause: CauseCode | null;
  choices: Partial<TriageDraft>;
}

export function LibraryResults({ search, cause, choices }: LibraryResultsProps) {
  const { data: favouriteStainIds } = useFavouriteStainIds();
  const openEntry = useOpenEntry(choices);
  const openStainObservations = useOpenStainObservations(choices);
  const { scrollRef, scrollToOffset } = useScrollControl();
  useTabReselect(() => scrollToOffset(0));
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollRef, search.query, cause]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="px-4 pb-14"
    >
      <TopSearchResults
        showsProducts
        search={search}
        choices={choices}
        cause={cause}
        favouriteStainIds={favouriteStainIds}
        onSelect={openEntry}
        onSelectUnknown={openStainObservations}
      />
    </ScrollView>
  );
}
