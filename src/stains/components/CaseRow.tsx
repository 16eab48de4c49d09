import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import {
  insertNoBreakSpaces,
  joinLabels,
  lowercaseFirst,
  uppercaseFirst,
} from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { useOptionalStain } from '@/stains/hooks/content/useOptionalStain';
import { useTimeFormatter } from '@/stains/hooks/device/useTimeFormatter';
import { useOverdueText } from '@/stains/hooks/timers/useOverdueText';
import type { CaseSummary } from '@/stains/interfaces/case.interface';
import { formatItemLabel } from '@/stains/rules/item-label.rule';
import { CaseStatusPill } from './CaseStatusPill';
import { DraftSwatch } from './DraftSwatch';

interface CaseRowProps {
  summary: CaseSummary;
  /** Replaces the time of day, for a list that is not grouped by day. */
  dayLabel?: string;
  routeName?: 'CaseDetail' | 'CaseFlow';
}

function CaseRowComponent({ summary, dayLabel, routeName = 'CaseDetail' }: CaseRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatTime = useTimeFormatter();
  const navigation = useNavigation();
  const stain = useOptionalStain(summary.stainId);
  const overdueText = useOverdueText(summary.unrinsedSoak ?? summary.timer);
  const { state, stepCount, givenAnswers, attemptNumber } = summary;

  function getProgressOrTimeLabel(): string {
    if (state === 'in_progress') {
      const stepNumber = Math.min(summary.currentStepIndex + 1, stepCount);
      return lowercaseFirst(t('guide.progress', { stepNumber, stepCount }));
    }
    return dayLabel ?? formatTime(new Date(summary.createdAt));
  }

  const labels = [
    attemptNumber > 1 ? t('history.attempt', { attemptNumber }) : null,
    formatItemLabel(t, givenAnswers),
    getProgressOrTimeLabel(),
  ].filter(label => label !== null);

  return (
    <ListRow
      leading={<DraftSwatch draft={givenAnswers} stain={stain} />}
      title={summary.stainTitles[language]}
      subtitle={uppercaseFirst(joinLabels(labels.map(insertNoBreakSpaces)))}
      badge={overdueText === null && <CaseStatusPill {...summary} />}
      footer={
        overdueText !== null && <Notice tone="danger" icon="water-outline" text={overdueText} />
      }
      onPress={() => navigation.navigate(routeName, { caseId: summary.id })}
    />
  );
}

export const CaseRow = memo(CaseRowComponent);
