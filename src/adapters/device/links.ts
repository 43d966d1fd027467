import * as Linking from 'expo-linking';

import type { Links } from '../system';

export const links: Links = {
  getInitialUrl: Linking.getInitialURL,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    return () => subscription.remove();
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
