import { Share } from 'react-native';
import type { Sharer } from './services';

export const sharer: Sharer = {
  async share(text) {
    const { action } = await Share.share({ message: text });
    return action === Share.dismissedAction ? 'dismissed' : 'shared';
  },
};
