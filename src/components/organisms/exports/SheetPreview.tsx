import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { clamp } from '@domain/geometry';
import { useSheetLayout } from '@hooks/useExportRun';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import type { SheetSource } from '@services/exports/renderExport';
import { GUTTER, SPACING } from '@styles/metrics';
import { SHEET_COLORS } from '@styles/sheetStyles';

import { SheetNodeView } from './SheetNodeView';

/** Leaves the cost and the button in view. */
const RESERVED_HEIGHT = 440;
const MIN_PAGE_HEIGHT = 190;
const MAX_PAGE_HEIGHT = 520;
/** Covers the cut's edge, which scaling would leave as a hairline. */
const FADE_OVERLAP = 4;

interface SheetPreviewProps {
  source: SheetSource;
}

/** A PDF's first page, laid out at its printed size and scaled down. */
export function SheetPreview({ source }: SheetPreviewProps): ReactElement {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const { paper, root } = useSheetLayout(source);
  const [contentSize, handleContentLayout] = useMeasuredSize();

  const maxHeight = clamp(windowSize.height - RESERVED_HEIGHT, MIN_PAGE_HEIGHT, MAX_PAGE_HEIGHT);
  const scale = Math.min(maxHeight / paper.height, (windowSize.width - 2 * GUTTER) / paper.width);
  const { width, height, margin } = paper;
  const hasMorePages = contentSize !== null && contentSize.height > height - 2 * margin;
  const format = t(`exportFiles.formats.${paper.name}`);
  const label = t('exportFiles.previewLabel', { type: t(`exportFiles.types.${source.type}`) });
  return (
    <View style={styles.container}>
      <View
        accessible
        role='img'
        aria-label={label}
        style={[styles.frame, { width: width * scale, height: height * scale }]}
      >
        <View
          aria-hidden
          style={[styles.page, { width, height, padding: margin, transform: [{ scale }] }]}
        >
          <View style={styles.printableArea}>
            <View onLayout={handleContentLayout}>
              <SheetNodeView node={root} />
            </View>
          </View>
          {hasMorePages && <View style={[styles.fade, { height: margin + FADE_OVERLAP }]} />}
        </View>
      </View>
      <AppText variant='bodySmall' color='onSurfaceVariant'>
        {hasMorePages ? t('exportFiles.formatWithMorePages', { format }) : format}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm },
  frame: {
    overflow: 'hidden',
    borderRadius: SPACING.xs,
    backgroundColor: SHEET_COLORS.paper,
    boxShadow: '0 1px 8px rgba(0, 0, 0, 0.22)',
  },
  page: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
  printableArea: { flex: 1, overflow: 'hidden' },
  // The preview does not paginate, so its cut fades out instead of showing half a photo.
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: SHEET_COLORS.paper,
    boxShadow: `0 0 40px 40px ${SHEET_COLORS.paper}`,
  },
});
