import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  acceptPlazaRules,
  loadPostDraft,
  publishPost,
  saveCaptionDraft,
  type NewPost,
  type PostDraft,
} from '@services/plaza/postingService';
import type { Snapshot } from '@services/plaza/storedPages';

import { useKitchen } from './useKitchen';

export type { PostDraft };

/** The draft as it is when the post sheet opens; the form owns it from then on. */
export function usePostDraft(remakeId: string): UseQueryResult<PostDraft> {
  const kitchen = useKitchen();
  return useQuery({
    queryKey: ['postDraft', remakeId],
    queryFn: () => loadPostDraft(kitchen, remakeId),
    gcTime: 0,
  });
}

export function useSaveCaptionDraft(remakeId: string): UseMutationResult<void, Error, string> {
  const kitchen = useKitchen();
  return useMutation({
    mutationFn: (caption: string) => saveCaptionDraft(kitchen, remakeId, caption),
  });
}

export function useAcceptPlazaRules(): UseMutationResult<void, Error, void> {
  const kitchen = useKitchen();
  return useMutation({ mutationFn: () => acceptPlazaRules(kitchen) });
}

export function usePublishPost(): UseMutationResult<Snapshot, Error, NewPost> {
  const kitchen = useKitchen();
  return useMutation({
    mutationFn: (post: NewPost) => publishPost(kitchen, post),
    meta: { showsErrorInline: true },
  });
}
