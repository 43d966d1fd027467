import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { KitchenReactContext } from '@hooks/useKitchen';
import { useKitchenQueryClient } from '@hooks/useKitchenQueryClient';
import type { Kitchen } from '@services/Kitchen';

interface KitchenProviderProps {
  kitchen: Kitchen;
  children: ReactNode;
}

export function KitchenProvider({ kitchen, children }: KitchenProviderProps): ReactElement {
  const queryClient = useKitchenQueryClient(kitchen);
  return (
    <KitchenReactContext value={kitchen}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </KitchenReactContext>
  );
}
