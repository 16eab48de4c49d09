import type { ItemCode } from '@/stains/interfaces/codes.interface';
import { COLORS } from './colors';
import { drawCircles, drawEllipse, drawRect } from './paths';
import type { SwatchMaterial } from './weaves';

/** A whole item, centred in a 100 × 100 viewBox. */
export interface Figure {
  height: number;
  outlinePath: string;
  /** Filled with the fabric's shadeColor. */
  shadePath: string;
  seamPath: string;
  /** Parts that are not made of the fabric. */
  trims: { path: string; color: string }[];
  blot: { x: number; y: number; scale: number };
  /** An inconspicuous point for the spot test. */
  testPoint: { x: number; y: number };
}

export type FigureName = ItemCode | 'sweater' | 'jeans' | 'cushion_cover';

const WASHABLE_FIGURE_NAMES: Partial<Record<SwatchMaterial, FigureName>> = {
  wool: 'sweater',
  denim: 'jeans',
  upholstery_removable_cover: 'cushion_cover',
};

export function getFigureName(item: ItemCode, material: SwatchMaterial): FigureName {
  return item === 'washable' ? WASHABLE_FIGURE_NAMES[material] ?? item : item;
}

export const FIGURES: Record<FigureName, Figure> = {
  washable: {
    height: 84,
    outlinePath:
      'M37 8Q50 12 63 8L77 13Q81 15 84 19L97 37L83 47L75 38V89Q75 92 72 92H28Q25 92 25 89V38L17 47L3 37L16 19Q19 15 23 13Z',
    shadePath: 'M37 8Q50 12 63 8C61 24 39 24 37 8Z',
    seamPath: 'M25 38Q27 24 23 13M75 38Q73 24 77 13M25 86H75M6 33L20 43M94 33L80 43',
    trims: [],
    blot: { x: 50, y: 47, scale: 0.52 },
    testPoint: { x: 69, y: 86 },
  },
  sweater: {
    height: 84,
    outlinePath:
      'M39 8H61L63 12L76 16Q84 19 86 29L97 76L95 84L85 86L82 79L74 44V83L72 92H28L26 83V44L18 79L15 86L5 84L3 76L14 29Q16 19 24 16L37 12Z',
    shadePath:
      'M39 8H61L63 12C58 24 42 24 37 12ZM26 83H74L72 92H28ZM3 76L18 79L15 86L5 84ZM97 76L95 84L85 86L82 79Z',
    seamPath: `M26 44Q29 28 24 16M74 44Q71 28 76 16M40 9Q50 21 60 9M30 84${'m5 0v7m0 -7'.repeat(
      7
    )}`,
    trims: [],
    blot: { x: 50, y: 47, scale: 0.5 },
    testPoint: { x: 68, y: 84 },
  },
  jeans: {
    height: 94,
    outlinePath: 'M27 3H73Q79 30 79 97H57L50 42L43 97H21Q21 30 27 3Z',
    shadePath: 'M27 3H73L74.3 10H25.7ZM21 90H44L43 97H21ZM56 90H79V97H57Z',
    seamPath: 'M50 10V42M55 10V25Q55 30 50 31M38 10Q37 21 24 22M62 10Q63 21 76 22M35 3V10M65 3V10',
    trims: [{ path: drawCircles([50, 6.5, 2.2]), color: COLORS.yellow }],
    blot: { x: 36, y: 38, scale: 0.36 },
    testPoint: { x: 70, y: 90 },
  },
  cushion_cover: {
    height: 84,
    outlinePath:
      'M12 8Q50 15 88 8Q93 7 92 12Q86 50 92 88Q93 93 88 92Q50 86 12 92Q7 93 8 88Q14 50 8 12Q7 7 12 8Z',
    shadePath: drawRect(24, 78, 52, 4, 2),
    seamPath: 'M12 12L22 22M88 12L78 22M12 88L19 80M88 88L81 80',
    trims: [{ path: drawRect(66, 79, 4, 8, 2), color: COLORS.steelLight }],
    blot: { x: 50, y: 45, scale: 0.58 },
    testPoint: { x: 80, y: 82 },
  },
  upholstery: {
    height: 58,
    outlinePath:
      'M20 21H80Q89 21 89 30V42Q98 41 98 49V69Q98 73 94 73H6Q2 73 2 69V49Q2 41 11 42V30Q11 21 20 21Z',
    shadePath: 'M2 49a7 7 0 0 1 14 0V66H84V49a7 7 0 0 1 14 0V69Q98 73 94 73H6Q2 73 2 69Z',
    seamPath: 'M50 21V66M16 55Q17 51 22 51H45Q50 51 50 55Q50 51 55 51H78Q83 51 84 55',
    trims: [{ path: 'M10 73h7l-2 6h-4ZM83 73h7l-1 6h-4Z', color: COLORS.wood }],
    blot: { x: 33, y: 48, scale: 0.38 },
    testPoint: { x: 91, y: 68 },
  },
  carpet: {
    height: 52,
    outlinePath: 'M19 28H81L98 67V70H2V67Z',
    shadePath: 'M19 28H81L98 67V70H2V67ZM23 32L11 63H89L77 32Z',
    seamPath: `M2 67H98M0 70${'m4 0v6m0 -6'.repeat(24)}M17 28${'m3 0v-4m0 4'.repeat(21)}`,
    trims: [],
    blot: { x: 47, y: 47, scale: 0.42 },
    testPoint: { x: 90, y: 65 },
  },
  mattress: {
    height: 52,
    outlinePath:
      'M24 26H76Q80 26 82 30L97 57Q98 59 98 62V71Q98 76 93 76H7Q2 76 2 71V62Q2 59 3 57L18 30Q20 26 24 26Z',
    shadePath: 'M2 60Q3 63 8 63H92Q97 63 98 60V71Q98 76 93 76H7Q2 76 2 71Z',
    seamPath: drawRect(20, 68, 14, 3, 1.5) + drawRect(66, 68, 14, 3, 1.5),
    trims: [
      {
        path: 'M27 23Q37 21 48 23Q50 28 48 33Q35 36 22 33Q22 27 27 23ZM73 23Q63 21 52 23Q50 28 52 33Q65 36 78 33Q78 27 73 23Z',
        color: COLORS.waterLight,
      },
    ],
    blot: { x: 48, y: 48, scale: 0.38 },
    testPoint: { x: 90, y: 70 },
  },
  waterproof: {
    height: 94,
    outlinePath:
      'M35 23C31 -3 69 -3 65 23L76 27Q82 30 84 37L96 79L84 83L74 53L77 94Q50 100 23 94L26 53L16 83L4 79L16 37Q18 30 24 27Z',
    shadePath: 'M50 30C32 21 41 9 50 9S68 21 50 30ZM29 73H43V78H29ZM57 73H71V78H57Z',
    seamPath:
      'M50 30V97M35 23Q42 30 50 30T65 23M45 30V39M55 30V39M26 53L28 36M74 53L72 36M6 74L18 78M94 74L82 78M30 78V87H42V78M58 78V87H70V78',
    trims: [],
    blot: { x: 53, y: 54, scale: 0.42 },
    testPoint: { x: 72, y: 91 },
  },
  down: {
    height: 88,
    outlinePath:
      'M37 6H63Q67 10 65 16Q84 17 86 33Q93 40 91 48Q97 56 94 63Q99 72 95 79L83 81Q78 76 78 70Q81 77 77 82Q80 94 70 94H30Q20 94 23 82Q19 77 22 70Q22 76 17 81L5 79Q1 72 6 63Q3 56 9 48Q7 40 14 33Q16 17 35 16Q33 10 37 6Z',
    shadePath:
      'M37 6H63Q67 10 65 16L50 24L35 16Q33 10 37 6ZM5 79L17 81L16 86L6 84ZM95 79L94 84L84 86L83 81Z',
    seamPath:
      'M40 6L50 16L60 6M50 16V94M22 70Q23 44 28 26M78 70Q77 44 72 26M26 37Q50 42 74 37M24 52Q50 57 76 52M22 67Q50 72 78 67M23 81Q50 86 77 81M14 33L26 37M9 48L24 52M6 63L22 67M86 33L74 37M91 48L76 52M94 63L78 67',
    trims: [{ path: drawRect(48, 24, 4, 8, 2), color: COLORS.white }],
    blot: { x: 52, y: 50, scale: 0.46 },
    testPoint: { x: 71, y: 88 },
  },
  flame_resistant: {
    height: 96,
    outlinePath:
      'M33 2H40L42 17H58L60 2H67L65 28Q66 37 73 39L77 98H55L50 64L45 98H23L27 39Q34 37 35 28Z',
    shadePath: 'M33 2H40L42 20H34.5ZM60 2H67L65.5 20H58ZM43 23H57V30Q50 35 43 30Z',
    seamPath: 'M27 39H73M50 39V64M36 39Q36 49 26 50M64 39Q64 49 74 50',
    trims: [
      {
        path:
          'M24.3 79H47.8L46.8 86H23.8ZM52.2 79H75.7L76.2 86H53.2Z' +
          drawCircles([38, 19, 2.4], [62, 19, 2.4]),
        color: COLORS.paper,
      },
    ],
    blot: { x: 50, y: 48, scale: 0.4 },
    testPoint: { x: 69, y: 92 },
  },
  shoes: {
    height: 54,
    outlinePath: 'M8 28Q10 25 13 29Q24 40 35 27Q39 20 44 25Q56 44 80 50Q97 53 97 66H4Q3 44 8 28Z',
    shadePath: 'M5 43Q19 47 20 66H4ZM44 25Q56 44 80 50L75 56Q52 50 37 25Z',
    seamPath: 'M7 34Q23 47 38 30',
    trims: [
      {
        path:
          drawRect(2, 65, 96, 12, 5) +
          'M80 50Q97 53 97 65H73Q73 55 80 50ZM49 29l2 2.5l-8 7l-2 -2.5ZM57 36l2.5 2l-7 8l-2.5 -2ZM66 42l3 1.5l-6 8l-3 -1.5Z',
        color: COLORS.white,
      },
      { path: drawRect(7, 70, 86, 1.6, 0.8), color: COLORS.navy },
    ],
    blot: { x: 35, y: 52, scale: 0.32 },
    testPoint: { x: 41, y: 28 },
  },
  cap: {
    height: 60,
    outlinePath:
      'M5 64C2 36 19 23 40 23C59 23 71 36 73 56Q90 62 98 73Q84 84 64 77Q50 72 40 66Q20 69 5 64Z',
    shadePath: 'M40 66Q58 64 73 56Q90 62 98 73Q84 84 64 77Q50 72 40 66ZM35 23Q40 17 45 23Z',
    seamPath: 'M40 23Q22 36 23 67M40 23Q60 34 62 61M52 68Q74 81 90 72M14 46h.5M64 42h.5',
    trims: [],
    blot: { x: 42, y: 48, scale: 0.38 },
    testPoint: { x: 68, y: 58 },
  },
  soft_toy: {
    height: 94,
    outlinePath:
      'M40 9Q50 5 60 9C66 -3 83 8 72 20Q77 35 66 44Q79 47 87 59C92 69 81 74 72 64L73 73C93 68 94 97 74 97Q66 97 61 92H39Q34 97 26 97C6 97 7 68 27 73L28 64C19 74 8 69 13 59Q21 47 34 44Q23 35 28 20C17 8 34 -3 40 9Z',
    shadePath: drawCircles([32, 11.5, 3.4], [68, 11.5, 3.4]),
    seamPath: 'M34 44Q50 53 66 44M28 64L31 57M72 64L69 57M27 73Q40 78 39 92M73 73Q60 78 61 92',
    trims: [
      {
        path: drawEllipse(50, 35, 10, 8) + drawCircles([24, 86, 6], [76, 86, 6]),
        color: COLORS.cream,
      },
      {
        path:
          drawCircles([40, 25, 2], [60, 25, 2]) +
          drawEllipse(50, 32, 3.2, 2.2) +
          'M50 34v3l-3 2l3 -2l3 2l-3 -2Z',
        color: COLORS.ink,
      },
    ],
    blot: { x: 50, y: 65, scale: 0.38 },
    testPoint: { x: 62, y: 89 },
  },
};
