import type { ReactNode } from 'react';
import type { Blot } from '@/stains/interfaces/stain.interface';
import type { Fabric } from '../swatch/fabrics';
import type { FigureName } from '../swatch/figures';

/** The stained item that a scene shows. */
export interface Subject {
  figureName: FigureName;
  fabric: Fabric;
  blot: Blot;
}

/** Two layers in a 240 × 160 viewBox. The background is static; the foreground moves on mount. */
export interface Scene {
  renderBackground: (subject: Subject) => ReactNode;
  renderForeground: (subject: Subject) => ReactNode;
  /** The foreground's initial translation, in viewBox units. */
  startOffset: [x: number, y: number];
}
