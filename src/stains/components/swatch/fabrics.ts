import type { MaterialCode } from '@/stains/interfaces/codes.interface';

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

interface Fabric {
  color: string;
  threadColor: string;
  threadWidth: number;
  /** One path for the whole weave, so that a list row draws a handful of native nodes. */
  weavePath: string;
}

export const FABRICS: Record<MaterialCode, Fabric> = {
  cotton: {
    color: '#F3EFE7',
    threadColor: '#E7E0D2',
    threadWidth: 1.2,
    weavePath: drawRows(6.25) + drawColumns(6.25),
  },
  linen: {
    color: '#E9DDC1',
    threadColor: '#D6C6A1',
    threadWidth: 1,
    weavePath: drawRows(5) + drawRows(11) + drawColumns(5) + drawColumns(14),
  },
  polyester: {
    color: '#DFEAF5',
    threadColor: '#BBD0E6',
    threadWidth: 1.6,
    weavePath: drawMotifRows(5, 'm1.5 0h2m3 0h2m1.5 0'),
  },
  nylon: {
    color: '#D5EBE2',
    threadColor: '#ABD2C3',
    threadWidth: 1.6,
    weavePath: drawRows(20) + drawColumns(20),
  },
  wool: {
    color: '#DDCDC2',
    threadColor: '#C2AA9B',
    threadWidth: 1.8,
    weavePath: drawMotifRows(7, 'm0 -2l5 4l5 -4m0 2'),
  },
  silk: {
    color: '#F2DAE2',
    threadColor: '#FAEDF1',
    threadWidth: 7,
    weavePath: repeatPath(33, y => `M0 ${y + 7}C30 ${y - 22} 65 ${y + 22} 100 ${y - 7}`),
  },
  denim: { color: '#6488B6', threadColor: '#82A1C9', threadWidth: 2, weavePath: drawTwill(10) },
  blend: {
    color: '#E4E2E9',
    threadColor: '#C9C5D5',
    threadWidth: 1,
    weavePath: drawTwill(10) + drawReverseTwill(10),
  },
  upholstery_removable_cover: {
    color: '#D9DDC6',
    threadColor: '#C3C9A9',
    threadWidth: 5,
    weavePath: drawColumns(12.5),
  },
  unknown: {
    color: '#E7EAEE',
    threadColor: '#CBD2DB',
    threadWidth: 1.2,
    weavePath: drawMotifRows(10, 'm2.5 0h5m2.5 0'),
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
export const PINKED_WEAVE_TRANSFORM = 'translate(4 4) scale(0.92)';
