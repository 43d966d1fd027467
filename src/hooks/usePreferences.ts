import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Preferences } from '@services/preferenceService';

import { useServices } from './useServices';

export function usePreferences(): Preferences {
  return useStore(useServices().preferences.store);
}

export function useUpdatePreferences(): UseMutationResult<void, Error, Partial<Preferences>> {
  const { preferences } = useServices();
  return useMutation({
    mutationFn: (changes: Partial<Preferences>) => preferences.update(changes),
  });
}
