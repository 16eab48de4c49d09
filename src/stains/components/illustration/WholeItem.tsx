import { FigureLayer } from '../swatch/FigureLayer';
import { FIGURES, type FigureName } from '../swatch/figures';
import { getCenteringTransform } from '../swatch/paths';
import { FLOOR_Y, renderFloorShadow } from './marks';
import type { Subject } from './scene.interface';

interface WholeItemProps {
  subject: Subject;
  transform: string;
  /** Omits the blot. */
  isClean?: boolean;
}

export function WholeItem({ subject, transform, isClean = false }: WholeItemProps) {
  const { figureName, fabric, blot } = subject;
  return (
    <FigureLayer
      figure={FIGURES[figureName]}
      fabric={fabric}
      transform={transform}
      blot={isClean ? undefined : blot}
    />
  );
}

/** Returns the scale and centre y of a figure that stands on the floor. */
export function getStandingLayout(figureName: FigureName, maxWidth: number, maxHeight = 124) {
  const { height } = FIGURES[figureName];
  const scale = Math.min(maxWidth / 100, maxHeight / height);
  return { scale, y: FLOOR_Y - (height * scale) / 2 };
}

interface StandingItemProps extends Omit<WholeItemProps, 'transform'> {
  x: number;
  maxWidth: number;
  maxHeight?: number;
}

export function StandingItem({ x, maxWidth, maxHeight, ...itemProps }: StandingItemProps) {
  const { scale, y } = getStandingLayout(itemProps.subject.figureName, maxWidth, maxHeight);
  return (
    <>
      {renderFloorShadow(x, scale * 50)}
      <WholeItem transform={getCenteringTransform(x, y, scale)} {...itemProps} />
    </>
  );
}
