import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { MultiChipGroup, SingleChipGroup } from '@/components/common/ChipGroup';
import type { IconName } from '@/components/common/Icon';
import { RadioList } from '@/components/common/RadioList';
import { SectionHeading } from '@/components/common/SectionHeading';
import {
  COVER_CODES,
  FIBRE_CODES,
  WASH_INSTRUCTIONS,
  type CareLabel,
  type WashInstruction,
} from '@/stains/interfaces/care-label.interface';

/** General icons: the care symbols are trademarks, so the page describes them in words. */
const WASH_ICONS: Record<WashInstruction, IconName> = {
  machine_wash: 'sync-outline',
  gentle_cycle: 'leaf-outline',
  hand_wash: 'hand-left-outline',
  do_not_wash: 'ban-outline',
  dry_clean_only: 'shirt-outline',
};

interface FieldProps<Field extends keyof CareLabel> {
  value: CareLabel[Field];
  onChange: (changes: Pick<CareLabel, Field>) => void;
}

function FibreFieldComponent({ value, onChange }: FieldProps<'fibres'>) {
  const { t } = useTranslation();
  return (
    <>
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
        value={value}
        onChange={fibres => onChange({ fibres })}
      />
    </>
  );
}

export const FibreField = memo(FibreFieldComponent);

function WashFieldComponent({ value, onChange }: FieldProps<'washInstruction'>) {
  const { t } = useTranslation();
  const washOptions = WASH_INSTRUCTIONS.map(instruction => ({
    value: instruction,
    icon: WASH_ICONS[instruction],
    label: t(`careLabel.washInstructions.${instruction}`),
    hint: t(`careLabel.washSymbols.${instruction}`),
  }));
  return (
    <>
      <SectionHeading title={t('careLabel.washQuestion')} />
      <RadioList
        label={t('careLabel.washQuestion')}
        options={washOptions}
        value={value}
        onChange={instruction =>
          onChange({ washInstruction: instruction === value ? null : instruction })
        }
      />
    </>
  );
}

export const WashField = memo(WashFieldComponent);

function CoverCodeFieldComponent({ value, onChange }: FieldProps<'coverCode'>) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('careLabel.coverQuestion')} />
      <SingleChipGroup
        label={t('careLabel.coverQuestion')}
        options={COVER_CODES}
        getOptionLabel={code => t(`careLabel.coverCodes.${code}`)}
        value={value}
        onChange={coverCode => onChange({ coverCode })}
      />
    </>
  );
}

export const CoverCodeField = memo(CoverCodeFieldComponent);
