import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorNotice, Notice } from '@/components/common/Notice';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { isGeneralStain } from '@/stains/rules/stain.rule';
import { StainRow } from './StainRow';
import { UnknownStainRow } from './UnknownStainRow';

interface NoSearchResultsProps {
  isQueryTooLong: boolean;
  choices?: Partial<TriageDraft>;
  onSelect: (stain: StainEntry) => void;
  onSelectUnknown: () => void;
}

export function NoSearchResults({
  isQueryTooLong,
  choices,
  onSelect,
  onSelectUnknown,
}: NoSearchResultsProps) {
  const { t } = useTranslation();
  const { stains } = useContent();
  if (isQueryTooLong) {
    return <ErrorNotice text={t('search.tooLong')} />;
  }
  return (
    <View className="gap-2.5">
      <Notice
        tone="info"
        icon="search-outline"
        title={t('search.noResultsTitle')}
        text={t('search.noResultsText')}
      />
      <UnknownStainRow onPress={onSelectUnknown} />
      {stains.filter(isGeneralStain).map(stain => (
        <StainRow key={stain.id} stain={stain} choices={choices} onPress={onSelect} />
      ))}
    </View>
  );
}
