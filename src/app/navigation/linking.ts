import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from './routes';

/** On a phone, the return link from checkout only brings the app to the front. */
export const linking: LinkingOptions<Routes> | undefined = undefined;
