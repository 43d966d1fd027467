import type { ReactElement } from 'react';

import type { ExportSource } from '@services/exports/exportSource';

import { ChapterStripPreview } from '../images/ChapterStripPreview';
import { CompositePreview } from '../images/CompositePreview';
import { SheetPreview } from './SheetPreview';

interface ExportPreviewProps {
  source: ExportSource;
}

export function ExportPreview({ source }: ExportPreviewProps): ReactElement {
  switch (source.type) {
    case 'pair':
      return <CompositePreview comparison={source.comparison} />;
    case 'chapterStrip':
      return <ChapterStripPreview dish={source.dish} attempts={source.attempts} />;
    case 'remakeSheet':
    case 'weekBoard':
      return <SheetPreview source={source} />;
  }
}
