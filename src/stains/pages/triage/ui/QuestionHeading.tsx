import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/components/common/Notice';
import { SectionHeading } from '@/components/common/SectionHeading';
import { StepMarker } from '@/components/common/StepMarker';
import type { TriageQuestion } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { findOpenQuestion, useTriageDraftStore } from '@/stains/store/triage-draft.store';

const STEP_NUMBERS: Record<TriageQuestion, number> = { cause: 1, material: 2, treated: 3 };

interface QuestionHeadingProps {
  question: TriageQuestion;
  title: string;
}

/** Also says what is missing, from a refused submission until question is answered. */
function QuestionHeadingComponent({ question, title }: QuestionHeadingProps) {
  const { t } = useTranslation();
  const content = useContent();
  const missingAnswer = useTriageDraftStore(state => {
    if (state.reportedQuestion !== question || findOpenQuestion(content, state) !== question) {
      return null;
    }
    return state.pendingSearch === null ? question : 'search';
  });
  return (
    <>
      <SectionHeading
        leading={<StepMarker stepNumber={STEP_NUMBERS[question]} status="current" />}
        title={title}
      />
      {missingAnswer !== null && <ErrorNotice text={t(`triage.missing.${missingAnswer}`)} />}
    </>
  );
}

export const QuestionHeading = memo(QuestionHeadingComponent);
