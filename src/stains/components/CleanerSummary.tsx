import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Panel } from '@/components/common/Panel';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { joinPhrases } from '@/helpers/text.helper';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { getAgeLabel, getFabricLabels, getTreatedLabel } from './labels';

interface CleanerSummaryProps {
  stainTitle: string;
  answers: TriageAnswers;
  usedAgents: CleaningAgent[];
}

export function CleanerSummary({ stainTitle, answers, usedAgents }: CleanerSummaryProps) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  const products: string[] = usedAgents.map(agent => t(`agents.${agent}`));
  if (answers.treatedWith !== null) {
    products.unshift(getTreatedLabel(t, answers.treatedWith));
  }
  const rows = [
    { label: t('summary.stain'), values: [stainTitle, getAgeLabel(t, answers.fresh)] },
    { label: t('summary.fabric'), values: getFabricLabels(t, answers) },
    { label: t('summary.used'), values: products.length > 0 ? products : [t('summary.nothing')] },
    {
      label: t('summary.heat'),
      values: [t(answers.heatExposed ? 'summary.heated' : 'summary.notHeated')],
    },
  ];
  return (
    <Panel className="gap-2.5 p-4">
      <AppText role="heading" weight="bold">
        {t('summary.title')}
      </AppText>
      {rows.map(({ label, values }) => (
        <View key={label} accessible className={isCompact ? '' : 'flex-row gap-4'}>
          <AppText size="secondary" color="muted">
            {label}
          </AppText>
          <AppText
            size="secondary"
            weight="semibold"
            className={isCompact ? '' : 'flex-1 text-right'}
          >
            {joinPhrases(values)}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}
