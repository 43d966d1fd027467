import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { FONT_ASSETS, FONT_FAMILIES } from '@styles/fonts';

import { useServices } from './useServices';

function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.heading]: FONT_ASSETS.heading,
    [FONT_FAMILIES.body]: FONT_ASSETS.body,
    [FONT_FAMILIES.bodyBold]: FONT_ASSETS.bodyBold,
    [FONT_FAMILIES.icons]: FONT_ASSETS.icons,
  });
}

/** Loads what the first screen needs, all from the phone, behind the splash screen. */
export function useStartup(): UseQueryResult<null> {
  const { session, preferences, signInLinks } = useServices();
  const startup = useQuery({
    queryKey: ['startup'],
    async queryFn() {
      await Promise.all([loadFonts(), preferences.load(), session.start()]);
      return null;
    },
  });

  useEffect(() => {
    if (!startup.isPending) {
      hideSplashScreen();
    }
  }, [startup.isPending]);

  useEffect(() => signInLinks.listen(), [signInLinks]);

  return startup;
}
