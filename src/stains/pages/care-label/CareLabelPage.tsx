import { useState } from 'react';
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
import type { RootPageProps } from '@/navigation/routes';
import { BackButton } from '@/stains/components/BackButton';
import { CareLabelResultNotice } from '@/stains/components/CareLabelResultNotice';
import { useUnsavedCase } from '@/stains/hooks/triage/useUnsavedCase';
import {
  COVER_CODES,
  FIBRE_CODES,
  WASH_INSTRUCTIONS,
  type CareLabel,
  type WashInstruction,
} from '@/stains/interfaces/care-label.interface';
import { isLabelEmpty, mayHaveCoverCode } from '@/stains/rules/care-label.rule';
import { EMPTY_CARE_LABEL } from '@/stains/rules/triage-draft.rule';
import { answerQuestion, useTriageDraftStore } from '@/stains/store/triage-draft.store';

/** General icons: the care symbols are trademarks, so the page describes them in words. */
const WASH_ICONS: Record<WashInstruction, IconName> = {
  machine_wash: 'sync-outline',
  gentle_cycle: 'leaf-outline',
  hand_wash: 'hand-left-outline',
  do_not_wash: 'ban-outline',
  dry_clean_only: 'shirt-outline',
};

/** Any other item has its label where a garment does. */
const ITEMS_WITH_LOCATION = [
  'upholstery',
  'carpet',
  'mattress',
  'shoes',
  'cap',
  'soft_toy',
] as const;

/** Edits a copy of the draft's label. Only the footer button applies it. */
export function CareLabelPage({ navigation }: RootPageProps<'CareLabel'>) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  const draft = useTriageDraftStore(state => state.draft);
  const [careLabel, setCareLabel] = useState(draft.careLabel ?? EMPTY_CARE_LABEL);
  const unsavedCase = useUnsavedCase({ ...draft, careLabel });
  const { item } = unsavedCase;
  const hasAnswers = !isLabelEmpty(careLabel);
  const location = ITEMS_WITH_LOCATION.find(code => code === item) ?? 'garment';
  const washOptions = WASH_INSTRUCTIONS.map(instruction => ({
    value: instruction,
    icon: WASH_ICONS[instruction],
    label: t(`careLabel.washInstructions.${instruction}`),
    hint: t(`careLabel.washSymbols.${instruction}`),
  }));

  function updateCareLabel(changes: Partial<CareLabel>) {
    setCareLabel({ ...careLabel, ...changes });
  }

  function applyCareLabel() {
    answerQuestion('material', { careLabel });
    navigation.popTo('Triage');
  }

  return (
    <Screen>
      <ScreenHeader leading={<BackButton />} title={t('careLabel.title')} />
      <ScreenScroll>
        <Notice tone="info" icon="search-outline" text={t(`careLabel.locations.${location}`)} />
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

        {(mayHaveCoverCode(item) || draft.careLabel?.coverCode) && (
          <>
            <SectionHeading title={t('careLabel.coverQuestion')} />
            <SingleChipGroup
              label={t('careLabel.coverQuestion')}
              options={COVER_CODES}
              getOptionLabel={code => t(`careLabel.coverCodes.${code}`)}
              value={careLabel.coverCode}
              onChange={coverCode => updateCareLabel({ coverCode })}
            />
          </>
        )}
        {hasAnswers && isCompact && <CareLabelResultNotice unsavedCase={unsavedCase} />}
      </ScreenScroll>
      <ActionFooter>
        {hasAnswers && <CareLabelResultNotice unsavedCase={unsavedCase} isTitleOnly={isCompact} />}
        <ActionButton
          label={t('careLabel.apply')}
          disabled={!hasAnswers}
          onPress={applyCareLabel}
        />
      </ActionFooter>
    </Screen>
  );
}
