import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Attempt, Comparison } from '@domain/entities';
import { fitPaneWidth, FULL_CROP } from '@domain/geometry';
import { useCropGesture } from '@hooks/useCropGesture';
import { useLiveValue } from '@hooks/useLiveValue';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { layout } from '@styles/layout';
import { SPACING } from '@styles/metrics';

import { CropOverview } from './CropOverview';
import { CropSliders } from './CropSliders';
import { EditorLayout } from './EditorLayout';
import { FittedPane } from './FittedPane';
import { Pane } from './Pane';
import { formatPaneLabel, type PaneRole } from './paneLabels';
import { getPairedPaneWidth, PanePair } from './PanePair';

/** Below this height of the photo area, the overview would be too small to drag, and is left out. */
const MIN_HEIGHT_FOR_OVERVIEW = 340;

interface CropEditorProps {
  comparison: Comparison;
}

export function CropEditor({ comparison: { remake, reference } }: CropEditorProps): ReactElement {
  const { t } = useTranslation();
  const crop = useLiveValue(remake.crop);
  const [size, handleLayout] = useMeasuredSize();
  const paneWidth = size ? fitPaneWidth({ ...size, width: getPairedPaneWidth(size.width) }) : 0;
  const gesture = useCropGesture(crop, { paneWidth, isPanEnabled: true });

  const renderPane = (role: PaneRole, attempt: Attempt) => (
    <Pane
      photo={attempt.photo}
      alignment={attempt.alignment}
      crop={crop.live}
      width={paneWidth}
      label={formatPaneLabel(role, attempt)}
    />
  );

  return (
    <EditorLayout
      remakeId={remake.id}
      title={t('twinFrame.crop.title')}
      subtitle={t('twinFrame.crop.hint')}
      confirmLabel={t('twinFrame.crop.confirm')}
      changes={{ crop: crop.committed }}
      onReset={() => crop.commitValue(FULL_CROP)}
    >
      <View onLayout={handleLayout} style={styles.photos}>
        {size && (
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.pair}>
              <PanePair>
                {reference && renderPane('reference', reference)}
                {renderPane('remake', remake)}
              </PanePair>
            </View>
          </GestureDetector>
        )}
        {size && size.height >= MIN_HEIGHT_FOR_OVERVIEW && (
          <FittedPane>
            {width => <CropOverview remake={remake} crop={crop} width={width} />}
          </FittedPane>
        )}
      </View>
      <CropSliders crop={crop} />
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  photos: { ...layout.fill, justifyContent: 'center', gap: SPACING.md, marginBottom: SPACING.xs },
  pair: { alignSelf: 'center' },
});
