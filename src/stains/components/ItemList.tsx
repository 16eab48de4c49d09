import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RadioCard } from '@/components/common/RadioCard';
import { ITEM_CODES, type ItemCode } from '@/stains/interfaces/codes.interface';
import { ClothesSwatch } from './ClothesSwatch';
import { FabricSwatch } from './swatch/FabricSwatch';

interface ItemListProps {
  items?: readonly ItemCode[];
  /** Null is shown as 'washable'. */
  value: ItemCode | null;
  onChange: (item: ItemCode) => void;
}

/** One row per item, with its swatch and examples. For use inside a sheet. */
export function ItemList({ items = ITEM_CODES, value, onChange }: ItemListProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('triage.itemQuestion')} className="gap-2">
      {items.map(item => (
        <RadioCard
          key={item}
          illustration={item === 'washable' ? <ClothesSwatch /> : <FabricSwatch item={item} />}
          label={t(`items.${item}`)}
          hint={t(`itemExamples.${item}`)}
          selected={item === (value ?? 'washable')}
          onPress={() => onChange(item)}
        />
      ))}
    </View>
  );
}
