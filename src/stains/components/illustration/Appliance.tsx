import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { COLORS } from '../swatch/colors';
import { drawCircles, drawRect } from '../swatch/paths';
import { renderFloorShadow } from './marks';

const CABINET = (
  <>
    {renderFloorShadow(120, 68)}
    <Path
      d={`${drawRect(66, 10, 108, 136, 12)}M66 37H174${drawRect(
        77,
        19,
        30,
        10,
        3
      )}M128 24h2M137 24h2`}
      fill={COLORS.white}
      stroke={COLORS.steelLight}
      strokeWidth={2}
    />
    <Path
      d={`${drawCircles([156, 24, 7])}M156 24l3 -3`}
      fill={COLORS.lime}
      stroke={COLORS.limeDark}
    />
  </>
);
const DOOR_PATH = drawCircles([120, 90, 39]);

interface ApplianceProps {
  drumColor: string;
  /** The load, drawn behind the door's frame. */
  children: ReactNode;
}

/** A front-loading washing machine or dryer. */
export function Appliance({ drumColor, children }: ApplianceProps) {
  return (
    <>
      {CABINET}
      <Path d={DOOR_PATH} fill={drumColor} />
      {children}
      <Path d={DOOR_PATH} stroke={COLORS.navyDark} strokeWidth={7} />
    </>
  );
}
