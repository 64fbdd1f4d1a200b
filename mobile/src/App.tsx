import {useFonts} from 'expo-font';
import {hide as hideSplashScreen} from 'expo-splash-screen';
import {useEffect} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {UpdateGate} from '@app/features/update/components/UpdateGate';
import '@app/i18n';
import {AppErrorBoundary} from '@app/components/primitives/error-boundary';
import {ToastHost} from '@app/components/primitives/toast-host';
import {useSession} from '@app/hooks/useSession';
import {RootNavigator} from '@app/navigation/RootNavigator';
import {RuntimeProvider} from '@app/providers/RuntimeProvider';
import {ThemeProvider} from '@app/providers/ThemeProvider';
import type {Services} from '@app/services/services';
import {FONT_SOURCES} from '@app/theme/fonts';

function AppContent() {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = useSession().isLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  // The boundary is below the effect, so that a crash in the first screen still hides the splash screen.
  return (
    <AppErrorBoundary>
      <UpdateGate>
        <RootNavigator />
      </UpdateGate>
    </AppErrorBoundary>
  );
}

export function App({services}: {services: Services}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <RuntimeProvider services={services}>
            <ThemeProvider>
              <AppContent />
              <ToastHost />
            </ThemeProvider>
          </RuntimeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
