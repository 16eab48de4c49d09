import { Activity, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { CheckBadge } from '@/components/common/CheckBadge';
import { IconTile } from '@/components/common/IconTile';
import { useTileWidth, type TileWidth } from '@/components/hooks/useTileWidth';
import type { ItemCode } from '@/stains/interfaces/codes.interface';
import { MATERIAL_CHOICES, type MaterialChoice } from '@/stains/interfaces/triage.interface';
import { getMaterialTileKey } from '@/stains/rules/labels.rule';
import { listMaterialTiles } from '@/stains/rules/triage-form.rule';
import { FabricSwatch } from './swatch/FabricSwatch';

const MAX_COLUMN_COUNT = 4;
const TILE_MARGIN = 2;
const TILE_CLASSES = 'items-center gap-1.5 pb-2 pt-1 active:opacity-70';

interface MaterialTileProps {
  material: MaterialChoice;
  label: string;
  width: TileWidth;
  selected: boolean;
  onSelect: (material: MaterialChoice) => void;
}

function MaterialTileComponent({ material, label, width, selected, onSelect }: MaterialTileProps) {
  return (
    <AppPressable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={() => onSelect(material)}
      className={TILE_CLASSES}
      style={{ width }}
    >
      {material === 'unknown' ? (
        <IconTile icon="help" color="muted" size={48} />
      ) : (
        <FabricSwatch material={material} />
      )}
      {selected && (
        <View className="absolute top-0 h-14 w-14 rounded-card border-2 border-primary">
          <CheckBadge />
        </View>
      )}
      <AppText size="label" weight="medium" className="text-center">
        {label}
      </AppText>
    </AppPressable>
  );
}

const MaterialTile = memo(MaterialTileComponent);

function ReadLabelTileComponent({ width, onPress }: { width: TileWidth; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <AppPressable
      role="button"
      aria-label={t('triage.readLabel')}
      onPress={onPress}
      className={TILE_CLASSES}
      style={{ width }}
    >
      <IconTile icon="pricetag-outline" size={48} />
      <AppText size="label" weight="semibold" color="accent" className="text-center">
        {t('triage.readLabel')}
      </AppText>
    </AppPressable>
  );
}

const ReadLabelTile = memo(ReadLabelTileComponent);

export interface MaterialPickerProps {
  /** Selects the tiles. Null is 'washable'. */
  item?: ItemCode | null;
  /** Hides the tiles of 'washable', which most items share, instead of unmounting them. */
  canItemChange?: boolean;
  value: MaterialChoice | null;
  /** Also called for the tile that is already selected. */
  onChange: (material: MaterialChoice) => void;
  /** Adds the "Read label" tile. */
  onReadLabel?: () => void;
}

export function MaterialPicker({
  item,
  canItemChange = false,
  value,
  onChange,
  onReadLabel,
}: MaterialPickerProps) {
  const { t } = useTranslation();
  // Sized for every tile, so that the columns stay when the item changes.
  const allLabels = MATERIAL_CHOICES.map(material => t(getMaterialTileKey(material)));
  const width = useTileWidth(allLabels, MAX_COLUMN_COUNT, TILE_MARGIN);
  const visibleTiles = listMaterialTiles(item ?? 'washable', value);
  const retainedTiles = canItemChange ? listMaterialTiles('washable', null) : [];
  const mountedTiles = [...new Set([...visibleTiles, ...retainedTiles])];
  return (
    <View
      role="radiogroup"
      aria-label={t('triage.materialQuestion')}
      className="-mx-1 -mb-2 flex-row flex-wrap"
    >
      {mountedTiles.map(material => (
        <Activity key={material} mode={visibleTiles.includes(material) ? 'visible' : 'hidden'}>
          <MaterialTile
            material={material}
            label={t(getMaterialTileKey(material))}
            width={width}
            selected={material === value}
            onSelect={onChange}
          />
        </Activity>
      ))}
      {onReadLabel && <ReadLabelTile width={width} onPress={onReadLabel} />}
    </View>
  );
}
