import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getChapterStripSize } from '@domain/chapterStripLayout';
import type { Attempt, Dish } from '@domain/entities';
import { useChapterStripPreview } from '@hooks/useImagePreview';

import { JpegPreview } from './JpegPreview';

interface ChapterStripPreviewProps {
  dish: Dish;
  /** From one to eight, in any order. */
  attempts: Attempt[];
}

export function ChapterStripPreview({ dish, attempts }: ChapterStripPreviewProps): ReactElement {
  const { t } = useTranslation();
  const preview = useChapterStripPreview(dish, attempts);
  const { width, height } = getChapterStripSize(attempts.length);
  const label = t('images.chapterStripLabel', { dishName: dish.name });
  return <JpegPreview preview={preview} aspectRatio={width / height} label={label} />;
}
