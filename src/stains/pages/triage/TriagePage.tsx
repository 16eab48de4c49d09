import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { useScrollControl } from '@/components/hooks/useScrollControl';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { BackButton } from '@/stains/components/BackButton';
import { ExposureQuestion } from '@/stains/components/ExposureQuestion';
import { useEffectiveDraft } from '@/stains/hooks/triage/useEffectiveDraft';
import { useSubmitDraft } from '@/stains/hooks/triage/useSubmitDraft';
import type { TriageQuestion } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { resolveDraft } from '@/stains/rules/triage-draft.rule';
import { CauseFields } from './ui/CauseFields';
import { ConditionFields } from './ui/ConditionFields';
import { DraftSummary } from './ui/DraftSummary';
import { MaterialFields } from './ui/MaterialFields';
import { QuestionSection } from './ui/QuestionSection';

export function TriagePage() {
  const { t } = useTranslation();
  const { draft, labelResult } = useEffectiveDraft();
  const resolution = resolveDraft(useContent(), draft);
  const [hasUnresolvedQuery, setHasUnresolvedQuery] = useState(false);
  const { submitDraft, submitExposure } = useSubmitDraft();
  const [reportedQuestion, setReportedQuestion] = useState<TriageQuestion | null>(null);
  const { scrollRef, scrollToChild } = useScrollControl();
  const causeRef = useRef<View>(null);
  const materialRef = useRef<View>(null);
  const treatedRef = useRef<View>(null);
  const sectionRefs = { cause: causeRef, material: materialRef, treated: treatedRef };
  const draftQuestion = resolution.status === 'incomplete' ? resolution.missingQuestion : null;
  // The typed text may name a hazard, so it is resolved first even when a stop is certain.
  const missingQuestion = hasUnresolvedQuery ? 'cause' : draftQuestion;

  const hasLabelResult = labelResult !== null;

  // The label's result replaces the taller fabric picker, which would leave it above the viewport.
  useFocusEffect(
    useCallback(() => {
      if (hasLabelResult) {
        scrollToChild(materialRef.current);
      }
    }, [hasLabelResult, scrollToChild])
  );

  function handleSubmit() {
    Keyboard.dismiss();
    if (missingQuestion === null) {
      submitDraft();
      return;
    }
    setReportedQuestion(missingQuestion);
    scrollToChild(sectionRefs[missingQuestion].current);
  }

  function getSectionProps(question: TriageQuestion) {
    const isReported = question === missingQuestion && question === reportedQuestion;
    return {
      error: isReported ? t(`triage.missing.${question}`) : null,
      ref: sectionRefs[question],
    };
  }

  return (
    <Screen>
      <ScreenHeader leading={<BackButton variant="close" />} title={t('common.newStain')} />
      <ScreenScroll ref={scrollRef}>
        <QuestionSection
          stepNumber={1}
          title={t('triage.causeQuestion')}
          isAnswered={draft.stainId !== null && !hasUnresolvedQuery}
          {...getSectionProps('cause')}
        >
          <CauseFields onHasQueryChange={setHasUnresolvedQuery} />
          <ExposureQuestion onConfirm={submitExposure} />
        </QuestionSection>
        <QuestionSection
          stepNumber={2}
          title={t('triage.materialQuestion')}
          isAnswered={draft.material !== null}
          {...getSectionProps('material')}
        >
          <MaterialFields />
        </QuestionSection>
        <QuestionSection
          stepNumber={3}
          title={t('triage.conditionQuestion')}
          {...getSectionProps('treated')}
        >
          <ConditionFields />
        </QuestionSection>
      </ScreenScroll>
      <ActionFooter>
        <DraftSummary draft={draft} />
        <ActionButton label={t('triage.submit')} onPress={handleSubmit} />
      </ActionFooter>
    </Screen>
  );
}
