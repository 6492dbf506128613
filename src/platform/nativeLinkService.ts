import { Linking } from 'react-native';

import type { LinkService } from '../services/LinkService';

export const nativeLinkService: LinkService = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
