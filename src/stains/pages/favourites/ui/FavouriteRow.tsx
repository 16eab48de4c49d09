import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/common/Icon';
import { SwipeToRemoveRow } from '@/components/ui/SwipeToRemoveRow';
import { joinLabels, joinPhrases, lowercaseFirst } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { getAgeLabel, getExtraConditionLabels } from '@/stains/components/labels';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import { useOpenTab } from '@/stains/hooks/navigation/useOpenTab';
import { useContent } from '@/stains/providers/ContentProvider';
import { findFavouritePreview } from '@/stains/rules/preview.rule';
import { getStain } from '@/stains/rules/stain.rule';

interface FavouriteRowProps {
  guideId: string;
  onRemove: () => Promise<void>;
}

export function FavouriteRow({ guideId, onRemove }: FavouriteRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const content = useContent();
  const preview = useMemo(() => findFavouritePreview(content, guideId), [content, guideId]);
  const removeProps = { removeLabel: t('favourites.swipeAction'), onRemove };

  if (preview === null) {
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

  const { guide, answers } = preview;
  const stain = getStain(content, guide.stainId);
  const fabrics = joinPhrases(guide.materials.map(material => t(`materials.${material}`)));
  const conditions = [getAgeLabel(t, answers.fresh), ...getExtraConditionLabels(t, answers)];
  return (
    <SwipeToRemoveRow
      {...removeProps}
      leading={<FabricSwatch material={answers.material} blot={stain.blot} />}
      title={stain.titles[language]}
      subtitle={joinLabels([fabrics, ...conditions.map(lowercaseFirst)])}
      trailing={<Icon name="star" color="star" />}
      onPress={() => navigation.navigate('Entry', { stainId: stain.id, guideId })}
    />
  );
}
