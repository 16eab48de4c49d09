import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/common/Icon';
import { RadioList } from '@/components/common/RadioList';
import {
  OBSERVATION_CONTEXTS,
  OBSERVATION_TEXTURES,
  type ObservationContext,
  type ObservationTexture,
} from '@/stains/interfaces/stain-observations.interface';

const TEXTURE_ICONS: Record<ObservationTexture, IconName> = {
  greasy: 'water-outline',
  sticky: 'sparkles-outline',
  crusty: 'layers-outline',
  powdery: 'cloud-outline',
  flat: 'ellipse-outline',
  speckled: 'keypad-outline',
};

const CONTEXT_ICONS: Record<ObservationContext, IconName> = {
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

export function TextureOptions(props: OptionsProps<ObservationTexture>) {
  const { t } = useTranslation();
  const options = OBSERVATION_TEXTURES.map(value => ({
    value,
    icon: TEXTURE_ICONS[value],
    label: t(`observations.textures.${value}`),
  }));
  return <RadioList label={t('observations.questions.texture')} options={options} {...props} />;
}

export function ContextOptions(props: OptionsProps<ObservationContext>) {
  const { t } = useTranslation();
  const options = OBSERVATION_CONTEXTS.map(value => ({
    value,
    icon: CONTEXT_ICONS[value],
    label: t(`observations.contexts.${value}`),
  }));
  return <RadioList label={t('observations.questions.context')} options={options} {...props} />;
}
