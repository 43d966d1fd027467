import { configureFonts, DefaultTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { FONT_FAMILIES } from './fonts';

export type AppTheme = MD3Theme & { colors: typeof LIGHT_COLORS };

function defineFont(family: keyof typeof FONT_FAMILIES, fontSize: number, lineHeight: number) {
  const fontFamily = FONT_FAMILIES[family];
  return { fontFamily, fontSize, lineHeight, fontWeight: 'normal', letterSpacing: 0 } as const;
}

const fonts = configureFonts({
  config: {
    displayLarge: defineFont('heading', 56, 64),
    displayMedium: defineFont('heading', 48, 56),
    displaySmall: defineFont('heading', 40, 50),
    headlineLarge: defineFont('heading', 32, 40),
    headlineMedium: defineFont('heading', 26, 34),
    headlineSmall: defineFont('heading', 22, 28),
    titleLarge: defineFont('heading', 20, 26),
    titleMedium: defineFont('heading', 17, 22),
    titleSmall: defineFont('bodyBold', 17, 22),
    bodyLarge: defineFont('body', 17, 24),
    bodyMedium: defineFont('body', 15, 21),
    bodySmall: defineFont('body', 13, 18),
    labelLarge: defineFont('bodyBold', 15, 20),
    labelMedium: defineFont('bodyBold', 13, 18),
    labelSmall: defineFont('bodyBold', 12, 16),
  },
});

// Paper's Babel plugin does not know `MD3LightTheme` or `MD3DarkTheme`: either bundles all of Paper.
function createTheme(colors: typeof LIGHT_COLORS, isDark: boolean): AppTheme {
  const { surface } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts,
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      // Material tints raised surfaces with the primary color; ours stay neutral beside the food.
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(LIGHT_COLORS, false);
export const DARK_THEME = createTheme(DARK_COLORS, true);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
