import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/components/common/Notice';

export function SaveErrorNotice() {
  const { t } = useTranslation();
  return <ErrorNotice text={t('common.saveFailed')} />;
}
