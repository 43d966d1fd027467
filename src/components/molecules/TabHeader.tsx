import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { layout } from '@styles/layout';
import { COMPACT_TEXT_SCALE, GUTTER, SPACING } from '@styles/metrics';

interface TabHeaderProps {
  title: string;
  /** Actions at the right. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText
        role='heading'
        variant='headlineLarge'
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        style={layout.fill}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: SPACING.sm,
  },
});
