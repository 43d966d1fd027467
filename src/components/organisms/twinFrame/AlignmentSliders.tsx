import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { SliderRow } from '@components/molecules/SliderRow';
import {
  CENTER,
  MAX_ALIGNMENT_OFFSET,
  MAX_ALIGNMENT_SCALE,
  MIN_ALIGNMENT_SCALE,
  pivotAlignment,
  type AlignedPhoto,
  type Alignment,
  type Size,
} from '@domain/geometry';
import type { LiveValue } from '@hooks/useLiveValue';

const CONTROL_NAMES = ['scale', 'rotation', 'horizontal', 'vertical'] as const;
type ControlName = (typeof CONTROL_NAMES)[number];

interface AlignmentControl {
  range: { min: number; max: number; step: number };
  getValue(alignment: Alignment): number;
  applyValue(source: AlignedPhoto, value: number): Alignment;
}

const OFFSET_RANGE = { min: -MAX_ALIGNMENT_OFFSET, max: MAX_ALIGNMENT_OFFSET, step: 0.005 };

const CONTROLS: Record<ControlName, AlignmentControl> = {
  // Logarithmic, so that 1× is in the middle and a step is 1% at any size.
  scale: {
    range: { min: Math.log(MIN_ALIGNMENT_SCALE), max: Math.log(MAX_ALIGNMENT_SCALE), step: 0.01 },
    getValue: alignment => Math.log(alignment.scale),
    applyValue: (source, value) => pivotAlignment(source, { scale: Math.exp(value) }, CENTER),
  },
  rotation: {
    range: { min: -Math.PI, max: Math.PI, step: Math.PI / 360 },
    getValue: alignment => alignment.rotationRadians,
    applyValue: (source, rotationRadians) => pivotAlignment(source, { rotationRadians }, CENTER),
  },
  horizontal: {
    range: OFFSET_RANGE,
    getValue: alignment => alignment.offsetX,
    applyValue: ({ alignment }, offsetX) => ({ ...alignment, offsetX }),
  },
  vertical: {
    range: OFFSET_RANGE,
    getValue: alignment => alignment.offsetY,
    applyValue: ({ alignment }, offsetY) => ({ ...alignment, offsetY }),
  },
};

interface AlignmentSlidersProps {
  photo: Size;
  alignment: LiveValue<Alignment>;
}

export function AlignmentSliders({ photo, alignment }: AlignmentSlidersProps): ReactElement {
  const { t } = useTranslation();
  const [controlName, setControlName] = useState<ControlName>('scale');
  const control = CONTROLS[controlName];
  const source = { photo, alignment: alignment.committed };
  return (
    <>
      <SegmentedControl
        label={t('twinFrame.alignment.adjust')}
        options={CONTROL_NAMES.map(value => ({ value, label: t(`twinFrame.sliders.${value}`) }))}
        value={controlName}
        onChange={setControlName}
      />
      <SliderRow
        key={controlName}
        label={t(`twinFrame.sliders.${controlName}`)}
        value={control.getValue(alignment.committed)}
        range={control.range}
        onSlide={value => alignment.live.set(control.applyValue(source, value))}
        onCommit={value => alignment.commitValue(control.applyValue(source, value))}
      />
    </>
  );
}
