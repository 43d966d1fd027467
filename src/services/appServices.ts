import type { Adapters } from '@adapters/Adapters';

import { createPreferenceService, type PreferenceService } from './preferenceService';
import { createSessionService, type SessionService } from './session/SessionService';
import { createSignInLinkService, type SignInLinkService } from './session/SignInLinkService';

export interface AppServices {
  adapters: Adapters;
  session: SessionService;
  signInLinks: SignInLinkService;
  preferences: PreferenceService;
}

export function createAppServices(adapters: Adapters): AppServices {
  const session = createSessionService(adapters);
  return {
    adapters,
    session,
    signInLinks: createSignInLinkService(adapters, session),
    preferences: createPreferenceService(adapters.preferenceStore),
  };
}
