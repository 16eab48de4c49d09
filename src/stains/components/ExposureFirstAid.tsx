import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { Overline } from '@/components/common/Overline';
import { Panel } from '@/components/common/Panel';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';

const MEASURES = [
  { name: 'eyes', icon: 'eye-outline' },
  { name: 'skin', icon: 'hand-left-outline' },
  { name: 'inhaled', icon: 'cloud-outline' },
  { name: 'pack', icon: 'cube-outline' },
] as const;

/** The full exposure notice. It must give no treatment, dose, duration, phone number or link. */
export function ExposureFirstAid() {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  return (
    <>
      <View className="rounded-card bg-danger p-4">
        <AppText
          role="heading"
          size={isCompact ? 'instruction' : 'lead'}
          weight="bold"
          color="on-primary"
        >
          {t('exposure.call')}
        </AppText>
      </View>
      <Panel className="gap-3 p-4">
        <Overline text={t('exposure.meanwhile')} />
        {MEASURES.map(({ name, icon }) => (
          <View key={name} accessible className="flex-row gap-3">
            {!isCompact && <IconTile icon={icon} color="danger" />}
            <View className="flex-1">
              <AppText weight="bold">{t(`exposure.measures.${name}.title`)}</AppText>
              <AppText>{t(`exposure.measures.${name}.text`)}</AppText>
            </View>
          </View>
        ))}
      </Panel>
      <AppText size="secondary" color="muted">
        {t('exposure.disclaimer')}
      </AppText>
    </>
  );
}
