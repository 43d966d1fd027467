import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { ApiError } from '@api/ApiError';
import {
  requestAppleCredentials,
  requestCredentials,
  requestSignInMail,
  type SignInProof,
} from '@services/session/credentialRequests';
import type { SignInLinkService, SignInLinkState } from '@services/session/SignInLinkService';

import { useServices } from './useServices';

const INLINE_ERROR = { showsErrorInline: true };

/** True when the server refused a link or code as used, expired or wrong. */
export function isProofRejected(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** Returns when the address can get another mail, or null when `error` is not the mail limit. */
export function getMailRetryTime(error: unknown): Date | null {
  const isMailLimit = error instanceof ApiError && error.code === 'mail_limit_reached';
  return isMailLimit && error.body?.retryAt ? new Date(error.body.retryAt) : null;
}

export function useSendSignInMail(): UseMutationResult<void, Error, string> {
  const { adapters, signInLinks } = useServices();
  return useMutation({
    mutationFn: (email: string) => requestSignInMail(adapters, email),
    onMutate: () => signInLinks.dismissLink(),
    meta: INLINE_ERROR,
  });
}

export function useSignInWithProof(): UseMutationResult<void, Error, SignInProof> {
  const { adapters, session } = useServices();
  return useMutation({
    mutationFn: async (proof: SignInProof) =>
      session.signIn(await requestCredentials(adapters, proof)),
    meta: INLINE_ERROR,
  });
}

export function useSignInWithApple(): UseMutationResult<void, Error, void> {
  const { adapters, session } = useServices();
  return useMutation({
    async mutationFn() {
      const { appleSignIn } = adapters;
      const credentials = appleSignIn && (await requestAppleCredentials(adapters, appleSignIn));
      if (credentials) {
        await session.signIn(credentials);
      }
    },
  });
}

export function useSignInLink(): { link: SignInLinkState; actions: SignInLinkService } {
  const { signInLinks } = useServices();
  return { link: useStore(signInLinks.store), actions: signInLinks };
}

export function useSwitchAccount(): UseMutationResult<void, Error, void> {
  const { signInLinks } = useServices();
  return useMutation({ mutationFn: () => signInLinks.switchAccount() });
}
