import type { ColorCode, ItemCode } from '@/stains/interfaces/codes.interface';
import { COLORS } from './colors';
import { ITEM_WEAVES, MATERIAL_WEAVES, type SwatchMaterial, type Weave } from './weaves';

export interface Fabric extends Weave {
  /** For outlines and seams. */
  edgeColor: string;
  /** For collars, cuffs and faces that are turned from the light. */
  shadeColor: string;
  isDark: boolean;
}

/** Interpolates two #RRGGBB colours. A ratio of 0 returns fromColor, and 1 returns toColor. */
function mixColors(fromColor: string, toColor: string, ratio: number): string {
  const channels = [1, 3, 5].map(index => {
    const from = parseInt(fromColor.slice(index, index + 2), 16);
    const to = parseInt(toColor.slice(index, index + 2), 16);
    return Math.round(from + (to - from) * ratio);
  });
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}

function getTint({ dyedColor }: Weave, colorCode: ColorCode): string {
  switch (colorCode) {
    case 'white':
      return COLORS.white;
    case 'colored':
      return dyedColor;
    case 'dark':
      return mixColors(dyedColor, COLORS.darkDye, 0.9);
  }
}

/** A colorCode of null keeps the weave's default colours. */
export function getFabric(
  item: ItemCode,
  material: SwatchMaterial,
  colorCode: ColorCode | null
): Fabric {
  const weave = item === 'washable' ? MATERIAL_WEAVES[material] : ITEM_WEAVES[item];
  const color = colorCode ? getTint(weave, colorCode) : weave.color;
  const isDark = colorCode === 'dark';
  const contrastColor = isDark ? COLORS.white : COLORS.ink;
  return {
    ...weave,
    color,
    threadColor: colorCode ? mixColors(color, contrastColor, 0.09) : weave.threadColor,
    shadeColor: mixColors(color, contrastColor, 0.16),
    edgeColor: mixColors(color, contrastColor, isDark ? 0.45 : 0.38),
    isDark,
  };
}

/** Returns a paler copy of weave, for the background of a whole item. */
export function getBackdrop(weave: Weave): Weave {
  return {
    ...weave,
    color: mixColors(weave.color, COLORS.paper, 0.72),
    threadColor: mixColors(weave.threadColor, COLORS.paper, 0.72),
  };
}
