import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { joinPhrases, lowercaseFirst } from '@/helpers/text.helper';
import type { Case } from '@/stains/interfaces/case.interface';
import { listFailedProductLabels } from '@/stains/rules/summary-labels.rule';

/** Names every product that failed a spot test, in this attempt or an earlier one. */
export function FailedTestNotice({ stainCase }: { stainCase: Case }) {
  const { t } = useTranslation();
  const labels = listFailedProductLabels(t, stainCase);
  if (labels.length === 0) {
    return null;
  }
  const products = lowercaseFirst(joinPhrases(labels));
  return <Notice tone="warning" icon="flask-outline" text={t('stop.failedTest', { products })} />;
}
