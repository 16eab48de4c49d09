import { useTranslation } from 'react-i18next';
import { RadioGrid } from '@/components/common/RadioGrid';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import { CLUE_COLORS, type ClueColor } from '@/stains/interfaces/stain-clues.interface';

const BLOT_COLORS: Record<ClueColor, string> = {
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
const COLORS_ON_DENIM: ClueColor[] = ['white', 'colorless', 'faded'];

interface ColorOptionsProps {
  value: ClueColor | null;
  onChange: (color: ClueColor) => void;
}

export function ColorOptions({ value, onChange }: ColorOptionsProps) {
  const { t } = useTranslation();
  const options = CLUE_COLORS.map(color => ({
    value: color,
    label: t(`clues.colors.${color}`),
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
      label={t('clues.questions.color')}
      maxColumnCount={3}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
