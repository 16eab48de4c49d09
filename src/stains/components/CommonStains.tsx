import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { TileGrid } from '@/components/common/TileGrid';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { getStain } from '@/stains/rules/stain.rule';
import { FabricSwatch } from './swatch/FabricSwatch';

const COMMON_STAIN_IDS = [
  'coffee',
  'red_wine',
  'blood',
  'cooking_oil',
  'grass',
  'tea',
  'sweat',
  'ketchup',
  'berries',
  'ballpoint_ink',
] as const;
/** Fits the longest word of a label five times at the default text size. */
const MIN_FIVE_COLUMN_WIDTH = 310;

interface CommonStainsProps {
  /** Default: all of COMMON_STAIN_IDS. */
  stainCount?: number;
  onSelect: (stain: StainEntry) => void;
}

export function CommonStains({ stainCount, onSelect }: CommonStainsProps) {
  const { t } = useTranslation();
  const content = useContent();
  const isCompact = useCompactLayout();
  const { width, fontScale } = useWindowDimensions();
  const tileWidth = width / fontScale >= MIN_FIVE_COLUMN_WIDTH ? '19.99%' : '49.99%';

  const tiles = COMMON_STAIN_IDS.slice(0, stainCount).map(id => {
    const stain = getStain(content, id);
    return {
      id,
      label: t(`home.commonStains.${id}`),
      illustration: <FabricSwatch size={isCompact ? 40 : 60} blot={stain.blot} />,
      onPress: () => onSelect(stain),
    };
  });
  return <TileGrid tiles={tiles} tileWidth={tileWidth} />;
}
