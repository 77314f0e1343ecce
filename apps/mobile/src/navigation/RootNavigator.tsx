import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../context/AppContext';
import { useLayoutDirection, useTheme } from '../context/AppearanceContext';
import { useCatalogStore, useSetting } from '../context/storeHooks';
import { BackupScreen } from '../screens/Backup/BackupScreen';
import { CatalogDownloadScreen } from '../screens/CatalogDownload/CatalogDownloadScreen';
import { DocumentScreen } from '../screens/Document/DocumentScreen';
import { GameScreen } from '../screens/Game/GameScreen';
import { LimitReachedScreen } from '../screens/LimitReached/LimitReachedScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { ProgressScreen } from '../screens/Progress/ProgressScreen';
import { SessionScreen } from '../screens/Session/SessionScreen';
import { TermDetailScreen } from '../screens/TermDetail/TermDetailScreen';
import { TopicDetailScreen } from '../screens/TopicDetail/TopicDetailScreen';
import type { RootStackParamList } from '../types/navigation';
import { FocusTapGuard } from './FocusTapGuard';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { notifications } = useServices();
  const { isDark, colors } = useTheme();
  const direction = useLayoutDirection();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const isOnboarded = useSetting('disclaimerAccepted');
  const hasCatalog = useCatalogStore((state) => state.catalog !== undefined);
  const isReadyToStudy = isOnboarded && hasCatalog;

  useEffect(() => {
    if (!isReadyToStudy) return undefined;
    return notifications.subscribeToTaps(() =>
      navigationRef.navigate('Tabs', { screen: 'Home' }, { pop: true }),
    );
  }, [isReadyToStudy, notifications, navigationRef]);

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      direction={direction}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={({ children }) => <FocusTapGuard>{children}</FocusTapGuard>}
        screenOptions={{
          headerShown: false,
          freezeOnBlur: true,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        {!isOnboarded && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
        {isOnboarded && !hasCatalog && (
          <Stack.Screen name="CatalogDownload" component={CatalogDownloadScreen} />
        )}
        {isReadyToStudy && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="TopicDetail" component={TopicDetailScreen} />
            <Stack.Screen name="TermDetail" component={TermDetailScreen} />
            <Stack.Screen name="Progress" component={ProgressScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Document" component={DocumentScreen} />
            {/* The back swipe is off, because it would compete with card swipes and drags. */}
            <Stack.Group
              screenOptions={{
                gestureEnabled: false,
                animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
              }}
            >
              <Stack.Screen name="Session" component={SessionScreen} />
              <Stack.Screen name="Game" component={GameScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
            </Stack.Group>
            <Stack.Screen
              name="LimitReached"
              component={LimitReachedScreen}
              options={{ presentation: 'transparentModal', animation: 'fade' }}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
