import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import { joinLabels, lowercaseFirst } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { useOptionalStain } from '@/stains/hooks/content/useOptionalStain';
import { useTimeFormatter } from '@/stains/hooks/device/useTimeFormatter';
import type { CaseSummary } from '@/stains/interfaces/case.interface';
import { getDraftFabric } from '@/stains/rules/triage-draft.rule';
import { CaseStatusPill } from './CaseStatusPill';
import { FabricSwatch } from './swatch/FabricSwatch';

interface CaseRowProps {
  summary: CaseSummary;
  /** Replaces the time of day, for a list that is not grouped by day. */
  dayLabel?: string;
}

function CaseRowComponent({ summary, dayLabel }: CaseRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatTime = useTimeFormatter();
  const navigation = useNavigation();
  const stain = useOptionalStain(summary.stainId);
  const { state, stepCount } = summary;
  const { material } = getDraftFabric(summary.givenAnswers);

  function getProgressOrTimeLabel(): string {
    if (state === 'in_progress') {
      const stepNumber = Math.min(summary.currentStepIndex + 1, stepCount);
      return lowercaseFirst(t('guide.progress', { stepNumber, stepCount }));
    }
    return dayLabel ?? formatTime(new Date(summary.createdAt));
  }

  return (
    <ListRow
      leading={<FabricSwatch material={material} blot={stain?.blot} />}
      title={summary.stainTitles[language]}
      subtitle={joinLabels([t(`materials.${material}`), getProgressOrTimeLabel()])}
      badge={<CaseStatusPill state={state} outcome={summary.outcome} timer={summary.timer} />}
      onPress={() => navigation.navigate('CaseDetail', { caseId: summary.id })}
    />
  );
}

export const CaseRow = memo(CaseRowComponent);
