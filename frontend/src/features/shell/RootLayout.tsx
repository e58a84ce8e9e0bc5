import { TamaguiProvider } from '@tamagui/core';
import { useLocales } from 'expo-localization';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '@/components/Toast';
import { tamaguiConfig } from '@/constants/tamaguiConfig';
import { COLORS } from '@/constants/tokens';
import { ReceiptSync } from '@/features/plans/ReceiptSync';
import { PushBridge } from '@/features/push/PushBridge';
import { WatchlistSync } from '@/features/watchlist/WatchlistSync';
import { usePreferences } from '@/hooks/usePreferences';
import { i18n } from '@/locales/i18n';
import { useRuntime } from '@/services/runtime';
import { FirstLaunchDisclaimer } from './FirstLaunchDisclaimer';
import { useServerSync } from './useServerSync';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.page } };

/** On iOS, a back swipe from anywhere but the edge would compete with chart scrubbing. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

void SplashScreen.preventAutoHideAsync();

function useLanguageSync(): void {
  const [deviceLocale] = useLocales();
  const preference = usePreferences((state) => state.language);
  const deviceLanguage = deviceLocale.languageCode === 'zh' ? 'zh-TW' : 'en';
  const language = preference === 'device' ? deviceLanguage : preference;
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}

function useIsRestored(): boolean {
  const { preferences, session } = useRuntime();
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void Promise.all([
      preferences.getState().restorePreferences(),
      session.getState().restoreSession(),
    ]).then(() => setIsRestored(true));
  }, [preferences, session]);
  return isRestored;
}

function RestoredApp(): ReactElement {
  useServerSync();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Stack screenOptions={SCREEN_OPTIONS} />
      <WatchlistSync />
      <ReceiptSync />
      <PushBridge />
      <ToastHost />
      <FirstLaunchDisclaimer />
    </ThemeProvider>
  );
}

export function RootLayout(): ReactElement {
  useLanguageSync();
  const isRestored = useIsRestored();
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme="dark">
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.page }}>
        <StatusBar style="light" />
        {isRestored && <RestoredApp />}
      </GestureHandlerRootView>
    </TamaguiProvider>
  );
}
