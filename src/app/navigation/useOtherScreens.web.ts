import { use } from 'react';
import type * as native from './useOtherScreens';

type Screens = ReturnType<typeof native.useOtherScreens>;

let loading: Promise<Screens> | undefined;
let loaded: Screens | undefined;

const load = () =>
  (loading ??= import('./otherScreens').then(({ OTHER_SCREENS }) => (loaded = OTHER_SCREENS)));

/** A failure is shown when a screen is opened, and not over the table. */
export const preloadOtherScreens: typeof native.preloadOtherScreens = () =>
  void load().catch(() => {});

/** React waits a while on any promise that it has not met before, even one that has resolved. */
export const useOtherScreens: typeof native.useOtherScreens = () => loaded ?? use(load());
