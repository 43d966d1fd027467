import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { DARK_THEME } from '@styles/theme';

const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

/** The dev UI renders beside `App`, outside the app's own providers. */
export function DevUiProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider theme={DARK_THEME}>{children}</ThemeProvider>
    </QueryClientProvider>
  );
}
