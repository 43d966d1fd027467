import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { SessionState } from '@services/session/SessionService';

import { useServices } from './useServices';

export function useSession(): SessionState {
  return useStore(useServices().session.store);
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { session } = useServices();
  return useMutation({ mutationFn: () => session.signOut() });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { session } = useServices();
  return useMutation({
    mutationFn: () => session.deleteAccount(),
    meta: { showsErrorInline: true },
  });
}
