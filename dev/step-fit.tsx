import '../global.css';
import './preview.css';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Screen } from '@/components/layout/Screen';
import { getDeviceLanguage } from '@/i18n/language';
import { GuidePage } from '@/stains/pages/guide/GuidePage';
import { ContentProvider } from '@/stains/providers/ContentProvider';
import { LanguageProvider } from '@/stains/providers/LanguageProvider';
import { QueryProvider } from '@/stains/providers/QueryProvider';
import { RegionProvider } from '@/stains/providers/RegionProvider';
import { ServicesProvider } from '@/stains/providers/ServicesProvider';
import { getBundledContent } from './bundled-content';
import { parsePreviewOptions } from './preview-options';
import { createPreviewServices } from './preview-services';
import { getSafeAreaInsets } from './safe-area-insets';
import { listStepScenarios } from './step-scenarios';

// Shows every step record in GuidePage in turn, then prints the free height of each as JSON.

const services = await createPreviewServices(parsePreviewOptions(window.location.search));
const language = getDeviceLanguage(services.locale);
const content = getBundledContent();
// The longest title makes the tallest header.
const [stain] = content.stains
  .filter(({ stopCause }) => !stopCause)
  .sort((first, second) => second.titles[language].length - first.titles[language].length);
const scenarios = listStepScenarios(content, stain.id, services.clock.getNow());
const freeHeights: Record<string, number> = {};
const Stack = createNativeStackNavigator();

/**
 * Returns the distance in dp to the footer from "Skip this product" or, without it, from the last
 * line or the warning. Negative if hidden.
 */
function measureFreeHeight(): number {
  const findBounds = (testId: string) =>
    document.querySelector(`[data-testid=${testId}]`)?.getBoundingClientRect();
  const { bottom } = findBounds('skip-product') ?? findBounds('step-instructions')!;
  return Math.round(findBounds('step-footer')!.top - bottom);
}

function StepFitPage() {
  const [scenarioIndex, setScenarioIndex] = useState(0);
  const scenario = scenarios.at(scenarioIndex);

  useEffect(() => {
    if (scenario !== undefined) {
      freeHeights[scenario.name] = measureFreeHeight();
      setTimeout(() => setScenarioIndex(index => index + 1));
    }
  }, [scenario]);

  if (scenario === undefined) {
    return <pre data-testid="free-heights">{JSON.stringify(freeHeights, null, 2)}</pre>;
  }
  const { stainCase, timer } = scenario;
  return (
    <Screen>
      <GuidePage
        stainCase={stainCase}
        stain={stain}
        guide={stainCase.guide!}
        timer={timer}
        onStop={() => {}}
      />
    </Screen>
  );
}

await Promise.all([...document.fonts].map(font => font.load()));
createRoot(document.getElementById('root')!).render(
  <SafeAreaInsetsContext value={getSafeAreaInsets(window.innerHeight)}>
    <ServicesProvider value={services}>
      <LanguageProvider>
        <QueryProvider>
          <ContentProvider>
            <RegionProvider>
              <NavigationContainer>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="StepFit" component={StepFitPage} />
                </Stack.Navigator>
              </NavigationContainer>
            </RegionProvider>
          </ContentProvider>
        </QueryProvider>
      </LanguageProvider>
    </ServicesProvider>
  </SafeAreaInsetsContext>
);
