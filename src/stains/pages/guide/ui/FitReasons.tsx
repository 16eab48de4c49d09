import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import type { Case } from '@/stains/interfaces/case.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { listFitReasons } from '@/stains/rules/guide-fit.rule';
import { getCaseAnswers } from '@/stains/rules/guide-refit.rule';

export function FitReasons({ stainCase }: { stainCase: Case }) {
  const { t } = useTranslation();
  const content = useContent();
  // Computed once: it builds several guides, and the answers of a case never change.
  const [reasons] = useState(() => listFitReasons(content, getCaseAnswers(stainCase)));
  if (reasons.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="info"
      icon="information-circle-outline"
      title={t('plan.reasonsTitle')}
      text={reasons.map(reason => t(`plan.reasons.${reason}`)).join('\n')}
    />
  );
}
