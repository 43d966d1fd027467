import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Tag } from '@components/atomic/Tag';
import { Touchable } from '@components/atomic/Touchable';
import type { Attempt } from '@domain/entities';
import { MIN_TOUCH_SIZE, SPACING } from '@styles/metrics';

import { formatPaneTag, type PaneRole } from './paneLabels';

/** In a narrower pane the two tags would overlap with their roles spelled out. */
const MIN_WIDTH_FOR_ROLE = 310;

interface PaneTagProps {
  role: PaneRole;
  attempt: Attempt;
  paneWidth: number;
  onPickReference(): void;
}

/** Names a stacked pane in its top corner. The reference's tag opens the filmstrip. */
export function PaneTag({ role, attempt, paneWidth, onPickReference }: PaneTagProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const label =
    paneWidth >= MIN_WIDTH_FOR_ROLE * fontScale
      ? formatPaneTag(role, attempt)
      : t('common.attempt', { attemptNumber: attempt.attemptNumber });
  if (role === 'remake') {
    return (
      <View style={[styles.corner, styles.right]}>
        <Tag tone='onPhoto' label={label} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${t('twinFrame.changeReference')}: ${label}`}
      onPress={onPickReference}
      style={[styles.corner, styles.left]}
    >
      <Tag tone='onPhoto' icon='chevron-down' label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  left: { left: SPACING.sm },
  right: { right: SPACING.sm },
});
