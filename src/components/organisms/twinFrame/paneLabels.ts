import type { Attempt } from '@domain/entities';
import { i18n } from '@translations/i18n';

export type PaneRole = 'reference' | 'remake';

/** `Reference, Try 2`, for screen readers. */
export function formatPaneLabel(role: PaneRole, { attemptNumber }: Attempt): string {
  return i18n.t('twinFrame.paneLabel', { role: i18n.t(`common.${role}`), attemptNumber });
}

/** `Reference · Try 2`. */
export function formatPaneTag(role: PaneRole, { attemptNumber }: Attempt): string {
  return i18n.t('twinFrame.paneTag', { role: i18n.t(`common.${role}`), attemptNumber });
}
