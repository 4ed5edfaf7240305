import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from './services';

// Left alone, the library polls a Google host on iOS to see whether the internet answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // An unknown state counts as online: a request that then fails has its own message.
  watch: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
