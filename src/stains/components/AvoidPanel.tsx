import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Overline } from '@/components/common/Overline';
import { Panel } from '@/components/common/Panel';
import { useLanguage } from '@/i18n/useLanguage';
import type { LocalText } from '@/interfaces/locale.interface';

export function AvoidPanel({ items }: { items: LocalText[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (items.length === 0) {
    return null;
  }
  return (
    <Panel className="gap-2.5 p-4">
      <Overline color="danger" text={t('immediateAction.avoid')} />
      {items.map(item => (
        <View key={item.en} className="flex-row gap-2.5">
          <Icon name="close-circle" color="danger" />
          <AppText className="flex-1">{item[language]}</AppText>
        </View>
      ))}
    </Panel>
  );
}
