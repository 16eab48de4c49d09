import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { StatusPill } from '@/components/common/StatusPill';
import { joinLabels, uppercaseFirst } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import type { MaterialCode } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { getPreviewAnswers } from '@/stains/rules/preview.rule';
import { evaluateTriage } from '@/stains/rules/triage.rule';
import { formatEstimate } from './labels';
import { FabricSwatch } from './swatch/FabricSwatch';

const SUBTITLE_ALIAS_COUNT = 2;

interface StainRowProps {
  stain: StainEntry;
  /** The fabric of the swatch and the time estimate. */
  material?: MaterialCode;
  isFavourite?: boolean;
  onPress: (stain: StainEntry) => void;
}

function StainRowComponent({ stain, material, isFavourite = false, onPress }: StainRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const preview = evaluateTriage(useContent(), getPreviewAnswers(stain.id, material));

  const aliases = stain.aliases[language].slice(0, SUBTITLE_ALIAS_COUNT).join(', ');
  const details = [uppercaseFirst(aliases)];
  if (preview.kind === 'guide') {
    details.push(formatEstimate(t, preview.guide));
  }

  return (
    <ListRow
      leading={<FabricSwatch material={material} blot={stain.blot} />}
      title={stain.titles[language]}
      subtitle={joinLabels(details)}
      badge={
        stain.stopCause && (
          <StatusPill
            tone={stain.stopKind === 'hazard' ? 'danger' : 'warning'}
            label={t(`library.stopKinds.${stain.stopKind}`)}
          />
        )
      }
      trailing={
        isFavourite ? (
          <View role="img" aria-label={t('library.inFavourites')}>
            <Icon name="star" color="star" />
          </View>
        ) : null
      }
      onPress={() => onPress(stain)}
    />
  );
}

export const StainRow = memo(StainRowComponent);
