import { AccessibilityInfo, AppState } from 'react-native';
import type { SystemState } from './services';

export const systemState: SystemState = {
  watchForeground(listener) {
    listener(AppState.currentState !== 'background');
    AppState.addEventListener('change', (state) => listener(state === 'active'));
  },
  watchReduceMotion(listener) {
    void AccessibilityInfo.isReduceMotionEnabled().then(listener);
    AccessibilityInfo.addEventListener('reduceMotionChanged', listener);
  },
};
