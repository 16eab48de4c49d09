import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { ErrorScreen } from './ui/ErrorScreen';

export function RenderErrorPage({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <ErrorScreen title={t('errors.renderTitle')} text={t('errors.renderText')}>
      <ActionButton label={t('common.backToHome')} onPress={() => resetErrorBoundary()} />
    </ErrorScreen>
  );
}
