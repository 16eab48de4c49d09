import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../hooks/usePalette';

/** The path of src/assets/logo.svg, from which the app icons are rendered. */
const LOGO_PATH =
  'M46.4 .8Q48 -.8 49.6 .8C63 19 84 38 84 60A36 36 0 0 1 12 60C12 38 33 19 46.4 .8ZM48 36Q44.6 55.6 26 59Q44.6 62.4 48 82Q51.4 62.4 70 59Q51.4 55.6 48 36Z';

export function LogoMark({ size }: { size: number }) {
  const colors = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Path d={LOGO_PATH} fill={colors.lime} fillRule="evenodd" />
    </Svg>
  );
}
