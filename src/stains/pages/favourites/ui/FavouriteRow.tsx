import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/common/Icon';
import { SwipeToRemoveRow } from '@/components/ui/SwipeToRemoveRow';
import { joinLabels } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { listGivenConditionLabels, listGivenFabricLabels } from '@/stains/components/labels';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import { useOpenTab } from '@/stains/hooks/navigation/useOpenTab';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { findStain } from '@/stains/rules/stain.rule';
import { getDraftFabric } from '@/stains/rules/triage-draft.rule';

interface FavouriteRowProps {
  draft: TriageDraft;
  onRemove: () => Promise<void>;
}

export function FavouriteRow({ draft, onRemove }: FavouriteRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const content = useContent();
  const stain = draft.stainId === null ? null : findStain(content, draft.stainId);
  const removeProps = { removeLabel: t('favourites.swipeAction'), onRemove };

  if (stain === null) {
    return (
      <SwipeToRemoveRow
        {...removeProps}
        leading={<FabricSwatch material="unknown" />}
        title={t('favourites.unavailableTitle')}
        subtitle={t('favourites.unavailableText')}
        onPress={() => openTab('Library')}
      />
    );
  }

  return (
    <SwipeToRemoveRow
      {...removeProps}
      leading={<FabricSwatch material={getDraftFabric(draft).material} blot={stain.blot} />}
      title={stain.titles[language]}
      subtitle={joinLabels([
        ...listGivenFabricLabels(t, draft),
        ...listGivenConditionLabels(t, draft),
      ])}
      trailing={<Icon name="star" color="star" />}
      onPress={() => navigation.navigate('Entry', { stainId: stain.id, prefill: draft })}
    />
  );
}
