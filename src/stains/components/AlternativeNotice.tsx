import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { lowercaseFirst } from '@/helpers/text.helper';
import type { Case } from '@/stains/interfaces/case.interface';
import { findFailureChange } from '@/stains/rules/guide-notices.rule';

/** Names the product that failed its spot test, and what the guide does without it. */
export function AlternativeNotice({ stainCase }: { stainCase: Case }) {
  const { t } = useTranslation();
  const change = findFailureChange(stainCase);
  if (change === null) {
    return null;
  }
  const text =
    change.kind === 'substitute'
      ? t('guide.failure.substitute', { product: lowercaseFirst(t(`agents.${change.substitute}`)) })
      : t(`guide.failure.${change.kind}`);
  return (
    <Notice
      tone="info"
      icon="swap-horizontal-outline"
      title={t('guide.failure.title', { product: t(`agents.${change.failedAgent}`) })}
      text={text}
    />
  );
}
