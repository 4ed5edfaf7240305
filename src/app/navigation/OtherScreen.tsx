import type { ComponentType, ReactNode } from 'react';
import { OTHER_SCREENS } from './otherScreens';
import type { OtherRoute, ScreenProps } from './routes';

/** Metro runs a module when it is first used, so these screens cost nothing until one is opened. */
export function OtherScreen<Name extends OtherRoute>(props: ScreenProps<Name>): ReactNode {
  const Screen: ComponentType<ScreenProps<Name>> = OTHER_SCREENS[props.route.name as Name];
  return <Screen {...props} />;
}

/** They are in the phone's bundle already. */
export const preloadOtherScreens: (() => void) | undefined = undefined;
