import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { SnackbarHost } from '@components/organisms/SnackbarHost';
import { useAppTheme } from '@styles/theme';

interface NavigationHostProps {
  children: ReactNode;
}

/** Stacks the layers from bottom to top: screens, sheets, dialogs, the snackbar. */
export function NavigationHost({ children }: NavigationHostProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const base = dark ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: colors.background } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Portal.Host>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </Portal.Host>
      <SnackbarHost />
    </NavigationContainer>
  );
}
