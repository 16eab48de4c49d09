import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { StatusPill } from '@/components/common/StatusPill';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { joinLabels, uppercaseFirst } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { formatEstimate } from '@/stains/rules/labels.rule';
import { buildPreviewDraft, evaluatePreview } from '@/stains/rules/preview.rule';
import { getDraftFabric } from '@/stains/rules/triage-draft.rule';
import { StopKindPill } from './StopKindPill';
import { FabricSwatch } from './swatch/FabricSwatch';

const SUBTITLE_ALIAS_COUNT = 2;
/** Above this, the longest word of a title needs the width of the swatch. */
const MAX_SWATCH_FONT_SCALE = 1.5;

interface StainRowProps {
  stain: StainEntry;
  /** The item and fabric of the swatch and the time estimate. */
  choices?: Partial<TriageDraft>;
  isFavourite?: boolean;
  /** For an entry that is listed under the filter of another cause. */
  showsCause?: boolean;
  onPress: (stain: StainEntry) => void;
}

function StainRowComponent({
  stain,
  choices,
  isFavourite = false,
  showsCause = false,
  onPress,
}: StainRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompact = useCompactLayout();
  const hasSwatch = useWindowDimensions().fontScale <= MAX_SWATCH_FONT_SCALE;
  const draft = buildPreviewDraft(stain.id, choices);
  const { item, material } = getDraftFabric(draft);
  const preview = evaluatePreview(useContent(), draft);

  const aliases = stain.aliases[language].slice(0, SUBTITLE_ALIAS_COUNT).join(', ');
  const details = [uppercaseFirst(aliases)];
  if (preview.kind === 'guide') {
    details.push(formatEstimate(t, preview.guide));
  }

  function renderBadge() {
    if (stain.stopCause) {
      return <StopKindPill stain={stain} />;
    }
    if (preview.kind === 'stop') {
      return (
        <View className={isCompact ? 'shrink' : 'max-w-32'}>
          <StatusPill tone="warning" label={t('stop.titles.no_safe_guide')} />
        </View>
      );
    }
    return showsCause && <StatusPill tone="muted" label={t(`causes.${stain.cause}`)} />;
  }

  return (
    <ListRow
      leading={hasSwatch && <FabricSwatch item={item} material={material} blot={stain.blot} />}
      title={stain.titles[language]}
      subtitle={joinLabels(details)}
      badge={renderBadge()}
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
