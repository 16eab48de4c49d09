import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/common/Icon';
import { SwipeToRemoveRow } from '@/components/ui/SwipeToRemoveRow';
import { joinLabels, lowercaseFirst, uppercaseFirst } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { AlertTile } from '@/stains/components/AlertTile';
import { DraftSwatch } from '@/stains/components/DraftSwatch';
import { useOpenTab } from '@/stains/hooks/navigation/useOpenTab';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { listGivenConditionLabels, listGivenFabricLabels } from '@/stains/rules/labels.rule';
import { buildPreviewDraft } from '@/stains/rules/preview.rule';
import { findStain } from '@/stains/rules/stain.rule';
import { getStainExtent } from '@/stains/rules/triage-form.rule';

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
  const sharedProps = {
    trailing: <Icon name="star" color="star" />,
    removeLabel: t('favourites.swipeAction'),
    onRemove,
  };

  if (stain === null || stain.stopCause) {
    return (
      <SwipeToRemoveRow
        {...sharedProps}
        leading={<AlertTile />}
        title={t('favourites.unavailableTitle')}
        subtitle={t('favourites.unavailableText')}
        onPress={() => openTab('Library')}
      />
    );
  }

  // The row describes the guide, so it names the defaults that the preview used.
  const fresh = getStainExtent(content, stain.id) === 'spot' ? draft.fresh ?? true : draft.fresh;
  const previewDraft = buildPreviewDraft(stain.id, { ...draft, fresh });
  const labels = [
    ...listGivenFabricLabels(t, previewDraft),
    ...listGivenConditionLabels(t, previewDraft),
  ];
  return (
    <SwipeToRemoveRow
      {...sharedProps}
      leading={<DraftSwatch draft={previewDraft} stain={stain} />}
      title={stain.titles[language]}
      subtitle={uppercaseFirst(joinLabels(labels.map(lowercaseFirst)))}
      onPress={() => navigation.navigate('Entry', { stainId: stain.id, prefill: draft })}
    />
  );
}
