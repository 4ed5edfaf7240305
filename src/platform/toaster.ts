import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';
import type { Toaster } from './services';

const SECONDS_SHOWN = 3;

let last = { message: '', goneAt: 0 };

export const toaster: Toaster = {
  show(message, tone) {
    const now = performance.now();
    if (message === last.message && now < last.goneAt) return;
    last = { message, goneAt: now + SECONDS_SHOWN * 1000 };

    toast({ title: message, preset: tone ?? 'none', duration: SECONDS_SHOWN, from: 'top' });
    // TalkBack reads Android's toasts and the browser's are a live region. On iOS one is only a view.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  },
};
