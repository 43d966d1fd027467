import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { DishFilter, DishSortOrder, DishSummary } from '@domain/dishList';
import {
  DISH_PAGE_SIZE,
  loadDishPage,
  loadDishSortOrder,
  saveDishSortOrder,
} from '@services/log/dishListService';

import { useKitchen } from './useKitchen';

const SORT_ORDER_KEY = ['dishSortOrder'];

/** Loads only on a focused screen. While another filter loads, `data` keeps the previous result. */
export function useDishList(filter: DishFilter): UseInfiniteQueryResult<DishSummary[]> {
  const kitchen = useKitchen();
  return useInfiniteQuery({
    queryKey: ['log', 'dishList', filter],
    queryFn: ({ pageParam }) => loadDishPage(kitchen, filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.length === DISH_PAGE_SIZE ? pages.length : null),
    select: data => data.pages.flat(),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
}

export function useDishSortOrder(): UseQueryResult<DishSortOrder> {
  const kitchen = useKitchen();
  return useQuery({ queryKey: SORT_ORDER_KEY, queryFn: () => loadDishSortOrder(kitchen) });
}

export function useSaveDishSortOrder(): UseMutationResult<void, Error, DishSortOrder> {
  const kitchen = useKitchen();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (order: DishSortOrder) => saveDishSortOrder(kitchen, order),
    onMutate: order => queryClient.setQueryData(SORT_ORDER_KEY, order),
  });
}
