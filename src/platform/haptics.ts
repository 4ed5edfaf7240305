import { impact } from 'react-native-haptic-feedback';
import type { HapticsPlayer } from '../feedback/players';

export const haptics: HapticsPlayer = {
  pulse: (intensity, hard) => impact(hard ? 'rigid' : 'impactLight', intensity),
};
