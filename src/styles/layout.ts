import { StyleSheet } from 'react-native';

import { GUTTER, MAX_CONTENT_WIDTH, SPACING } from './metrics';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  centerText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrapRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  stack: { gap: SPACING.md },
  gutter: { paddingHorizontal: GUTTER },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  scrollContent: { paddingHorizontal: GUTTER, paddingBottom: SPACING.xl, gap: SPACING.md },
});
