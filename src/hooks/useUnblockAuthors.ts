import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { unblockAuthors } from '@services/plaza/snapshotActions';

import { useKitchen } from './useKitchen';

export function useUnblockAuthors(): UseMutationResult<void, Error, void> {
  const kitchen = useKitchen();
  return useMutation({ mutationFn: () => unblockAuthors(kitchen) });
}
