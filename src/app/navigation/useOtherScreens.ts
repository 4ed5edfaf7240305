import { OTHER_SCREENS } from './otherScreens';

/** They are in the phone's bundle already. */
export const preloadOtherScreens: (() => void) | undefined = undefined;

/** Metro runs a module when it is first used, so the screens cost nothing until one is opened. */
export const useOtherScreens = () => OTHER_SCREENS;
