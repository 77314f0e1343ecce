import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import {
  type ComponentType,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
} from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DirectionView } from './components/common/DirectionView';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { NoticeToast } from './components/common/NoticeToast';
import { FONT_ASSETS } from './constants/fontAssets';
import { AppProvider, useServices } from './context/AppContext';
import { AppearanceProvider, useTheme } from './context/AppearanceContext';
import { useCatalogStore, useLearnerStore } from './context/storeHooks';
import { RootNavigator } from './navigation/RootNavigator';
import { StorageErrorScreen } from './screens/StorageError/StorageErrorScreen';
import type { Services } from './types/services';

/** Renders nothing, behind the splash screen, until the fonts and the stored data are read. */
function AppContent(): ReactElement | null {
  const { device } = useServices();
  const systemIconStyle = useTheme().isDark ? 'light' : 'dark';
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const learnerStatus = useLearnerStore((state) => state.status);
  const isCacheRead = useCatalogStore((state) => state.status !== 'readingCache');
  const isLoaded =
    (areFontsLoaded || fontError !== null) && learnerStatus !== 'loading' && isCacheRead;

  useEffect(() => {
    if (isLoaded) device.hideSplashScreen();
  }, [isLoaded, device]);

  if (!isLoaded) return null;
  return (
    <DirectionView style={styles.fill}>
      <StatusBar style={systemIconStyle} />
      <NavigationBar style={systemIconStyle} />
      <ErrorBoundary>
        {learnerStatus === 'ready' ? (
          <RootNavigator />
        ) : (
          <StorageErrorScreen cause={learnerStatus} />
        )}
      </ErrorBoundary>
      <NoticeToast />
    </DirectionView>
  );
}

interface AppProps {
  services: Services;
  /** Wraps the content inside the providers, where it can use the stores. */
  Wrapper?: ComponentType<PropsWithChildren>;
}

export function App({ services, Wrapper = Fragment }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppProvider services={services}>
          <AppearanceProvider>
            <Wrapper>
              <AppContent />
            </Wrapper>
          </AppearanceProvider>
        </AppProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
