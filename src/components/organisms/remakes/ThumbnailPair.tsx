import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FramedPhoto } from '@components/molecules/FramedPhoto';
import type { Comparison } from '@domain/entities';
import { getPaneSize } from '@domain/geometry';
import { layout } from '@styles/layout';
import { RADII } from '@styles/metrics';

const PANE_GAP = 2;

interface ThumbnailPairProps {
  comparison: Comparison;
  paneWidth: number;
}

/** The reference and the remake in their shared crop. A remake without one fills both panes' space. */
export function ThumbnailPair({ comparison, paneWidth }: ThumbnailPairProps): ReactElement {
  const { remake, reference } = comparison;
  const size = { width: paneWidth * 2 + PANE_GAP, height: getPaneSize(paneWidth).height };
  return (
    <View style={[styles.pair, size]}>
      {reference && <FramedPhoto remake={reference} crop={remake.crop} width={paneWidth} />}
      <FramedPhoto remake={remake} crop={remake.crop} width={reference ? paneWidth : size.width} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { ...layout.row, gap: PANE_GAP, borderRadius: RADII.small, overflow: 'hidden' },
});
