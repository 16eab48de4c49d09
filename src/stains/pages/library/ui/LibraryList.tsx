import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { CardList } from '@/components/layout/CardList';
import { useLanguage } from '@/i18n/useLanguage';
import { StainRow } from '@/stains/components/StainRow';
import { SwatchMessage } from '@/stains/components/SwatchMessage';
import { useFavouriteStainIds } from '@/stains/hooks/favourites/useFavouriteStainIds';
import { useOpenEntry } from '@/stains/hooks/navigation/useOpenEntry';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { filterStains, NO_FILTER, type LibraryFilter } from '@/stains/rules/library-filter.rule';
import { LibrarySections } from './LibrarySections';

interface LibraryListProps {
  filter: LibraryFilter;
  choices: Partial<TriageDraft>;
  onFilterChange: (filter: LibraryFilter) => void;
}

function LibraryListComponent({ filter, choices, onFilterChange }: LibraryListProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const content = useContent();
  const { data: favouriteStainIds = [] } = useFavouriteStainIds();
  const openEntry = useOpenEntry(choices);
  const showsSections = filter.cause === null && filter.material === null;

  const stains = useMemo(() => {
    const collator = new Intl.Collator(language);
    return filterStains(content, filter).sort((first, second) =>
      collator.compare(first.titles[language], second.titles[language])
    );
  }, [content, filter, language]);

  return (
    <CardList
      scrollResetKey={[filter.cause, filter.material].join()}
      data={stains}
      keyExtractor={stain => stain.id}
      renderItem={({ item: stain }) => (
        <StainRow
          stain={stain}
          choices={choices}
          isFavourite={favouriteStainIds.includes(stain.id)}
          onPress={openEntry}
        />
      )}
      ListHeaderComponent={showsSections ? <LibrarySections /> : null}
      // The sections fill the viewport, so the rows can follow in later batches.
      initialNumToRender={showsSections ? 1 : undefined}
      ListEmptyComponent={
        <SwatchMessage icon="options" title={t('library.noMatchTitle')}>
          <ActionButton
            variant="outline"
            label={t('library.clearFilters')}
            onPress={() => onFilterChange(NO_FILTER)}
          />
        </SwatchMessage>
      }
    />
  );
}

/** The Library without a query: its sections, then every entry in alphabetical order. */
export const LibraryList = memo(LibraryListComponent);
