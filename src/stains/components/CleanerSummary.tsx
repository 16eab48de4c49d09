import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Panel } from '@/components/common/Panel';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { joinPhrases } from '@/helpers/text.helper';
import { useEarlierAttempts } from '@/stains/hooks/cases/useEarlierAttempts';
import type { Case } from '@/stains/interfaces/case.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { getAgeLabel, getFabricLabels, getTreatedLabel } from './labels';

/** A stored case, or a draft that could not be stored. */
export type Attempt = TriageAnswers & Pick<Case, 'usedAgents' | 'previousCaseId'>;

/** The facts for a professional cleaner, including the products of earlier attempts. */
export function CleanerSummary({ stainTitle, attempt }: { stainTitle: string; attempt: Attempt }) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  const { data: earlierAttempts = [] } = useEarlierAttempts(attempt.previousCaseId);
  const attempts = [...earlierAttempts, attempt];

  function listProducts({ treatedWith, usedAgents }: Attempt): string[] {
    const agentLabels = usedAgents.map(agent => t(`agents.${agent}`));
    return treatedWith === null ? agentLabels : [getTreatedLabel(t, treatedWith), ...agentLabels];
  }

  const products = [...new Set(attempts.flatMap(listProducts))];
  const rows = [
    { label: t('summary.stain'), values: [stainTitle, getAgeLabel(t, attempt.fresh)] },
    { label: t('summary.fabric'), values: getFabricLabels(t, attempt) },
    { label: t('summary.used'), values: products.length > 0 ? products : [t('summary.nothing')] },
    {
      label: t('summary.heat'),
      values: [t(attempt.heatExposed ? 'summary.heated' : 'summary.notHeated')],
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
