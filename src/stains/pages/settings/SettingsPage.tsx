import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Panel } from '@/components/common/Panel';
import { SectionHeading } from '@/components/common/SectionHeading';
import { BottomInset } from '@/components/layout/BottomInset';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { LogoMark } from '@/components/ui/LogoMark';
import { joinLabels } from '@/helpers/text.helper';
import { BackButton } from '@/stains/components/BackButton';
import { version } from '../../../../package.json';
import { DeleteAllDataButton } from './ui/DeleteAllDataButton';
import { DeviceStatusPanel } from './ui/DeviceStatusPanel';
import { MissingProductsPanel } from './ui/MissingProductsPanel';
import { UnitSystemPanel } from './ui/UnitSystemPanel';

export function SettingsPage() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader leading={<BackButton />} title={t('settings.title')} />
      <ScreenScroll>
        <UnitSystemPanel />
        <MissingProductsPanel />
        <DeviceStatusPanel />
        <SectionHeading title={t('settings.disclaimerTitle')} />
        <Panel className="gap-2.5 p-4">
          <AppText size="secondary">{t('settings.disclaimerResults')}</AppText>
          <AppText size="secondary">{t('settings.disclaimerMedical')}</AppText>
          <AppText size="secondary">{t('settings.disclaimerAdults')}</AppText>
        </Panel>
        <DeleteAllDataButton />
        <View className="flex-row items-center justify-center gap-2 pt-1">
          <LogoMark size={18} />
          <AppText size="label" color="muted" className="shrink">
            {joinLabels([t('app.version', { version }), t('app.tagline')])}
          </AppText>
        </View>
        <BottomInset />
      </ScreenScroll>
    </Screen>
  );
}
