import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { AppText } from '@components/atomic/AppText';
import { PillButton } from '@components/atomic/PillButton';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import type { Comparison } from '@domain/entities';
import { filterPinsInCrop } from '@domain/pins';
import { useDishOverview } from '@hooks/useDish';
import { useGhostPins } from '@hooks/useGhostPins';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { layout } from '@styles/layout';
import { GUTTER, SPACING } from '@styles/metrics';

import { COMPARISON_MODES, ComparisonStage, type ComparisonMode } from './ComparisonStage';
import { NoteDiffCard } from './NoteDiffCard';
import { NotesCard } from './NotesCard';
import { PinsCard } from './PinsCard';
import { QualityRatingPanel } from './QualityRatingPanel';
import { ReferenceStrip } from './ReferenceStrip';
import { SectionCard } from './SectionCard';
import { ToolRow } from './ToolRow';

/** What stays visible under a stacked pane: the tool row, or the filmstrip while it is open. */
const TOOL_ROW_HEIGHT = 88;
const FILMSTRIP_HEIGHT = 172;

interface TwinFrameViewProps {
  comparison: Comparison;
}

export function TwinFrameView({ comparison }: TwinFrameViewProps): ReactElement {
  const { dish, remake, reference } = comparison;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ghosts = useGhostPins(comparison);
  const dishOverview = useDishOverview(dish.id).data;
  const [viewSize, handleLayout] = useMeasuredSize();
  const [mode, setMode] = useState<ComparisonMode>('sideBySide');
  const [showsHeightGuide, setShowsHeightGuide] = useState(false);
  const [showsReferenceStrip, setShowsReferenceStrip] = useState(false);

  const hasOtherAttempts = dishOverview?.remakeCount !== 1;
  const hiddenPinCount =
    remake.pins.length - filterPinsInCrop(remake.pins, remake, remake.crop).length;
  const reservedHeight = showsReferenceStrip ? FILMSTRIP_HEIGHT : TOOL_ROW_HEIGHT;
  const logNextAttempt = () => navigation.navigate('RemakeForm', { dishId: dish.id });
  const toggleReferenceStrip = () => setShowsReferenceStrip(!showsReferenceStrip);

  return (
    <>
      {reference && (
        <View style={styles.modes}>
          <SegmentedControl
            label={t('twinFrame.modeLabel')}
            options={COMPARISON_MODES.map(value => ({
              value,
              label: t(`twinFrame.modes.${value}`),
            }))}
            value={mode}
            onChange={setMode}
          />
        </View>
      )}
      <ScrollView onLayout={handleLayout} style={layout.fill}>
        {viewSize && (
          <>
            <ComparisonStage
              comparison={comparison}
              mode={mode}
              ghosts={ghosts.drawn}
              showsHeightGuide={showsHeightGuide}
              hasOtherAttempts={hasOtherAttempts}
              bounds={{ width: viewSize.width, height: viewSize.height - reservedHeight }}
              onPickReference={hasOtherAttempts ? toggleReferenceStrip : logNextAttempt}
            />
            <View style={styles.details}>
              {hiddenPinCount > 0 && (
                <AppText variant='bodySmall' color='onSurfaceVariant' style={layout.centerText}>
                  {t('pins.outsideCrop', { pinCount: hiddenPinCount })}
                </AppText>
              )}
              {showsReferenceStrip && <ReferenceStrip comparison={comparison} />}
              <ToolRow
                remakeId={remake.id}
                ghosts={ghosts}
                showsHeightGuide={showsHeightGuide}
                onToggleHeightGuide={() => setShowsHeightGuide(!showsHeightGuide)}
              />
              {reference && <QualityRatingPanel remake={remake} reference={reference} />}
              {reference && <NoteDiffCard remake={remake} reference={reference} />}
              {!hasOtherAttempts && (
                <SectionCard title={t('twinFrame.firstAttemptTitle')}>
                  <AppText color='onSurfaceVariant'>{t('twinFrame.firstAttemptMessage')}</AppText>
                  <PillButton
                    variant='tonal'
                    icon='camera-plus-outline'
                    isCompact
                    label={t('twinFrame.logNextAttempt')}
                    onPress={logNextAttempt}
                  />
                </SectionCard>
              )}
              <NotesCard remake={remake} />
              <PinsCard remake={remake} />
            </View>
          </>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
  details: { paddingHorizontal: GUTTER, paddingVertical: SPACING.md, gap: SPACING.md },
});
