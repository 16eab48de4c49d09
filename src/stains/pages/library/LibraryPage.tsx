import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSystemBack } from '@/components/hooks/useSystemBack';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { StainSearchField } from '@/stains/components/StainSearchField';
import { useStainSearch } from '@/stains/hooks/content/useStainSearch';
import { NO_FILTER } from '@/stains/rules/library-filter.rule';
import { LibraryFilters } from './ui/LibraryFilters';
import { LibraryList } from './ui/LibraryList';
import { LibraryResults } from './ui/LibraryResults';

export function LibraryPage() {
  const { t } = useTranslation();
  const search = useStainSearch();
  const [filter, setFilter] = useState(NO_FILTER);
  const choices = useMemo(
    () => ({ item: search.item, material: search.material ?? filter.material }),
    [search.item, search.material, filter.material]
  );
  useSystemBack(search.hasQuery, search.clearQuery);

  return (
    <Screen>
      <ScreenHeader title={t('tabs.library')} titleSize="title">
        <StainSearchField search={search} />
      </ScreenHeader>
      <LibraryFilters filter={filter} onChange={setFilter} />
      {search.results === null ? (
        <LibraryList filter={filter} choices={choices} onFilterChange={setFilter} />
      ) : (
        <LibraryResults search={search} cause={filter.cause} choices={choices} />
      )}
    </Screen>
  );
}
