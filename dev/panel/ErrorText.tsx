import type { ReactElement } from 'react';
import { Text, useTheme } from 'react-native-paper';

export function ErrorText({ error }: { error: Error | null }): ReactElement | null {
  const { colors } = useTheme();
  if (!error) return null;
  return (
    <Text variant='bodySmall' role='alert' style={{ color: colors.error }}>
      {error.message}
    </Text>
  );
}
