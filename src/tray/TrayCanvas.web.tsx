import wasmUrl from 'canvaskit-wasm/bin/canvaskit.wasm?url';
import { Suspense, lazy } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { colors, space } from '../ui/theme';
import type { TrayCanvasProps } from './command';

class DownloadError extends Error {}

const Canvas = lazy(async () => {
  try {
    const { loadCanvas } = await import('./canvasKit.web');
    return { default: await loadCanvas(wasmUrl) };
  } catch (cause) {
    throw new DownloadError('CanvasKit did not load', { cause });
  }
});

/** Until the canvas runs, and if it never does, the stage has no view and rolls its dice unseen. */
export function TrayCanvas(props: TrayCanvasProps) {
  return (
    <ErrorBoundary FallbackComponent={NoCanvas}>
      <Suspense fallback={<Loading />}>
        <Canvas {...props} />
      </Suspense>
    </ErrorBoundary>
  );
}

function Loading() {
  return (
    <View style={styles.notice}>
      <ActivityIndicator color={colors.muted} aria-label="Loading the dice tray" />
    </View>
  );
}

function NoCanvas({ error }: FallbackProps) {
  const undownloaded = error instanceof DownloadError;
  return (
    <View style={styles.notice} role="alert">
      <Text centered maxScale={1.3}>
        {undownloaded
          ? 'The dice tray didn’t download. You can still roll.'
          : 'Showing the dice needs WebGL, which is off or missing in this browser. You can still roll.'}
      </Text>
      {/* A browser remembers a script that failed to load until the page is loaded again. */}
      {undownloaded && <Button label="Try again" onPress={() => location.reload()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: space.s, padding: space.xl },
});
