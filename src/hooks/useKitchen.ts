import { createContext, use } from 'react';

import type { Kitchen } from '@services/Kitchen';

export const KitchenReactContext = createContext<Kitchen | null>(null);

export function useKitchen(): Kitchen {
  const kitchen = use(KitchenReactContext);
  if (!kitchen) {
    throw new Error('useKitchen was called outside KitchenProvider');
  }
  return kitchen;
}
