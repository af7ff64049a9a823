import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppServices } from '@/services/app-services';
import { ServicesContext } from '@/services/services-context';
import { ThemeProvider } from '@/theme/theme-provider';

import { AppNavigator } from './app-navigator';
import { ErrorBoundary } from './error-boundary';
import { StartupGate } from './startup-gate';

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <ErrorBoundary>
                <StartupGate>
                  <AppNavigator />
                </StartupGate>
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
