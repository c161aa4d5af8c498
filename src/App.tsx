import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ConfirmProvider, CrashScreen, Toasts} from './components';
import type {Core} from './core/createCore';
import {DeviceContext, useAppSelector, useDevice} from './hooks';
import './locales/i18n';
import {RootNavigator} from './navigation/RootNavigator';
import {EmailLinkHandler} from './screens/auth/EmailLinkHandler';
import type {Device} from './services/device/types';
import {getTheme, ThemeContext} from './theme';

function ThemedApp() {
  const themeId = useAppSelector(state => state.preferences.themeId);
  const darkMode = useAppSelector(state => state.preferences.darkMode);
  const {appearance} = useDevice();
  useEffect(() => appearance.setColorScheme(darkMode), [appearance, darkMode]);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = getTheme(themeId, darkMode === 'system' ? systemScheme : darkMode);
  const navigationTheme = {
    ...DefaultTheme,
    dark: theme.isDark,
    colors: {...DefaultTheme.colors, background: theme.colors.background},
  };
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <NavigationContainer theme={navigationTheme} documentTitle={{enabled: false}}>
          <ConfirmProvider>
            <RootNavigator />
          </ConfirmProvider>
        </NavigationContainer>
      </ErrorBoundary>
      <EmailLinkHandler />
      <Toasts />
    </ThemeContext>
  );
}

export interface AppProps {
  device: Device;
  /** Created by the entry point, because background tasks use it without any screen. */
  core: Core;
}

export function App({device, core}: AppProps) {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    core.ready.then(() => setIsReady(true));
  }, [core]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <Provider store={core.store}>{isReady && <ThemedApp />}</Provider>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
