import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER } from '@styles/metrics';

import type { IconName } from './AppIcon';
import { PillButton } from './PillButton';

interface FloatingButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
}

/** A list under it ends with `FLOATING_BUTTON_CLEARANCE` of padding. */
export function FloatingButton(props: FloatingButtonProps): ReactElement {
  return <PillButton {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: 18,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
});
