import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/common/SearchField';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import type { StainSearch } from '@/stains/hooks/content/useStainSearch';

export function StainSearchField({ search }: { search: StainSearch }) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  return (
    <SearchField
      label={t('search.label')}
      placeholder={t(isCompact ? 'search.shortPlaceholder' : 'search.placeholder')}
      clearLabel={t('search.clear')}
      value={search.query}
      onChangeText={search.setQuery}
      onFocus={search.prepareIndex}
    />
  );
}
