import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SliderRow } from '@components/molecules/SliderRow';
import { CENTER, createCrop, MIN_CROP_SIZE, resizeCrop, type Crop } from '@domain/geometry';
import type { LiveValue } from '@hooks/useLiveValue';
import { layout } from '@styles/layout';

const ZOOM_RANGE = { min: 1, max: 1 / MIN_CROP_SIZE, step: 0.25 };
/** From the frame's one edge to the other. */
const POSITION_RANGE = { min: 0, max: 1, step: 0.1 };

interface CropSlidersProps {
  crop: LiveValue<Crop>;
}

export function CropSliders({
  crop: { live, committed, commitValue },
}: CropSlidersProps): ReactElement {
  const { t } = useTranslation();
  const maxOffset = 1 - committed.w;

  const createHandlers = (getCrop: (value: number) => Crop) => ({
    onSlide: (value: number) => live.set(getCrop(value)),
    onCommit: (value: number) => commitValue(getCrop(value)),
  });
  const renderPositionSlider = (axis: 'x' | 'y', label: string) => (
    <SliderRow
      label={label}
      value={maxOffset === 0 ? 0.5 : committed[axis] / maxOffset}
      range={POSITION_RANGE}
      isDisabled={maxOffset === 0}
      {...createHandlers(value =>
        createCrop({ ...committed, [axis]: value * maxOffset }, committed.w)
      )}
    />
  );

  return (
    <View style={layout.gutter}>
      <SliderRow
        label={t('twinFrame.sliders.zoom')}
        value={1 / committed.w}
        range={ZOOM_RANGE}
        {...createHandlers(zoom => resizeCrop(committed, 1 / zoom, CENTER))}
      />
      {renderPositionSlider('x', t('twinFrame.sliders.horizontal'))}
      {renderPositionSlider('y', t('twinFrame.sliders.vertical'))}
    </View>
  );
}
