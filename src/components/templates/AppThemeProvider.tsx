import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { usePreferences } from '@hooks/usePreferences';
import { DARK_THEME, LIGHT_THEME } from '@styles/theme';

interface AppThemeProviderProps {
  children: ReactNode;
}

export function AppThemeProvider({ children }: AppThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const { theme } = usePreferences();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  return <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>{children}</PaperProvider>;
}
