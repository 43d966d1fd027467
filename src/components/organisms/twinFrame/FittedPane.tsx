import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitPaneWidth } from '@domain/geometry';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { layout } from '@styles/layout';

interface FittedPaneProps {
  children(paneWidth: number): ReactNode;
}

/** Takes the remaining space of a column and centers the largest pane that fits in it. */
export function FittedPane({ children }: FittedPaneProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View onLayout={handleLayout} style={layout.fill}>
      {size && <View style={styles.content}>{children(fitPaneWidth(size))}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.center, position: 'absolute', inset: 0 },
});
