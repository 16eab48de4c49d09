import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';

export function AlternativeNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="info"
      icon="swap-horizontal-outline"
      title={t('guide.alternativeTitle')}
      text={t('guide.alternativeText')}
    />
  );
}
