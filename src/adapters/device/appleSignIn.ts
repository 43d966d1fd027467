import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';

import type { AppleSignIn } from '../system';
import { AppleSignInButton } from './AppleSignInButton';
import { getErrorCode } from './errorCodes';

export const appleSignIn: AppleSignIn = {
  async requestCredential(nonce) {
    try {
      const { identityToken, authorizationCode } = await signInAsync({
        nonce,
        requestedScopes: [AppleAuthenticationScope.EMAIL],
      });
      if (!identityToken || !authorizationCode) {
        throw new Error('the Apple credential has no identityToken or no authorizationCode');
      }
      return { identityToken, authorizationCode };
    } catch (error) {
      if (getErrorCode(error) === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },
  Button: AppleSignInButton,
};
