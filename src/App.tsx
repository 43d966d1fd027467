import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppThemeProvider } from '@components/templates/AppThemeProvider';
import { ErrorBoundary } from '@components/templates/ErrorBoundary';
import { createQueryClient } from '@hooks/createQueryClient';
import { ServicesContext } from '@hooks/useServices';
import { RootNavigator } from '@navigation/RootNavigator';
import type { AppServices } from '@services/appServices';
import { i18n } from '@translations/i18n';

interface AppProps {
  /** Built by the entry point from its adapters. */
  services: AppServices;
}

export function App({ services }: AppProps): ReactElement {
  const { crashReporter } = services.adapters;
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <AppThemeProvider>
                <ErrorBoundary crashReporter={crashReporter}>
                  <RootNavigator />
                </ErrorBoundary>
              </AppThemeProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
