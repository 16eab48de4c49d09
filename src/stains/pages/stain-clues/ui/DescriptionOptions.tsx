import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/common/Icon';
import { RadioList } from '@/components/common/RadioList';
import {
  CLUE_CONTEXTS,
  CLUE_TEXTURES,
  type ClueContext,
  type ClueTexture,
} from '@/stains/interfaces/stain-clues.interface';

const TEXTURE_ICONS: Record<ClueTexture, IconName> = {
  greasy: 'water-outline',
  sticky: 'sparkles-outline',
  crusty: 'layers-outline',
  powdery: 'cloud-outline',
  flat: 'ellipse-outline',
  speckled: 'keypad-outline',
};

const CONTEXT_ICONS: Record<ClueContext, IconName> = {
  front: 'restaurant-outline',
  collar_underarm: 'shirt-outline',
  pocket: 'wallet-outline',
  knees_hem: 'walk-outline',
  bedding: 'bed-outline',
  after_wash: 'sync-outline',
  after_storage: 'archive-outline',
};

interface OptionsProps<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
}

export function TextureOptions(props: OptionsProps<ClueTexture>) {
  const { t } = useTranslation();
  const options = CLUE_TEXTURES.map(value => ({
    value,
    icon: TEXTURE_ICONS[value],
    label: t(`clues.textures.${value}`),
  }));
  return <RadioList label={t('clues.questions.texture')} options={options} {...props} />;
}

export function ContextOptions(props: OptionsProps<ClueContext>) {
  const { t } = useTranslation();
  const options = CLUE_CONTEXTS.map(value => ({
    value,
    icon: CONTEXT_ICONS[value],
    label: t(`clues.contexts.${value}`),
  }));
  return <RadioList label={t('clues.questions.context')} options={options} {...props} />;
}
