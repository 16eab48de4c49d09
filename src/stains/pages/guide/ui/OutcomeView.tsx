import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { RadioGrid } from '@/components/common/RadioGrid';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import { OUTCOME_BLOT_PROPS } from '@/stains/components/swatch/outcome-blots';
import { useRecordOutcome } from '@/stains/hooks/cases/useRecordOutcome';
import { OUTCOMES, type Case, type Outcome } from '@/stains/interfaces/case.interface';
import type { Blot } from '@/stains/interfaces/stain.interface';

interface OutcomeViewProps {
  stainCase: Case;
  blot: Blot;
  toolbar: ReactNode;
}

export function OutcomeView({ stainCase, blot, toolbar }: OutcomeViewProps) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  const { mutate, isError } = useRecordOutcome();
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  const options = OUTCOMES.map(value => ({
    value,
    label: t(`outcomes.${value}`),
    illustration: (
      <FabricSwatch
        edge="pinked"
        size={isCompact ? 60 : 116}
        item={stainCase.item}
        material={stainCase.material}
        color={stainCase.color}
        blot={blot}
        {...OUTCOME_BLOT_PROPS[value]}
      />
    ),
  }));

  function saveOutcome() {
    if (outcome !== null) {
      mutate({ caseId: stainCase.id, outcome });
    }
  }

  return (
    <>
      <ScreenScroll>
        <View className="-my-4">{toolbar}</View>
        <View className="gap-1">
          <AppText role="heading" size="title" weight="bold">
            {t('outcome.question')}
          </AppText>
          <AppText size="secondary" color="muted">
            {t('outcome.hint')}
          </AppText>
        </View>
        <RadioGrid
          label={t('outcome.question')}
          maxColumnCount={2}
          options={options}
          value={outcome}
          onChange={setOutcome}
        />
      </ScreenScroll>
      <ActionFooter>
        {isError && <SaveErrorNotice />}
        <ActionButton label={t('outcome.save')} disabled={outcome === null} onPress={saveOutcome} />
      </ActionFooter>
    </>
  );
}
