import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '@styles/theme';

interface CoinIconProps {
  size?: number;
}

export function CoinIcon({ size = 16 }: CoinIconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        borderWidth: size / 8,
        borderColor: colors.coinRim,
        backgroundColor: colors.coin,
      }}
    />
  );
}
