import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { useSystemBack } from '@/components/hooks/useSystemBack';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useLanguage } from '@/i18n/useLanguage';
import { ExposureNotice } from '@/stains/components/ExposureNotice';
import { NoSearchResults } from '@/stains/components/NoSearchResults';
import { StainRow } from '@/stains/components/StainRow';
import { StainSearchField } from '@/stains/components/StainSearchField';
import { SwatchMessage } from '@/stains/components/SwatchMessage';
import { useStainSearch } from '@/stains/hooks/content/useStainSearch';
import { useFavourites } from '@/stains/hooks/favourites/useFavourites';
import { useOpenEntry } from '@/stains/hooks/navigation/useOpenEntry';
import { useOpenStainObservations } from '@/stains/hooks/navigation/useOpenStainObservations';
import { useContent } from '@/stains/providers/ContentProvider';
import { findGuide } from '@/stains/rules/guide-builder.rule';
import {
  filterSearchResults,
  filterStains,
  type LibraryFilter,
} from '@/stains/rules/library-filter.rule';
import { LibraryFilters } from './ui/LibraryFilters';

const NO_FILTER: LibraryFilter = { cause: null, material: null };

export function LibraryPage() {
  const { t } = useTranslation();
  const language = useLanguage();
  const content = useContent();
  const search = useStainSearch();
  const { data: favourites } = useFavourites();
  const [filter, setFilter] = useState(NO_FILTER);
  const material = filter.material ?? undefined;
  const openEntry = useOpenEntry(material);
  const openStainObservations = useOpenStainObservations();
  useSystemBack(search.hasQuery, search.clearQuery);

  const stainsByTitle = useMemo(() => {
    const collator = new Intl.Collator(language);
    return [...content.stains].sort((first, second) =>
      collator.compare(first.titles[language], second.titles[language])
    );
  }, [content, language]);
  const favouriteStainIds = useMemo(
    () => new Set(favourites?.map(({ guideId }) => findGuide(content, guideId)?.stainId)),
    [content, favourites]
  );

  const stains =
    search.results === null
      ? filterStains(content, stainsByTitle, filter)
      : filterSearchResults(search.results, search.namedStains, filter.cause);

  const emptyMessage =
    search.results?.length === 0 ? (
      <NoSearchResults
        isQueryTooLong={search.isQueryTooLong}
        onSelect={openEntry}
        onSelectUnknown={openStainObservations}
      />
    ) : (
      <SwatchMessage icon="options" title={t('library.noMatchTitle')}>
        <ActionButton
          variant="outline"
          label={t('library.clearFilters')}
          onPress={() => setFilter(NO_FILTER)}
        />
      </SwatchMessage>
    );

  return (
    <Screen>
      <ScreenHeader title={t('tabs.library')} titleSize="title">
        <StainSearchField search={search} />
      </ScreenHeader>
      <LibraryFilters filter={filter} onChange={setFilter} />
      <CardList
        scrollResetKey={[search.query, filter.cause, filter.material].join()}
        data={stains}
        keyExtractor={stain => stain.id}
        renderItem={({ item }) => (
          <StainRow
            stain={item}
            material={material}
            isFavourite={favouriteStainIds.has(item.id)}
            showsCause={filter.cause !== null && item.cause !== filter.cause}
            onPress={openEntry}
          />
        )}
        ListHeaderComponent={
          search.isExposure ? (
            <View className="pb-2.5">
              <ExposureNotice />
            </View>
          ) : null
        }
        ListEmptyComponent={emptyMessage}
      />
    </Screen>
  );
}
