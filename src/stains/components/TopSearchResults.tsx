import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { ErrorNotice, Notice } from '@/components/common/Notice';
import type { StainSearch } from '@/stains/hooks/content/useStainSearch';
import type { CauseCode } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { filterSearchResults } from '@/stains/rules/library-filter.rule';
import { insertProducts } from '@/stains/rules/search.rule';
import { isGeneralStain } from '@/stains/rules/stain.rule';
import { ExposureNotice } from './ExposureNotice';
import { ProductRow } from './ProductRow';
import { StainRow } from './StainRow';
import { UnknownStainRow } from './UnknownStainRow';

/** The rows that fit above the keyboard. The first results commit these before the others. */
const VISIBLE_ROW_COUNT = 4;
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
  const content = useContent();
  const [expansion, setExpansion] = useState({ query: '', rowCount: TOP_ROW_COUNT });
  const rowCount = expansion.query === search.query ? expansion.rowCount : TOP_ROW_COUNT;
  const isFirstCommit = useDeferredValue(false, true);
  const stains = filterSearchResults(search.results ?? [], search.namedStains, cause);
  const matches = showsProducts ? insertProducts(stains, search) : stains;
  const hasNoMatch = matches.length === 0 && !search.isQueryTooLong;
  const rows = hasNoMatch ? content.stains.filter(isGeneralStain) : matches;

  return (
    <View className="gap-2.5">
      {search.isExposure && <ExposureNotice />}
      {search.isQueryTooLong && <ErrorNotice text={t('search.tooLong')} />}
      {hasNoMatch && (
        <>
          <Notice
            tone="info"
            icon="search-outline"
            title={t('search.noResultsTitle')}
            text={t('search.noResultsText')}
          />
          <UnknownStainRow onPress={onSelectUnknown} />
        </>
      )}
      {rows
        .slice(0, isFirstCommit ? VISIBLE_ROW_COUNT : rowCount)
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
      {matches.length > 0 && stains.length === 0 && !search.isProductName && (
        <UnknownStainRow onPress={onSelectUnknown} />
      )}
    </View>
  );
}
