import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Panel } from '@/components/common/Panel';
import { lowercaseFirst } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import type { Supply } from '@/stains/interfaces/guide.interface';

export function SupplyList({ supplies }: { supplies: Supply[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const requiredSupplies = supplies.filter(supply => !supply.optional);
  const optionalNames = supplies
    .filter(supply => supply.optional)
    .map(supply => lowercaseFirst(supply[language]));
  return (
    <Panel className="gap-2 p-4">
      {requiredSupplies.map(supply => (
        <View key={supply.id} className="flex-row gap-2.5">
          <Icon name="checkmark" color="accent" />
          <AppText className="flex-1">{supply[language]}</AppText>
        </View>
      ))}
      {optionalNames.length > 0 && (
        <AppText size="secondary" color="muted">
          {t('entry.optionalSupplies', { supplies: optionalNames.join('; ') })}
        </AppText>
      )}
    </Panel>
  );
}
