import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { ToastHost } from './platform/ToastHost';
import { RootContext } from './root/context';
import { createRoot } from './root/createRoot';
import { deviceServices } from './root/deviceServices';
import { Navigator } from './screens/Navigator';
import { RecoveryScreen } from './screens/RecoveryScreen';

export function App() {
  // The stores live above the error boundary, so a screen that fails takes no data with it.
  const [root] = useState(() => createRoot(deviceServices()));
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle="light-content" />
      <RootContext value={root}>
        <ErrorBoundary FallbackComponent={RecoveryScreen} onReset={() => setHasFailed(true)}>
          <Navigator startAtTable={hasFailed} />
        </ErrorBoundary>
      </RootContext>
      <ToastHost />
    </SafeAreaProvider>
  );
}
