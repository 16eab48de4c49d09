import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { Notice } from '@/components/common/Notice';
import { RadioGrid } from '@/components/common/RadioGrid';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { Sheet } from '@/stains/components/Sheet';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import { OUTCOME_BLOT_PROPS } from '@/stains/components/swatch/outcome-blots';
import { useRecordOutcome } from '@/stains/hooks/cases/useRecordOutcome';
import { OUTCOMES, type Case, type Outcome } from '@/stains/interfaces/case.interface';
import type { Blot } from '@/stains/interfaces/stain.interface';

/** Opens the outcome sheet on mount, and leaves a button that reopens it. */
export function OutcomePrompt({ stainCase, blot }: { stainCase: Case; blot: Blot }) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  const { mutate, isError } = useRecordOutcome();
  const [isSheetOpen, setIsSheetOpen] = useState(true);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  const options = OUTCOMES.map(value => ({
    value,
    label: t(`outcomes.${value}`),
    illustration: (
      <FabricSwatch
        edge="pinked"
        size={isCompact ? 60 : 84}
        material={stainCase.material}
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
      <ActionButton label={t('guide.recordOutcome')} onPress={() => setIsSheetOpen(true)} />
      <Sheet
        visible={isSheetOpen}
        title={t('outcome.question')}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <>
            {isError && <SaveErrorNotice />}
            <ActionButton
              label={t('outcome.save')}
              disabled={outcome === null}
              onPress={saveOutcome}
            />
          </>
        }
      >
        <RadioGrid
          label={t('outcome.question')}
          maxColumnCount={2}
          options={options}
          value={outcome}
          onChange={setOutcome}
        />
        <Notice tone="warning" icon="thermometer-outline" text={t('outcome.airDry')} />
      </Sheet>
    </>
  );
}
