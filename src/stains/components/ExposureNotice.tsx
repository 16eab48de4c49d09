import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';

/** The short form of ExposureFirstAid, for a page that has other content to show. */
export function ExposureNotice({ isConfirmed = false }: { isConfirmed?: boolean }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="danger"
      icon="medkit"
      title={t(isConfirmed ? 'exposure.confirmedTitle' : 'exposure.noticeTitle')}
      text={t('exposure.notice')}
    />
  );
}
