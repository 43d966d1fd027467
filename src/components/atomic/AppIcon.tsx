import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ColorName } from '@styles/colors';
import { useAppTheme } from '@styles/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function AppIcon({ name, size = 24, color = 'onSurface' }: AppIconProps): ReactElement {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
