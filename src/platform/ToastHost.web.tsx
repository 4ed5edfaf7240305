import { Toaster } from 'burnt/web';
import { colors, fonts, space, TOUCH_TARGET } from '../ui/theme';

/** Over the header's title, where it hides nothing that a page says, and far from Roll. */
const offset = { top: 'calc(env(safe-area-inset-top) + 6px)' };

/** On a narrow screen Sonner's list is as wide as the page, so a side offset moves it off centre. */
const mobileOffset = { ...offset, left: 0, right: 0 };

const toastOptions = {
  style: {
    width: 'fit-content',
    maxWidth: `calc(100vw - ${2 * (TOUCH_TARGET + space.s)}px)`,
    insetInline: 0,
    marginInline: 'auto',
    background: colors.raised,
    borderColor: colors.outline,
    borderRadius: TOUCH_TARGET / 2,
    color: colors.text,
    fontFamily: fonts.body,
    fontSize: '0.9375rem',
    gap: space.s,
    padding: `${space.s}px ${space.l}px`,
    // It may lie over the header's buttons, and must not swallow a tap meant for one.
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
      mobileOffset={mobileOffset}
      toastOptions={toastOptions}
    />
  );
}
