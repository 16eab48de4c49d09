import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLORS } from './swatch/colors';
import { getFabric } from './swatch/fabrics';
import { FigureLayer } from './swatch/FigureLayer';
import { FIGURES } from './swatch/figures';
import { getCenteringTransform } from './swatch/paths';

const FABRIC = getFabric('washable', 'cotton', 'colored');
const FIGURE_PLACEMENT = getCenteringTransform(50, 50, 0.8);

/** The item 'washable' as a T-shirt. FabricSwatch draws only its fabric. */
export function ClothesSwatch() {
  return (
    <View aria-hidden className="overflow-hidden rounded-field">
      <Svg width={48} height={48} viewBox="0 0 100 100">
        <Path d="M0 0H100V100H0Z" fill={COLORS.paper} />
        <FigureLayer figure={FIGURES.washable} fabric={FABRIC} transform={FIGURE_PLACEMENT} />
      </Svg>
    </View>
  );
}
