import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SingleChipGroup } from '@/components/common/ChipGroup';
import { useLanguage } from '@/i18n/useLanguage';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { getGeneralStainId, getStain, isGeneralStain } from '@/stains/rules/stain.rule';
import { updateDraft } from '@/stains/store/triage-draft.store';

/** Each content file lists its most common stains first. */
const COMMON_STAIN_COUNT = 6;

export function SpecificStainChips({ stain }: { stain: StainEntry }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const content = useContent();
  const stainIds = content.stains
    .filter(other => other.cause === stain.cause && !isGeneralStain(other))
    .filter((other, index) => index < COMMON_STAIN_COUNT || other.id === stain.id)
    .map(other => other.id);

  if (stainIds.length === 0) {
    return null;
  }
  return (
    <View className="gap-2">
      <AppText size="secondary" color="muted">
        {t('triage.specificStain')}
      </AppText>
      <SingleChipGroup
        label={t('triage.specificStain')}
        options={stainIds}
        getOptionLabel={stainId => getStain(content, stainId).titles[language]}
        value={stain.id}
        onChange={stainId => updateDraft({ stainId: stainId ?? getGeneralStainId(stain.cause) })}
      />
    </View>
  );
}
