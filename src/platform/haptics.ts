import { impact } from 'react-native-haptic-feedback';
import type { HapticsPlayer } from '../tray/impacts/players';

export const haptics: HapticsPlayer = {
  pulse: (intensity, hard) => impact(hard ? 'rigid' : 'impactLight', intensity),
};
