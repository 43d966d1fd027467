import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { loadRecentCustomLabels } from '@services/log/pinService';

import { useKitchen } from './useKitchen';

export interface PinLabels {
  presets: readonly string[];
  /** The cook's custom labels, newest first. */
  recent: string[];
}

export function usePinLabels(): PinLabels {
  const { t } = useTranslation();
  const kitchen = useKitchen();
  const presets = t('pins.presets', { returnObjects: true });
  const recent = useQuery({
    queryKey: ['log', 'recentPinLabels'],
    queryFn: () => loadRecentCustomLabels(kitchen, presets),
  });
  return { presets, recent: recent.data ?? [] };
}
