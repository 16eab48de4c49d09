import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import type { StainSearch } from '@/stains/hooks/content/useStainSearch';
import type { CauseCode } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { filterSearchResults } from '@/stains/rules/library-filter.rule';
import { insertProducts } from '@/stains/rules/search.rule';
import { ExposureNotice } from './ExposureNotice';
import { NoSearchResults } from './NoSearchResults';
import { ProductRow } from './ProductRow';
import { StainRow } from './StainRow';
import { UnknownStainRow } from './UnknownStainRow';

/** More rows than fit above the keyboard. A keystroke renders no others. */
const TOP_ROW_COUNT = 6;
const PAGE_ROW_COUNT = 20;

interface TopSearchResultsProps {
  search: StainSearch;
  showsProducts?: boolean;
  /** See StainRow. */
  choices?: Partial<TriageDraft>;
  /** The cause filter of the Library. */
  cause?: CauseCode | null;
  favouriteStainIds?: string[];
  onSelect: (stain: StainEntry) => void;
  onSelectUnknown: () => void;
}

export function TopSearchResults({
  search,
  showsProducts = false,
  choices,
  cause = null,
  favouriteStainIds = [],
  onSelect,
  onSelectUnknown,
}: TopSearchResultsProps) {
  const { t } = useTranslation();
  const [expansion, setExpansion] = useState({ query: '', rowCount: TOP_ROW_COUNT });
  const rowCount = expansion.query === search.query ? expansion.rowCount : TOP_ROW_COUNT;
  const stains = filterSearchResults(search.results ?? [], search.namedStains, cause);
  const rows = showsProducts ? insertProducts(stains, search) : stains;

  return (
    <View className="gap-2.5">
      {search.isExposure && <ExposureNotice />}
      {rows
        .slice(0, rowCount)
        .map(row =>
          'pack' in row ? (
            <ProductRow key={`product.${row.id}`} product={row} />
          ) : (
            <StainRow
              key={row.id}
              stain={row}
              choices={choices}
              isFavourite={favouriteStainIds.includes(row.id)}
              showsCause={cause !== null && row.cause !== cause}
              onPress={onSelect}
            />
          )
        )}
      {rows.length > rowCount && (
        <ActionButton
          variant="outline"
          label={t('search.showMore')}
          onPress={() => setExpansion({ query: search.query, rowCount: rowCount + PAGE_ROW_COUNT })}
        />
      )}
      {rows.length > 0 && stains.length === 0 && !search.isProductName && (
        <UnknownStainRow onPress={onSelectUnknown} />
      )}
      {rows.length === 0 && (
        <NoSearchResults
          isQueryTooLong={search.isQueryTooLong}
          choices={choices}
          onSelect={onSelect}
          onSelectUnknown={onSelectUnknown}
        />
      )}
    </View>
  );
}
