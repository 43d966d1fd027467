import type { Adapters } from '@adapters/Adapters';
import type { AppleSignIn } from '@adapters/system';
import { createApiClient, unwrapResponse, type ApiSchemas } from '@api/ApiClient';

/** What the phone keeps in its secure store to open a kitchen without the network. */
export interface Credentials {
  sessionToken: string;
  kitchenId: string;
  /** Null for an Apple account without a verified address. */
  email: string | null;
}

export type SignInProof = { token: string } | { email: string; verificationCode: string };

function mapCredentials({ sessionToken, kitchen }: ApiSchemas['SignIn']): Credentials {
  return { sessionToken, kitchenId: kitchen.id, email: kitchen.email };
}

export async function requestSignInMail(adapters: Adapters, email: string): Promise<void> {
  await unwrapResponse(createApiClient(adapters).POST('/auth/magic-link', { body: { email } }));
}

export async function requestCredentials(
  adapters: Adapters,
  proof: SignInProof
): Promise<Credentials> {
  const api = createApiClient(adapters);
  return mapCredentials(await unwrapResponse(api.POST('/auth/verify', { body: proof })));
}

/** Resolves to null when the user cancels Apple's sheet. */
export async function requestAppleCredentials(
  adapters: Adapters,
  appleSignIn: AppleSignIn
): Promise<Credentials | null> {
  const api = createApiClient(adapters);
  const { nonce } = await unwrapResponse(api.POST('/auth/apple/nonce'));
  const credential = await appleSignIn.requestCredential(nonce);
  if (!credential) {
    return null;
  }
  const body = { ...credential, nonce };
  return mapCredentials(await unwrapResponse(api.POST('/auth/apple', { body })));
}

/** Never rejects: signing out works offline, and the server expires a token that is not used. */
export async function revokeCredentials(
  adapters: Adapters,
  { sessionToken }: Pick<Credentials, 'sessionToken'>
): Promise<void> {
  await Promise.allSettled([createApiClient(adapters, { sessionToken }).POST('/auth/sign-out')]);
}
