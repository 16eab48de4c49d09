import { useTranslation } from 'react-i18next';
import { RadioGrid } from '@/components/common/RadioGrid';
import { MATERIAL_CODES, type MaterialCode } from '@/stains/interfaces/codes.interface';
import { FabricSwatch } from './swatch/FabricSwatch';

interface MaterialPickerProps {
  value: MaterialCode | null;
  onChange: (material: MaterialCode) => void;
}

export function MaterialPicker({ value, onChange }: MaterialPickerProps) {
  const { t } = useTranslation();
  const options = MATERIAL_CODES.map(material => {
    const hasHint = material === 'blend' || material === 'unknown';
    return {
      value: material,
      label: t(`materials.${material}`),
      hint: hasHint ? t(`materialHints.${material}`) : undefined,
      illustration: <FabricSwatch material={material} />,
      spansRow: hasHint,
    };
  });
  return (
    <RadioGrid
      label={t('triage.materialQuestion')}
      maxColumnCount={4}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
