import { Toaster } from 'burnt/web';
import { colors, fonts, radius, space } from '../ui/theme';

/** Under the header's buttons and far from Roll. */
const offset = { top: 'calc(env(safe-area-inset-top) + 60px)' };

const toastOptions = {
  style: {
    background: colors.raised,
    borderColor: colors.outline,
    borderRadius: radius.control,
    color: colors.text,
    fontFamily: fonts.body,
    fontSize: '1rem',
    gap: space.m,
    padding: `${space.m}px ${space.l}px`,
    // A toast lies over the tray, and must not swallow a tap meant for a die.
    pointerEvents: 'none',
  },
} as const;

export function ToastHost() {
  return (
    <Toaster
      theme="dark"
      position="top-center"
      visibleToasts={1}
      offset={offset}
      mobileOffset={offset}
      toastOptions={toastOptions}
    />
  );
}
