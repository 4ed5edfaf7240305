import wasmUrl from 'canvaskit-wasm/bin/canvaskit.wasm?url';
import { Suspense, lazy, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ActivityIndicator } from 'react-native';
import { Button } from '../ui/Button';
import { colors } from '../ui/theme';
import type { TrayCanvasProps } from './command';
import { TrayNotice } from './TrayNotice';

class DownloadError extends Error {}

/** CanvasKit would fetch this only after its script, and leaves a failure unhandled. */
async function downloadWasm(): Promise<Blob> {
  const response = await fetch(wasmUrl);
  if (!response.ok) throw new Error(`${wasmUrl} answered ${response.status}`);
  return new Blob([await response.arrayBuffer()], { type: 'application/wasm' });
}

const Canvas = lazy(async () => {
  try {
    const [{ loadCanvas }, wasm] = await Promise.all([import('./canvasKit.web'), downloadWasm()]);
    return { default: await loadCanvas(wasm) };
  } catch (cause) {
    throw new DownloadError('CanvasKit did not load', { cause });
  }
});

const loading = (
  <TrayNotice>
    <ActivityIndicator color={colors.muted} aria-label="Loading the dice tray" />
  </TrayNotice>
);

/** A browser remembers a failed script, or a lost context, until the page is loaded again. */
const tryAgain = <Button label="Try again" onPress={() => location.reload()} />;

/** Whenever the canvas cannot draw, the stage has no view and rolls its dice unseen. */
export function TrayCanvas(props: TrayCanvasProps) {
  const [lost, setLost] = useState(false);
  return (
    <ErrorBoundary FallbackComponent={NoCanvas}>
      <Suspense fallback={loading}>
        <Canvas {...props} lost={lost} onLostChange={setLost} />
      </Suspense>
      {lost && <TrayNotice reason="The browser stopped drawing the dice.">{tryAgain}</TrayNotice>}
    </ErrorBoundary>
  );
}

function NoCanvas({ error }: FallbackProps) {
  return error instanceof DownloadError ? (
    <TrayNotice reason="The dice tray didn’t download.">{tryAgain}</TrayNotice>
  ) : (
    <TrayNotice reason="Showing the dice needs WebGL, which is off or missing in this browser." />
  );
}
