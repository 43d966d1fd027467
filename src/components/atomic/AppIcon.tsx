import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { ColorName } from '@styles/colors';
import { FONT_FAMILIES } from '@styles/fonts';
import { ICON_GLYPHS } from '@styles/iconGlyphs';
import { useAppTheme } from '@styles/theme';

export type IconName = keyof typeof ICON_GLYPHS;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function AppIcon({ name, size = 24, color = 'onSurface' }: AppIconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={{ fontFamily: FONT_FAMILIES.icons, fontSize: size, color: colors[color] }}
    >
      {ICON_GLYPHS[name]}
    </Text>
  );
}
