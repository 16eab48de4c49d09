import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';

export function ExposureNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="danger"
      icon="medkit"
      title={t('exposure.noticeTitle')}
      text={t('exposure.notice')}
    />
  );
}
