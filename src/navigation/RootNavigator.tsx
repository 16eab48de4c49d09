import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useEffect, useMemo, useState } from 'react';
import { usePalette } from '@/components/hooks/usePalette';
import { useDeviceSync } from '@/stains/hooks/device/useDeviceSync';
import { CareLabelPage } from '@/stains/pages/care-label/CareLabelPage';
import { CaseDetailPage } from '@/stains/pages/case-detail/CaseDetailPage';
import { CaseFlowPage } from '@/stains/pages/case-flow/CaseFlowPage';
import { EntryPage } from '@/stains/pages/entry/EntryPage';
import { ContentErrorPage } from '@/stains/pages/errors/ContentErrorPage';
import { HistoryPage } from '@/stains/pages/history/HistoryPage';
import { ProductPage } from '@/stains/pages/product/ProductPage';
import { SettingsPage } from '@/stains/pages/settings/SettingsPage';
import { StainObservationsPage } from '@/stains/pages/stain-observations/StainObservationsPage';
import { TriagePage } from '@/stains/pages/triage/TriagePage';
import { UnsavedAdvicePage } from '@/stains/pages/unsaved-advice/UnsavedAdvicePage';
import { useOptionalContent } from '@/stains/providers/ContentProvider';
import { useServices } from '@/stains/providers/ServicesProvider';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function RootStackComponent({ hasContent }: { hasContent: boolean }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasContent ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Triage" component={TriagePage} />
          <Stack.Screen name="CareLabel" component={CareLabelPage} />
          <Stack.Screen name="StainObservations" component={StainObservationsPage} />
          <Stack.Screen name="UnsavedAdvice" component={UnsavedAdvicePage} />
          <Stack.Screen name="CaseFlow" component={CaseFlowPage} />
          <Stack.Screen name="Entry" component={EntryPage} />
          <Stack.Screen name="Product" component={ProductPage} />
        </>
      ) : (
        <Stack.Screen name="ContentError" component={ContentErrorPage} />
      )}
      <Stack.Screen name="StackedHistory" component={HistoryPage} />
      <Stack.Screen name="CaseDetail" component={CaseDetailPage} />
      <Stack.Screen name="Settings" component={SettingsPage} />
    </Stack.Navigator>
  );
}

/** Memoized, because useDeviceSync re-renders RootNavigator at launch and on each foreground. */
const RootStack = memo(RootStackComponent);

export function RootNavigator() {
  const { background } = usePalette();
  const { notificationTaps } = useServices();
  const hasContent = useOptionalContent() !== null;
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background]
  );
  useDeviceSync();

  useEffect(() => {
    if (!isReady) {
      return;
    }
    return notificationTaps.subscribe(caseId =>
      navigationRef.navigate(hasContent ? 'CaseFlow' : 'CaseDetail', { caseId })
    );
  }, [isReady, notificationTaps, navigationRef, hasContent]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <RootStack hasContent={hasContent} />
    </NavigationContainer>
  );
}
