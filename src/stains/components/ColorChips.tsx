import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Chip } from '@/components/common/Chip';
import { useFontScale } from '@/components/hooks/useFontScale';
import { usePalette } from '@/components/hooks/usePalette';
import { COLOR_CODES, type ColorCode } from '@/stains/interfaces/codes.interface';
import { COLORS } from './swatch/colors';

const DOT_FILLS: Record<ColorCode, string> = {
  white: COLORS.white,
  colored: '#F2B632',
  dark: COLORS.darkDye,
};

const COLORED_SECTORS = [
  { path: 'M9 9V1A8 8 0 0 1 15.93 13Z', fill: '#E2574C' },
  { path: 'M9 9V1A8 8 0 0 0 2.07 13Z', fill: '#4A8FE0' },
];

function ColorDotComponent({ color }: { color: ColorCode }) {
  const { outline } = usePalette();
  const size = 18 * useFontScale(1.5);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 18 18">
      <Circle cx={9} cy={9} r={8.5} fill={DOT_FILLS[color]} stroke={outline} />
      {color === 'colored' &&
        COLORED_SECTORS.map(({ path, fill }) => <Path key={fill} d={path} fill={fill} />)}
    </Svg>
  );
}

const ColorDot = memo(ColorDotComponent);

interface ColorChipsProps {
  value: ColorCode | null;
  /** Called with null when the selected chip is pressed. */
  onChange: (color: ColorCode | null) => void;
}

export function ColorChips({ value, onChange }: ColorChipsProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('triage.color')} className="flex-row flex-wrap gap-2">
      {COLOR_CODES.map(color => (
        <Chip
          key={color}
          role="radio"
          label={t(`colors.${color}`)}
          leading={<ColorDot color={color} />}
          selected={color === value}
          onPress={() => onChange(color === value ? null : color)}
        />
      ))}
    </View>
  );
}
