import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@components/atomic/Tag';
import type { Pin } from '@domain/entities';
import { deduplicateLabels } from '@domain/pins';
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow';
import { layout } from '@styles/layout';

interface PinTagsProps {
  pins: Pin[];
  /** Tags that come before the pins'. */
  children?: ReactNode;
}

/** The first labels of a remake's pins, and a count of the rest. */
export function PinTags({ pins, children }: PinTagsProps): ReactElement {
  const { t } = useTranslation();
  const maxLabelCount = useIsNarrowWindow() ? 1 : 2;
  const labels = deduplicateLabels(pins.map(pin => pin.label));
  const hiddenCount = labels.length - maxLabelCount;
  return (
    <View style={styles.tags}>
      {children}
      <View style={styles.labels}>
        {labels.slice(0, maxLabelCount).map(label => (
          <Tag key={label} label={label} />
        ))}
        {hiddenCount > 0 && (
          <View>
            <Tag label={t('remakes.morePins', { count: hiddenCount })} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { ...layout.wrapRow, gap: 6 },
  // One line, on which long labels shrink and the count does not.
  labels: { ...layout.row, gap: 6, maxWidth: '100%' },
});
