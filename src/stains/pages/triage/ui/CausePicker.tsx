import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { RadioGrid } from '@/components/common/RadioGrid';
import type { ColorName } from '@/components/hooks/usePalette';
import { CAUSE_CODES, type CauseCode } from '@/stains/interfaces/codes.interface';

const CAUSE_ICONS: Record<CauseCode, { icon: IconName; color: ColorName }> = {
  food: { icon: 'restaurant-outline', color: 'icon-orange' },
  drink: { icon: 'cafe-outline', color: 'icon-brown' },
  grease: { icon: 'water-outline', color: 'icon-amber' },
  protein: { icon: 'egg-outline', color: 'danger' },
  ink: { icon: 'pencil-outline', color: 'icon-blue' },
  cosmetic: { icon: 'brush-outline', color: 'icon-pink' },
  mud: { icon: 'footsteps-outline', color: 'icon-brown' },
  rust: { icon: 'key-outline', color: 'icon-orange' },
  wax: { icon: 'flame-outline', color: 'icon-violet' },
  unknown_chemical: { icon: 'flask-outline', color: 'danger' },
  mold: { icon: 'cloud-outline', color: 'icon-teal' },
  fire_damage: { icon: 'bonfire-outline', color: 'muted' },
  other: { icon: 'ellipsis-horizontal', color: 'muted' },
};

/** The widest labels, "Cosmetic" and its Russian translation, have 0.55 and 0.59 em per letter. */
const LETTER_WIDTH_EM = 0.6;

interface CausePickerProps {
  value: CauseCode | null;
  onChange: (cause: CauseCode) => void;
}

export function CausePicker({ value, onChange }: CausePickerProps) {
  const { t } = useTranslation();
  const options = CAUSE_CODES.map(cause => ({
    value: cause,
    label: t(`causes.${cause}`),
    hint: t(`causeExamples.${cause}`),
    illustration: <IconTile {...CAUSE_ICONS[cause]} />,
    spansRow: cause === 'unknown_chemical',
  }));

  return (
    <RadioGrid
      label={t('triage.causeQuestion')}
      maxColumnCount={4}
      letterWidthEm={LETTER_WIDTH_EM}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
