import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, LINE_BREAK } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { RadioGrid } from '@/components/common/RadioGrid';
import type { ItemCode } from '@/stains/interfaces/codes.interface';
import { isLaundered } from '@/stains/rules/fabric.rule';
import { ItemList } from './ItemList';
import { Sheet } from './Sheet';

const COMMON_ITEMS = ['washable', 'upholstery', 'carpet', 'mattress'] as const;
const ITEM_GROUPS = ['outdoor', 'other'] as const;
type ItemGroup = (typeof ITEM_GROUPS)[number];
type ItemTile = (typeof COMMON_ITEMS)[number] | ItemGroup;

const GROUP_ITEMS: Record<ItemGroup, ItemCode[]> = {
  outdoor: ['waterproof', 'down'],
  other: ['shoes', 'cap', 'soft_toy', 'flame_resistant'],
};

/** Constant elements, so that a tile re-renders only when its selection changes. */
const TILE_ICONS: Record<ItemTile, ReactNode> = {
  washable: <Icon name="shirt-outline" color="foreground" size={24} />,
  upholstery: <Icon name="car-outline" color="foreground" size={24} />,
  carpet: <Icon name="grid-outline" color="foreground" size={24} />,
  mattress: <Icon name="bed-outline" color="foreground" size={24} />,
  outdoor: <Icon name="rainy-outline" color="foreground" size={24} />,
  other: <Icon name="ellipsis-horizontal-outline" color="foreground" size={24} />,
};

interface ItemPickerProps {
  value: ItemCode;
  onChange: (item: ItemCode) => void;
  /** Omits the items that are not laundered, unless one is selected. */
  isLaundryOnly: boolean;
}

/** Tiles for the common items. The rarer ones open in a sheet, so use ItemList inside another sheet. */
export function ItemPicker({ value, onChange, isLaundryOnly }: ItemPickerProps) {
  const { t } = useTranslation();
  // sheetGroup outlives isSheetOpen, so that the sheet stays mounted while it closes.
  const [sheetGroup, setSheetGroup] = useState<ItemGroup | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedGroup = ITEM_GROUPS.find(group => GROUP_ITEMS[group].includes(value));
  const selectedTile = selectedGroup ?? COMMON_ITEMS.find(item => item === value) ?? null;

  const selectTile = useCallback(
    (tile: ItemTile) => {
      if (tile === 'outdoor' || tile === 'other') {
        setSheetGroup(tile);
        setIsSheetOpen(true);
      } else {
        onChange(tile);
      }
    },
    [onChange]
  );

  function selectSheetItem(item: ItemCode) {
    setIsSheetOpen(false);
    onChange(item);
  }

  function isOffered(item: ItemCode) {
    return !isLaundryOnly || isLaundered(item) || !isLaundered(value);
  }

  const tiles = [
    ...COMMON_ITEMS.map(item => ({
      value: item,
      label: t(`items.${item}`),
      isHidden: !isOffered(item),
    })),
    ...ITEM_GROUPS.map(group => ({ value: group, label: t(`triage.itemGroups.${group}`) })),
  ];

  return (
    <>
      <RadioGrid
        label={t('triage.itemQuestion')}
        maxColumnCount={3}
        options={tiles.map(tile => ({ ...tile, illustration: TILE_ICONS[tile.value] }))}
        value={selectedTile}
        onChange={selectTile}
      />
      {selectedGroup && (
        <AppText size="secondary" color="muted" className="rounded-field bg-accent-fill p-3">
          <AppText size="secondary" weight="semibold">
            {t(`items.${value}`)}
          </AppText>
          {LINE_BREAK + t(`itemExamples.${value}`)}
        </AppText>
      )}
      {sheetGroup && (
        <Sheet
          visible={isSheetOpen}
          title={t('triage.itemSheetTitle')}
          onClose={() => setIsSheetOpen(false)}
        >
          <ItemList
            items={GROUP_ITEMS[sheetGroup].filter(isOffered)}
            value={value}
            onChange={selectSheetItem}
          />
        </Sheet>
      )}
    </>
  );
}
