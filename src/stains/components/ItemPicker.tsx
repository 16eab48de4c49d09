import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardGrid } from '@/components/common/CardGrid';
import { Icon, type IconName } from '@/components/common/Icon';
import { RadioCard } from '@/components/common/RadioCard';
import { useColumnCount } from '@/components/hooks/useColumnCount';
import type { ItemCode } from '@/stains/interfaces/codes.interface';
import { isLaundered } from '@/stains/rules/fabric.rule';
import { ItemList } from './ItemList';
import { Sheet } from './Sheet';

const COMMON_ITEMS = ['washable', 'upholstery', 'carpet', 'mattress'] as const;
const ITEM_GROUPS = ['outdoor', 'other'] as const;
type CommonItem = (typeof COMMON_ITEMS)[number];
type ItemGroup = (typeof ITEM_GROUPS)[number];

const GROUP_ITEMS: Record<ItemGroup, ItemCode[]> = {
  outdoor: ['waterproof', 'down'],
  other: ['shoes', 'cap', 'soft_toy', 'flame_resistant'],
};

const TILE_ICONS: Record<CommonItem | ItemGroup, IconName> = {
  washable: 'shirt-outline',
  upholstery: 'car-outline',
  carpet: 'grid-outline',
  mattress: 'bed-outline',
  outdoor: 'rainy-outline',
  other: 'ellipsis-horizontal-outline',
};

const MAX_COLUMN_COUNT = 3;

interface ItemTileProps<Value> {
  value: Value;
  label: string;
  columnCount: number;
  selected: boolean;
  onSelect: (value: Value) => void;
}

function ItemTileComponent<Value extends CommonItem | ItemGroup>({
  value,
  onSelect,
  ...cardProps
}: ItemTileProps<Value>) {
  return (
    <RadioCard
      {...cardProps}
      layout="tile"
      illustration={<Icon name={TILE_ICONS[value]} color="foreground" size={24} />}
      onPress={() => onSelect(value)}
    />
  );
}

// memo drops the type parameter of a generic component.
const ItemTile = memo(ItemTileComponent) as typeof ItemTileComponent;

interface ItemPickerProps {
  /** Null is shown as 'washable'. */
  value: ItemCode | null;
  onChange: (item: ItemCode) => void;
  /** Omits the items that are not laundered, unless one is selected. */
  isLaundryOnly?: boolean;
}

/** Tiles for the common items. The rarer ones open in a sheet, so use ItemList inside another sheet. */
export function ItemPicker({ value, onChange, isLaundryOnly = false }: ItemPickerProps) {
  const { t } = useTranslation();
  // The group outlives isOpen, so that the sheet keeps its rows while it closes.
  const [sheet, setSheet] = useState({ group: 'other' as ItemGroup, isOpen: false });
  const openSheet = useCallback((group: ItemGroup) => setSheet({ group, isOpen: true }), []);
  const closeSheet = () => setSheet({ ...sheet, isOpen: false });
  const columnCount = useColumnCount(
    [
      ...COMMON_ITEMS.map(item => t(`items.${item}`)),
      ...ITEM_GROUPS.map(group => t(`triage.itemGroups.${group}`)),
    ],
    MAX_COLUMN_COUNT
  );
  const selectedItem = value ?? 'washable';
  const selectedGroup = ITEM_GROUPS.find(group => GROUP_ITEMS[group].includes(selectedItem));

  function isOffered(item: ItemCode) {
    return !isLaundryOnly || isLaundered(item) || !isLaundered(selectedItem);
  }

  function selectSheetItem(item: ItemCode) {
    closeSheet();
    onChange(item);
  }

  return (
    <>
      <CardGrid role="radiogroup" aria-label={t('triage.itemQuestion')} columnCount={columnCount}>
        {COMMON_ITEMS.filter(isOffered).map(item => (
          <ItemTile
            key={item}
            value={item}
            label={t(`items.${item}`)}
            columnCount={columnCount}
            selected={item === selectedItem}
            onSelect={onChange}
          />
        ))}
        {ITEM_GROUPS.map(group => (
          <ItemTile
            key={group}
            value={group}
            label={t(`triage.itemGroups.${group}`)}
            columnCount={columnCount}
            selected={group === selectedGroup}
            onSelect={openSheet}
          />
        ))}
      </CardGrid>
      {selectedGroup && (
        <ItemList items={[selectedItem]} value={value} onChange={() => openSheet(selectedGroup)} />
      )}
      <Sheet visible={sheet.isOpen} title={t('triage.itemSheetTitle')} onClose={closeSheet}>
        <ItemList
          items={GROUP_ITEMS[sheet.group].filter(isOffered)}
          value={value}
          onChange={selectSheetItem}
        />
      </Sheet>
    </>
  );
}
