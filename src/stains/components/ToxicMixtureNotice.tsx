import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';

export function ToxicMixtureNotice() {
  const { t } = useTranslation();
  return (
    <Notice tone="danger" icon="alert-circle-outline" text={t('immediateAction.toxicMixture')} />
  );
}
