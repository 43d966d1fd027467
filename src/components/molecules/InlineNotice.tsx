import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { Touchable } from '@components/atomic/Touchable';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

const TONES = {
  neutral: { background: 'surfaceVariant', foreground: 'onSurface' },
  success: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  warning: { background: 'secondaryContainer', foreground: 'onSecondaryContainer' },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
} as const;

interface InlineNoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function InlineNotice({
  message,
  tone = 'neutral',
  icon = 'information-outline',
  action,
}: InlineNoticeProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = TONES[tone];
  useAnnouncement(tone === 'neutral' ? undefined : message);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <AppIcon name={icon} size={20} color={foreground} />
      <View style={styles.body}>
        <AppText role='alert' variant='bodySmall' color={foreground} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant='labelMedium' color={foreground} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
  },
  // The action moves under the message when the two do not fit in one row.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
  action: { minHeight: MIN_TOUCH_SIZE, marginVertical: -10, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
