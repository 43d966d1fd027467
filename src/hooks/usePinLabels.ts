import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { loadRecentCustomLabels } from '@services/log/pinService';

import { useKitchen } from './useKitchen';

/** The labels to offer: the cook's recent custom ones, then the presets. */
export function usePinLabels(): string[] {
  const { t } = useTranslation();
  const kitchen = useKitchen();
  const presets = t('pins.presets', { returnObjects: true });
  const recent = useQuery({
    queryKey: ['log', 'recentPinLabels'],
    queryFn: () => loadRecentCustomLabels(kitchen, presets),
  });
  return [...(recent.data ?? []), ...presets];
}
