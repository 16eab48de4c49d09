import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { useOpenTab } from '@/stains/hooks/navigation/useOpenTab';

export function HomeButton({ variant }: { variant?: 'primary' | 'plain' }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <ActionButton
      variant={variant}
      label={t('common.backToHome')}
      onPress={() => openTab('Home')}
    />
  );
}
