import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { MultiChipGroup, SingleChipGroup } from '@/components/common/ChipGroup';
import type { IconName } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { RadioList } from '@/components/common/RadioList';
import { SectionHeading } from '@/components/common/SectionHeading';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { joinPhrases } from '@/helpers/text.helper';
import type { RootPageProps } from '@/navigation/routes';
import { BackButton } from '@/stains/components/BackButton';
import { CareLabelResultNotice } from '@/stains/components/CareLabelResultNotice';
import { getFabricLabels } from '@/stains/components/labels';
import { useEffectiveDraft } from '@/stains/hooks/triage/useEffectiveDraft';
import {
  COVER_CODES,
  FIBRE_CODES,
  WASH_INSTRUCTIONS,
  type WashInstruction,
} from '@/stains/interfaces/care-label.interface';
import { useTriageDraftStore } from '@/stains/store/triage-draft.store';

/** General icons: the care symbols are trademarks, so the page describes them in words. */
const WASH_ICONS: Record<WashInstruction, IconName> = {
  machine_wash: 'sync-outline',
  gentle_cycle: 'leaf-outline',
  hand_wash: 'hand-left-outline',
  do_not_wash: 'ban-outline',
  dry_clean_only: 'shirt-outline',
};

export function CareLabelPage({ navigation }: RootPageProps<'CareLabel'>) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  const { careLabel, updateCareLabel } = useTriageDraftStore();
  const result = useEffectiveDraft().labelResult;
  const resultNotice = result && <CareLabelResultNotice result={result} />;
  const washOptions = WASH_INSTRUCTIONS.map(instruction => ({
    value: instruction,
    icon: WASH_ICONS[instruction],
    label: t(`careLabel.washInstructions.${instruction}`),
    hint: t(`careLabel.washSymbols.${instruction}`),
  }));

  return (
    <Screen>
      <ScreenHeader leading={<BackButton />} title={t('careLabel.title')} />
      <ScreenScroll>
        <Notice tone="info" icon="search-outline" text={t('careLabel.intro')} />
        <View>
          <SectionHeading title={t('careLabel.fibreQuestion')} />
          <AppText size="secondary" color="muted">
            {t('careLabel.fibreHint')}
          </AppText>
        </View>
        <MultiChipGroup
          label={t('careLabel.fibreQuestion')}
          options={FIBRE_CODES}
          getOptionLabel={fibre => t(`careLabel.fibres.${fibre}`)}
          value={careLabel.fibres}
          onChange={fibres => updateCareLabel({ fibres })}
        />

        <SectionHeading title={t('careLabel.washQuestion')} />
        <RadioList
          label={t('careLabel.washQuestion')}
          options={washOptions}
          value={careLabel.washInstruction}
          onChange={value =>
            updateCareLabel({ washInstruction: value === careLabel.washInstruction ? null : value })
          }
        />

        <SectionHeading title={t('careLabel.coverQuestion')} />
        <SingleChipGroup
          label={t('careLabel.coverQuestion')}
          options={COVER_CODES}
          getOptionLabel={code => t(`careLabel.coverCodes.${code}`)}
          value={careLabel.coverCode}
          onChange={coverCode => updateCareLabel({ coverCode })}
        />
        {isCompact && resultNotice}
      </ScreenScroll>
      <ActionFooter>
        {!isCompact && resultNotice}
        {isCompact && result && (
          <AppText size="label" weight="semibold" color={result.dryCleanOnly ? 'danger' : 'accent'}>
            {joinPhrases(getFabricLabels(t, result))}
          </AppText>
        )}
        <ActionButton
          label={t('careLabel.apply')}
          disabled={result === null}
          onPress={navigation.goBack}
        />
      </ActionFooter>
    </Screen>
  );
}
