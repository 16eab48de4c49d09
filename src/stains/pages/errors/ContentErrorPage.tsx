import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import type { RootPageProps } from '@/navigation/routes';
import { ErrorScreen } from './ui/ErrorScreen';

export function ContentErrorPage({ navigation }: RootPageProps<'ContentError'>) {
  const { t } = useTranslation();
  return (
    <ErrorScreen title={t('errors.contentTitle')} text={t('errors.contentText')}>
      <ActionButton
        icon="time-outline"
        label={t('tabs.history')}
        onPress={() => navigation.navigate('StackedHistory')}
      />
      <ActionButton
        variant="plain"
        size="small"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </ErrorScreen>
  );
}
