import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { isWeakenedByUnknownFabric } from '@/stains/rules/guide-fit.rule';

export function CareLabelHint({ answers }: { answers: TriageAnswers }) {
  const { t } = useTranslation();
  const content = useContent();
  if (!isWeakenedByUnknownFabric(content, answers)) {
    return null;
  }
  return <Notice tone="info" icon="pricetag-outline" text={t('careLabel.hint')} />;
}
