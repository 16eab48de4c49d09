import Svg, { Path } from 'react-native-svg';
import { COLORS } from './swatch/colors';
import { getFabric } from './swatch/fabrics';
import { FigureLayer } from './swatch/FigureLayer';
import { FIGURES } from './swatch/figures';
import { getCenteringMatrix } from './swatch/paths';
import { ROUNDED_EDGE_PATH } from './swatch/weaves';

const SIZE = 48;
const FABRIC = getFabric('washable', 'cotton', 'colored');
const FIGURE_PLACEMENT = getCenteringMatrix(50, 50, 0.8);

/** The item 'washable' as a T-shirt. FabricSwatch draws only its fabric. */
export function ClothesSwatch() {
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="0 0 100 100">
      <Path
        d={ROUNDED_EDGE_PATH}
        fill={COLORS.paper}
        stroke={COLORS.swatchOutline}
        strokeWidth={100 / SIZE}
      />
      <FigureLayer figure={FIGURES.washable} fabric={FABRIC} transform={FIGURE_PLACEMENT} />
    </Svg>
  );
}
