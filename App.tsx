import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import palette from '@/constants/palette.json';
import { RootNavigator } from '@/navigation/RootNavigator';
import { TimerEndVibration } from '@/stains/components/TimerEndVibration';
import type { Services } from '@/stains/interfaces/services.interface';
import { RenderErrorPage } from '@/stains/pages/errors/RenderErrorPage';
import { ContentProvider } from '@/stains/providers/ContentProvider';
import { LanguageProvider } from '@/stains/providers/LanguageProvider';
import { QueryProvider } from '@/stains/providers/QueryProvider';
import { RegionProvider } from '@/stains/providers/RegionProvider';
import { ServicesProvider } from '@/stains/providers/ServicesProvider';

/** The entry point supplies the services and the safe-area insets. */
export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <ServicesProvider value={services}>
        <LanguageProvider>
          <ErrorBoundary
            FallbackComponent={RenderErrorPage}
            onError={error => services.logger.logError('render', error)}
          >
            <QueryProvider>
              <TimerEndVibration />
              <ContentProvider>
                <RegionProvider>
                  <RootNavigator />
                </RegionProvider>
              </ContentProvider>
            </QueryProvider>
          </ErrorBoundary>
        </LanguageProvider>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}

// The colour of the launch screen, so that no white frame precedes the first page.
const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: palette.light.header } });
