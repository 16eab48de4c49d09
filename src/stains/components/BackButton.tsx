import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';

export function BackButton({ variant = 'back' }: { variant?: 'back' | 'close' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={variant === 'back' ? 'chevron-back' : 'close'}
      label={t(`common.${variant}`)}
      onPress={() => navigation.goBack()}
    />
  );
}
