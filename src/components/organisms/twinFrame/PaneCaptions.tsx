import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { Touchable } from '@components/atomic/Touchable';
import type { Comparison } from '@domain/entities';
import { useToday } from '@hooks/useToday';
import { layout } from '@styles/layout';
import { GUTTER, SPACING } from '@styles/metrics';
import { formatAttemptLabel } from '@translations/dateLabels';

interface PaneCaptionsProps {
  comparison: Comparison;
  /** Null when the dish has no other attempt. */
  onPickReference: (() => void) | null;
  /** A control at the right end. */
  children: ReactNode;
}

export function PaneCaptions({
  comparison: { remake, reference },
  onPickReference,
  children,
}: PaneCaptionsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const referenceLabel = reference
    ? formatAttemptLabel(reference, today)
    : t('twinFrame.noReference');
  const referenceCaption = (
    <>
      <AppText variant='bodySmall' color='onSurfaceVariant'>
        {t('common.reference')}
      </AppText>
      <View style={styles.value}>
        <AppText variant='labelLarge' style={layout.shrink}>
          {referenceLabel}
        </AppText>
        {onPickReference && <AppIcon name='chevron-down' size={20} />}
      </View>
    </>
  );
  return (
    <View style={styles.captions}>
      <View style={styles.half}>
        {onPickReference ? (
          <Touchable
            aria-label={`${t('twinFrame.changeReference')}: ${referenceLabel}`}
            onPress={onPickReference}
            style={styles.caption}
          >
            {referenceCaption}
          </Touchable>
        ) : (
          <View style={styles.caption}>{referenceCaption}</View>
        )}
      </View>
      <View style={styles.half}>
        <View style={styles.caption}>
          <AppText variant='bodySmall' color='secondary'>
            {t('common.remake')}
          </AppText>
          <AppText variant='labelLarge'>{formatAttemptLabel(remake, today)}</AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  captions: { flexDirection: 'row' },
  half: { width: '50%', flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1, paddingLeft: GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  value: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
