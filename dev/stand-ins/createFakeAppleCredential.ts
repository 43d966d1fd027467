import type { AppleCredential } from '@adapters/system';

/** Returns a credential that only the dev server accepts. */
export function createFakeAppleCredential(nonce: string): AppleCredential {
  return {
    identityToken: `fake-apple:sample-subject:apple-cook@example.com:${nonce}`,
    authorizationCode: 'fake-authorization-code',
  };
}
