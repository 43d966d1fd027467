import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { layout } from '@styles/layout';
import { SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

interface EmptyStateProps {
  /** One icon for each of the two plates. */
  icons: [IconName, IconName];
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icons, title, message, children }: EmptyStateProps): ReactElement {
  const { colors } = useAppTheme();
  const renderPlate = (icon: IconName, isAccent: boolean) => {
    const backgroundColor = isAccent ? colors.secondaryContainer : colors.surfaceVariant;
    return (
      <View style={[styles.plate, { backgroundColor: colors.background }]}>
        <View style={[styles.rim, { backgroundColor }]} />
        <View style={[styles.well, { backgroundColor }]}>
          <AppIcon name={icon} size={40} color={isAccent ? 'secondary' : 'onSurfaceVariant'} />
        </View>
      </View>
    );
  };
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps='handled'>
      <View style={styles.plates}>
        {renderPlate(icons[0], false)}
        {renderPlate(icons[1], true)}
      </View>
      <AppText role='heading' variant='titleLarge' style={layout.centerText}>
        {title}
      </AppText>
      <AppText color='onSurfaceVariant' style={styles.message}>
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}

const PLATE_SIZE = 132;

const styles = StyleSheet.create({
  content: { ...layout.center, flexGrow: 1, padding: SPACING.xl, gap: SPACING.md },
  plates: { flexDirection: 'row', marginBottom: SPACING.md },
  plate: {
    ...layout.center,
    width: PLATE_SIZE,
    height: PLATE_SIZE,
    borderRadius: PLATE_SIZE / 2,
    marginHorizontal: -17,
  },
  rim: { position: 'absolute', inset: SPACING.xs, borderRadius: PLATE_SIZE / 2, opacity: 0.5 },
  well: { ...layout.center, width: 96, height: 96, borderRadius: 48 },
  message: { textAlign: 'center', maxWidth: 320, marginBottom: SPACING.sm },
});
