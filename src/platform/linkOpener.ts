import { Linking } from 'react-native';
import type { LinkOpener } from './services';

export const linkOpener: LinkOpener = {
  open: (url) => Linking.openURL(url),
};
