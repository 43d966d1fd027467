import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { DishOverview } from '@domain/dishList';
import type { Dish } from '@domain/entities';
import {
  deleteDish,
  loadDish,
  loadDishOverview,
  saveDishForm,
  setDishReference,
  updateDish,
  type DishInput,
} from '@services/log/dishService';

import { useKitchen } from './useKitchen';

/** Not cached after use: the form keeps the first dish that it gets, so that one must be current. */
export function useDish(dishId: string | null): UseQueryResult<Dish | null> {
  const kitchen = useKitchen();
  return useQuery({
    queryKey: ['log', 'dish', dishId],
    queryFn: () => (dishId === null ? null : loadDish(kitchen, dishId)),
    gcTime: 0,
  });
}

export function useDishOverview(dishId: string): UseQueryResult<DishOverview | null> {
  const kitchen = useKitchen();
  return useQuery({
    queryKey: ['log', 'dishOverview', dishId],
    queryFn: () => loadDishOverview(kitchen, dishId),
  });
}

/** Creates a dish, or stores the fields that differ from `initialDish`. Resolves to the dish's id. */
export function useSaveDish(initialDish: Dish | null): UseMutationResult<string, Error, DishInput> {
  const kitchen = useKitchen();
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: (input: DishInput) => saveDishForm(kitchen, initialDish, input),
  });
}

export function useDeleteDish(): UseMutationResult<void, Error, string> {
  const kitchen = useKitchen();
  return useMutation({ mutationFn: (dishId: string) => deleteDish(kitchen, dishId) });
}

export function useSetDishReference(dishId: string): UseMutationResult<void, Error, string | null> {
  const kitchen = useKitchen();
  return useMutation({
    mutationFn: (remakeId: string | null) => setDishReference(kitchen, dishId, remakeId),
  });
}

export function useSetBestRemake(dishId: string): UseMutationResult<void, Error, string | null> {
  const kitchen = useKitchen();
  return useMutation({
    mutationFn: (bestRemakeId: string | null) => updateDish(kitchen, dishId, { bestRemakeId }),
  });
}
