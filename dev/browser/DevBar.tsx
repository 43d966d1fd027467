import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useStore } from 'zustand';

import type { DevTools } from '../createDevTools';
import { useLatestMail } from '../panel/useLatestMail';

interface DevBarProps {
  tools: DevTools;
  onOpenPanel(): void;
}

/** Sits where a phone has its status bar, so that it covers no control of the app. */
export function DevBar({ tools, onOpenPanel }: DevBarProps): ReactElement {
  const { colors } = useTheme();
  const isSignedOut = useStore(tools.services.session.store, state => state.status === 'signedOut');
  const { data: mail } = useLatestMail(tools);
  const sampleKitchen = useMutation({
    mutationFn: () => tools.openSampleKitchen(),
    onError: console.error,
  });

  function renderButton(label: string, onPress?: () => void): ReactElement {
    return (
      <Pressable
        role='button'
        disabled={!onPress}
        onPress={onPress}
        style={[styles.button, { backgroundColor: colors.surfaceVariant }]}
      >
        <Text variant='labelMedium'>{label}</Text>
      </Pressable>
    );
  }

  function renderShortcut(): ReactElement | null {
    if (sampleKitchen.isPending) return renderButton('Filling the sample kitchen…');
    if (sampleKitchen.isError) return renderButton('Sample kitchen failed', sampleKitchen.reset);
    if (!isSignedOut) return null;
    if (mail) return renderButton('Open link from mail', () => tools.openSignInLink(mail.token));
    return renderButton('Open sample kitchen', () => sampleKitchen.mutate());
  }

  return (
    <View style={styles.bar}>
      {renderShortcut()}
      {renderButton('Dev panel', onOpenPanel)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 2, alignSelf: 'center', flexDirection: 'row', gap: 6 },
  button: { justifyContent: 'center', height: 26, paddingHorizontal: 12, borderRadius: 13 },
});
