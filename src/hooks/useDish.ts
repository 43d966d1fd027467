import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Dish } from '@domain/entities';
import { loadDish, updateDish } from '@services/log/dishService';

import { useKitchen } from './useKitchen';

export function useDish(dishId: string): UseQueryResult<Dish | null> {
  const kitchen = useKitchen();
  return useQuery({ queryKey: ['log', 'dish', dishId], queryFn: () => loadDish(kitchen, dishId) });
}

export function useSetBestRemake(dishId: string): UseMutationResult<void, Error, string | null> {
  const kitchen = useKitchen();
  return useMutation({
    mutationFn: (bestRemakeId: string | null) => updateDish(kitchen, dishId, { bestRemakeId }),
  });
}
