import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import type { RootPageProps } from '@/navigation/routes';
import { BackButton } from '@/stains/components/BackButton';
import { CareLabelResultNotice } from '@/stains/components/CareLabelResultNotice';
import { useUnsavedCase } from '@/stains/hooks/triage/useUnsavedCase';
import type { CareLabel } from '@/stains/interfaces/care-label.interface';
import { isLabelEmpty, mayHaveCoverCode } from '@/stains/rules/care-label.rule';
import { EMPTY_CARE_LABEL } from '@/stains/rules/triage-draft.rule';
import { answerQuestion, useTriageDraftStore } from '@/stains/store/triage-draft.store';
import { CoverCodeField, FibreField, WashField } from './ui/CareLabelFields';
import { LabelLocationNotice } from './ui/LabelLocationNotice';

/** Edits a copy of the draft's label. Only the footer button applies it. */
export function CareLabelPage({ navigation }: RootPageProps<'CareLabel'>) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  const draft = useTriageDraftStore(state => state.draft);
  const [careLabel, setCareLabel] = useState(draft.careLabel ?? EMPTY_CARE_LABEL);
  const unsavedCase = useUnsavedCase({ ...draft, careLabel });
  const { item } = unsavedCase;
  const hasAnswers = !isLabelEmpty(careLabel);

  const updateCareLabel = useCallback(
    (changes: Partial<CareLabel>) =>
      setCareLabel(previousLabel => ({ ...previousLabel, ...changes })),
    []
  );

  function applyCareLabel() {
    answerQuestion('material', { careLabel });
    navigation.popTo('Triage');
  }

  return (
    <Screen>
      <ScreenHeader leading={<BackButton />} title={t('careLabel.title')} />
      <ScreenScroll>
        <LabelLocationNotice item={item} />
        <FibreField value={careLabel.fibres} onChange={updateCareLabel} />
        <WashField value={careLabel.washInstruction} onChange={updateCareLabel} />
        {(mayHaveCoverCode(item) || draft.careLabel?.coverCode) && (
          <CoverCodeField value={careLabel.coverCode} onChange={updateCareLabel} />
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
