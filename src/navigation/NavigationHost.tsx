import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { SnackbarHost } from '@components/organisms/SnackbarHost';
import { overlayStore } from '@stores/overlayStore';
import { layout } from '@styles/layout';
import { useAppTheme } from '@styles/theme';

interface NavigationHostProps {
  children: ReactNode;
}

/** Stacks the layers from bottom to top: screens, sheets, dialogs, the snackbar. */
export function NavigationHost({ children }: NavigationHostProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const isCovered = useStore(overlayStore, state => state.openCount > 0);
  const base = dark ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: colors.background } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Portal.Host>
        <BottomSheetModalProvider>
          <View
            accessibilityElementsHidden={isCovered}
            importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
            collapsable={false}
            style={layout.fill}
          >
            {children}
          </View>
        </BottomSheetModalProvider>
      </Portal.Host>
      <SnackbarHost />
    </NavigationContainer>
  );
}
