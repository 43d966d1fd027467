import { i18n } from '@translations/i18n';

import { createEqualRow, createStack, createText, RULE, type SheetNode } from './sheetNodes';

interface Masthead {
  sheetName: string;
  title: string;
  subtitleParts: string[];
}

export function layoutMasthead(
  { sheetName, title, subtitleParts }: Masthead,
  width: number
): SheetNode {
  const runningHead = createEqualRow(width, 0, [
    createText('accentLabel', sheetName),
    createText('wordmark', i18n.t('common.appName'), 'right'),
  ]);
  return createStack(12, [
    createStack(5, [runningHead, RULE]),
    createStack(1, [createText('title', title), createText('subtitle', subtitleParts.join(' · '))]),
  ]);
}
