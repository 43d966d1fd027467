import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@styles/layout';
import { useAppTheme } from '@styles/theme';

interface ScreenProps {
  /** Set when something else, such as the tab bar, keeps the content clear of the home bar. */
  extendsToBottom?: boolean;
  children: ReactNode;
}

/** The root of every screen: background, status bar, safe areas and the tablet column. */
export function Screen({ extendsToBottom = false, children }: ScreenProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const frame = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: extendsToBottom ? 0 : insets.bottom,
  };
  return (
    <View style={[layout.fill, frame]}>
      {isFocused && <StatusBar style={dark ? 'light' : 'dark'} />}
      <View style={[layout.fill, layout.column]}>{children}</View>
    </View>
  );
}
