import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { SliderRow } from '@components/molecules/SliderRow';
import type { Comparison } from '@domain/entities';
import { DEFAULT_ALIGNMENT } from '@domain/geometry';
import { useLiveValue } from '@hooks/useLiveValue';
import { layout } from '@styles/layout';
import { COMPACT_TEXT_SCALE, SPACING } from '@styles/metrics';

import { AlignmentCanvas } from './AlignmentCanvas';
import { AlignmentSliders } from './AlignmentSliders';
import { EditorLayout } from './EditorLayout';
import { FittedPane } from './FittedPane';

const OPACITY_RANGE = { min: 0, max: 1, step: 0.1 };

interface AlignmentEditorProps {
  comparison: Comparison;
}

export function AlignmentEditor({ comparison }: AlignmentEditorProps): ReactElement {
  const { remake, reference } = comparison;
  const { t } = useTranslation();
  const alignment = useLiveValue(remake.alignment);
  const opacity = useLiveValue(reference ? 0.5 : 1);

  return (
    <EditorLayout
      remakeId={remake.id}
      title={t('twinFrame.alignment.title')}
      subtitle={t('twinFrame.alignment.subtitle')}
      confirmLabel={t('twinFrame.alignment.confirm')}
      changes={{ alignment: alignment.committed }}
      onReset={() => alignment.commitValue(DEFAULT_ALIGNMENT)}
    >
      <View style={[layout.fill, layout.gutter]}>
        <FittedPane>
          {width => (
            <AlignmentCanvas
              comparison={comparison}
              alignment={alignment}
              opacity={opacity.live}
              width={width}
            />
          )}
        </FittedPane>
        <AppText
          variant='bodySmall'
          color='onSurfaceVariant'
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
          style={styles.hint}
        >
          {t(reference ? 'twinFrame.alignment.hint' : 'twinFrame.alignment.hintAlone')}
        </AppText>
        <AlignmentSliders photo={remake.photo} alignment={alignment} />
        {reference && (
          <SliderRow
            label={t('twinFrame.sliders.opacity')}
            value={opacity.committed}
            range={OPACITY_RANGE}
            onSlide={value => opacity.live.set(value)}
            onCommit={opacity.commitValue}
          />
        )}
      </View>
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center', marginVertical: SPACING.sm },
});
