import { useEffect, useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Services } from './api/services';
import { createAppStore } from './api/storage/createAppStore';
import { ThemeContext } from './components/theme';
import { ReducedMotionContext, useSystemReducedMotion } from './components/useReducedMotion';
import { AppContext } from './screens/AppContext';
import { RootNavigator } from './screens/RootNavigator';
import { CrashScreen, LoadFailedScreen, LoadingScreen } from './screens/StartupScreens';

export function App({ services }: { services: Services }): ReactElement {
  const context = useMemo(() => ({ services, store: createAppStore(services) }), [services]);
  const load = useStore(context.store, state => state.load);
  const loadStatus = useStore(context.store, state => state.loadStatus);
  const themePreference = useStore(context.store, state => state.settings.theme);
  const systemTheme = useColorScheme() === 'light' ? 'day' : 'night';
  const theme = themePreference === 'system' ? systemTheme : themePreference;
  const isReducedMotion = useSystemReducedMotion();

  useEffect(() => {
    load().then(() => services.splashScreen.hide());
  }, [load, services]);

  useEffect(() => services.systemAppearance.setTheme(themePreference), [services, themePreference]);

  return (
    <AppContext value={context}>
      <ThemeContext value={theme}>
        <ReducedMotionContext value={isReducedMotion}>
          <SafeAreaProvider>
            <StatusBar barStyle={theme === 'night' ? 'light-content' : 'dark-content'} />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              {loadStatus === 'loading' && <LoadingScreen />}
              {loadStatus === 'failed' && <LoadFailedScreen onRetry={load} />}
              {loadStatus === 'ready' && <RootNavigator />}
            </ErrorBoundary>
          </SafeAreaProvider>
        </ReducedMotionContext>
      </ThemeContext>
    </AppContext>
  );
}
