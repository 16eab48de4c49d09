import type { ItemCode } from '@/stains/interfaces/codes.interface';
import type { MaterialChoice } from '@/stains/interfaces/triage.interface';
import { drawRect, getCenteringMatrix } from './paths';

/** All paths are drawn in a 100 × 100 viewBox. */
const EXTENT = 100;

function repeatPath(spacing: number, getPath: (offset: number) => string): string {
  const count = Math.floor(EXTENT / spacing);
  return Array.from({ length: count }, (_, index) => getPath((index + 0.5) * spacing)).join('');
}

function drawRows(spacing: number): string {
  return repeatPath(spacing, y => `M0 ${y}H100`);
}

function drawColumns(spacing: number): string {
  return repeatPath(spacing, x => `M${x} 0V100`);
}

function drawTwill(spacing: number): string {
  return repeatPath(spacing, offset => `M0 ${offset}L${offset} 0M${offset} 100L100 ${offset}`);
}

function drawReverseTwill(spacing: number): string {
  return repeatPath(
    spacing,
    offset => `M0 ${offset}L${EXTENT - offset} 100M${offset} 0L100 ${EXTENT - offset}`
  );
}

/** Draws rows of a motif that is 10 units wide. */
function drawMotifRows(spacing: number, motif: string): string {
  return repeatPath(spacing, y => `M0 ${y}${motif.repeat(10)}`);
}

export type SwatchMaterial = MaterialChoice;

export interface Weave {
  color: string;
  /** Replaces color when the colour code is 'colored'. Light enough to show any blot. */
  dyedColor: string;
  threadColor: string;
  threadWidth: number;
  /** One path for the whole weave, so that a list row draws a handful of native nodes. */
  weavePath: string;
}

export const MATERIAL_WEAVES: Record<SwatchMaterial, Weave> = {
  cotton: {
    color: '#F3EFE7',
    dyedColor: '#8FD3C7',
    threadColor: '#E7E0D2',
    threadWidth: 1.2,
    weavePath: drawRows(6.25) + drawColumns(6.25),
  },
  linen: {
    color: '#E9DDC1',
    dyedColor: '#EDB98F',
    threadColor: '#D6C6A1',
    threadWidth: 1,
    weavePath: drawRows(5) + drawRows(11) + drawColumns(5) + drawColumns(14),
  },
  polycotton: {
    color: '#F1F1EC',
    dyedColor: '#93C9E0',
    threadColor: '#BFD3E8',
    threadWidth: 1.2,
    weavePath: drawColumns(10) + drawMotifRows(6.25, 'h2m6 0h2'),
  },
  polyester: {
    color: '#DFEAF5',
    dyedColor: '#A5B6F2',
    threadColor: '#BBD0E6',
    threadWidth: 1.6,
    weavePath: drawMotifRows(5, 'm1.5 0h2m3 0h2m1.5 0'),
  },
  nylon: {
    color: '#D5EBE2',
    dyedColor: '#86D1AE',
    threadColor: '#ABD2C3',
    threadWidth: 1.6,
    weavePath: drawRows(20) + drawColumns(20),
  },
  wool: {
    color: '#DDCDC2',
    dyedColor: '#E5A99B',
    threadColor: '#C2AA9B',
    threadWidth: 1.8,
    weavePath: drawMotifRows(7, 'm0 -2l5 4l5 -4m0 2'),
  },
  silk: {
    color: '#F2DAE2',
    dyedColor: '#E9A6C6',
    threadColor: '#FAEDF1',
    threadWidth: 7,
    weavePath: repeatPath(33, y => `M0 ${y + 7}C30 ${y - 22} 65 ${y + 22} 100 ${y - 7}`),
  },
  denim: {
    color: '#6488B6',
    dyedColor: '#6F9ACF',
    threadColor: '#82A1C9',
    threadWidth: 2,
    weavePath: drawTwill(10),
  },
  blend: {
    color: '#E4E2E9',
    dyedColor: '#BDAAE6',
    threadColor: '#C9C5D5',
    threadWidth: 1,
    weavePath: drawTwill(10) + drawReverseTwill(10),
  },
  synthetic: {
    color: '#D9E0E8',
    dyedColor: '#9DB9DD',
    threadColor: '#B4C1D1',
    threadWidth: 1.6,
    weavePath: drawMotifRows(8.3, 'm1.5 2a3.5 4 0 0 1 7 0m1.5 -2'),
  },
  viscose: {
    color: '#E2DCF0',
    dyedColor: '#B7A8E8',
    threadColor: '#F4F1FB',
    threadWidth: 3,
    weavePath: repeatPath(14, x => `M${x} 0C${x - 9} 30 ${x + 9} 65 ${x} 100`),
  },
  jute: {
    color: '#DCC394',
    dyedColor: '#DDAE72',
    threadColor: '#BE9F66',
    threadWidth: 3.5,
    weavePath: drawMotifRows(12.5, 'm2 4l6 -8m2 4'),
  },
  leather: {
    color: '#B98058',
    dyedColor: '#D08B6A',
    threadColor: '#E6C9A8',
    threadWidth: 2,
    weavePath: drawMotifRows(50, 'm2 0h6m2 0'),
  },
  suede: {
    color: '#CFAE8B',
    dyedColor: '#D9A58C',
    threadColor: '#D8BB9C',
    threadWidth: 12,
    weavePath: drawTwill(50),
  },
  fur: {
    color: '#D9C3A8',
    dyedColor: '#C9A48A',
    threadColor: '#BFA283',
    threadWidth: 2,
    weavePath: drawTwill(7),
  },
  upholstery_removable_cover: {
    color: '#D9DDC6',
    dyedColor: '#AFC98A',
    threadColor: '#C3C9A9',
    threadWidth: 5,
    weavePath: drawColumns(12.5),
  },
  unknown: {
    color: '#E7EAEE',
    dyedColor: '#9CCBD6',
    threadColor: '#CBD2DB',
    threadWidth: 1.2,
    weavePath: drawMotifRows(10, 'm2.5 0h5m2.5 0'),
  },
};

/** These items have their own surface, whatever the material. */
export const ITEM_WEAVES: Record<Exclude<ItemCode, 'washable'>, Weave> = {
  upholstery: {
    color: '#C5D3BC',
    dyedColor: '#8CC5B4',
    threadColor: '#B0C2A5',
    threadWidth: 1.1,
    weavePath: drawMotifRows(5, 'm1 0h3m3.5 -1.5v3m2.5 -1.5'),
  },
  carpet: {
    color: '#E2CBAA',
    dyedColor: '#E3A78C',
    threadColor: '#C4A67C',
    threadWidth: 1.5,
    weavePath: drawMotifRows(7.1, 'm1 -2.5l1 2.5l2 -2.5m2 3.5l1 2.5l2 -2.5m1 -1'),
  },
  mattress: {
    color: '#F4F5FB',
    dyedColor: '#B4C6F0',
    threadColor: '#C8CFE6',
    threadWidth: 1.2,
    weavePath: drawTwill(20) + drawReverseTwill(20),
  },
  waterproof: {
    color: '#F8DC7A',
    dyedColor: '#F8D35A',
    threadColor: '#EBC85A',
    threadWidth: 0.9,
    weavePath: drawRows(10) + drawColumns(10),
  },
  down: {
    color: '#A9CFDD',
    dyedColor: '#F2A493',
    threadColor: '#C0DEE8',
    threadWidth: 5,
    weavePath: repeatPath(14, y => `M0 ${y - 4}Q50 ${y + 4} 100 ${y - 4}`),
  },
  flame_resistant: {
    color: '#F6BC8A',
    dyedColor: '#F7A96B',
    threadColor: '#EBAA72',
    threadWidth: 1.2,
    weavePath: drawReverseTwill(6.25),
  },
  shoes: {
    color: '#B7C9E6',
    dyedColor: '#F0A3A0',
    threadColor: '#A4B9DB',
    threadWidth: 0.8,
    weavePath: drawRows(4) + drawColumns(4),
  },
  cap: {
    color: '#C9D2A6',
    dyedColor: '#C3A9EA',
    threadColor: '#B8C390',
    threadWidth: 1,
    weavePath: drawTwill(5),
  },
  soft_toy: {
    color: '#E3BD8E',
    dyedColor: '#F0B3C6',
    threadColor: '#D0A570',
    threadWidth: 1,
    weavePath: drawMotifRows(7.1, 'm1 -2q1.5 2 3 0m2 3.5q1.5 2 3 0m1 -1.5'),
  },
};

/** A square with 10 zigzag teeth on each side. The teeth are 4 units deep. */
export const PINKED_EDGE_PATH = [
  'M4 4',
  'l4.6 -4l4.6 4'.repeat(10),
  'l4 4.6l-4 4.6'.repeat(10),
  'l-4.6 4l-4.6 -4'.repeat(10),
  'l-4 -4.6l4 -4.6'.repeat(10),
  'Z',
].join('');

/** Fits the weave inside the teeth of PINKED_EDGE_PATH. */
export const PINKED_WEAVE_MATRIX = getCenteringMatrix(50, 50, 0.92);

export const ROUNDED_EDGE_PATH = drawRect(1.5, 1.5, 97, 97, 22);

/** Fits the weave inside the corners of ROUNDED_EDGE_PATH. */
export const ROUNDED_WEAVE_MATRIX = getCenteringMatrix(50, 50, 0.84);
