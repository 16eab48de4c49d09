import { useTranslation } from 'react-i18next';
import { RadioGrid } from '@/components/common/RadioGrid';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import {
  OBSERVATION_COLORS,
  type ObservationColor,
} from '@/stains/interfaces/stain-observations.interface';

const BLOT_COLORS: Record<ObservationColor, string> = {
  brown: '#7A4B26',
  yellow: '#DDB62C',
  orange: '#DB7420',
  red: '#C42B40',
  purple_blue: '#4B3FA6',
  green: '#5A962E',
  black_grey: '#34383F',
  white: '#FFFFFF',
  colorless: '#46658F',
  faded: '#C2D3E8',
};

/** These have too little contrast on the cotton swatch. */
const COLORS_ON_DENIM: ObservationColor[] = ['white', 'colorless', 'faded'];

interface ColorOptionsProps {
  value: ObservationColor | null;
  onChange: (color: ObservationColor) => void;
}

export function ColorOptions({ value, onChange }: ColorOptionsProps) {
  const { t } = useTranslation();
  const options = OBSERVATION_COLORS.map(color => ({
    value: color,
    label: t(`observations.colors.${color}`),
    illustration: (
      <FabricSwatch
        size={60}
        material={COLORS_ON_DENIM.includes(color) ? 'denim' : 'cotton'}
        blot={{ color: BLOT_COLORS[color], shape: 'spill' }}
      />
    ),
  }));
  return (
    <RadioGrid
      label={t('observations.questions.color')}
      maxColumnCount={3}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
