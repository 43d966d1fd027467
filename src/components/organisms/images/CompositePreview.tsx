import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Comparison } from '@domain/entities';
import { useCompositePreview } from '@hooks/useImagePreview';

import { JpegPreview } from './JpegPreview';

interface CompositePreviewProps {
  /** Must have a reference. */
  comparison: Comparison;
}

export function CompositePreview({ comparison }: CompositePreviewProps): ReactElement {
  const { t } = useTranslation();
  const preview = useCompositePreview(comparison);
  const label = t('images.compositeLabel', { dishName: comparison.dish.name });
  return <JpegPreview preview={preview} aspectRatio={1} label={label} />;
}
