import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RadioCard } from '@/components/common/RadioCard';
import { RadioGrid } from '@/components/common/RadioGrid';
import { MATERIAL_CODES, type MaterialCode } from '@/stains/interfaces/codes.interface';
import { FabricSwatch } from './swatch/FabricSwatch';

/** These need a sentence of explanation, so each takes a full row. */
const ROW_MATERIALS = ['blend', 'unknown'] as const;
const TILE_MATERIALS = MATERIAL_CODES.filter(code => !ROW_MATERIALS.some(other => other === code));

interface MaterialPickerProps {
  value: MaterialCode | null;
  onChange: (material: MaterialCode) => void;
}

export function MaterialPicker({ value, onChange }: MaterialPickerProps) {
  const { t } = useTranslation();
  const tileOptions = TILE_MATERIALS.map(material => ({
    value: material,
    label: t(`materials.${material}`),
    illustration: <FabricSwatch material={material} />,
  }));
  return (
    <View role="radiogroup" aria-label={t('triage.materialQuestion')} className="gap-2">
      <RadioGrid maxColumnCount={4} options={tileOptions} value={value} onChange={onChange} />
      {ROW_MATERIALS.map(material => (
        <RadioCard
          key={material}
          layout="row"
          illustration={<FabricSwatch material={material} />}
          label={t(`materials.${material}`)}
          hint={t(`materialHints.${material}`)}
          selected={material === value}
          onPress={() => onChange(material)}
        />
      ))}
    </View>
  );
}
