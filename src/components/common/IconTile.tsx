import { View } from 'react-native';
import { usePalette, type ColorName } from '../hooks/usePalette';
import { Icon, type IconName } from './Icon';

/** Alpha channel of the tile, appended to the icon's #RRGGBB colour. */
const FILL_ALPHA_HEX = '1F';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
}

export function IconTile({ icon, color = 'accent' }: IconTileProps) {
  const colors = usePalette();
  return (
    <View
      className="h-10 w-10 items-center justify-center rounded-field"
      style={{ backgroundColor: `${colors[color]}${FILL_ALPHA_HEX}` }}
    >
      <Icon name={icon} color={color} />
    </View>
  );
}
