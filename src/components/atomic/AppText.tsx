import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-paper';

import type { ColorName } from '@styles/colors';
import { useAppTheme } from '@styles/theme';

interface AppTextProps extends Omit<TextProps<never>, 'theme'> {
  color?: ColorName;
}

export function AppText({
  variant = 'bodyMedium',
  color = 'onSurface',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  return <Text variant={variant} style={[{ color: colors[color] }, style]} {...textProps} />;
}
