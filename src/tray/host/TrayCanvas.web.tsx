import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../ui/Button';
import { colors } from '../../ui/theme';
import type { TrayCanvasProps } from './loop';
import { TrayNotice } from './TrayNotice';
import { startLoopInWorker } from './web/loopInWorker';
import type { Status } from './web/messages';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

const loading = (
  <TrayNotice>
    <ActivityIndicator color={colors.muted} aria-label="Loading the dice tray" />
  </TrayNotice>
);

/** A browser remembers a failed script, or a lost context, until the page is loaded again. */
const tryAgain = <Button label="Try again" onPress={() => location.reload()} />;

const NOTICES: Record<Status, ReactNode> = {
  loading,
  ready: loading,
  drawn: null,
  lost: <TrayNotice reason="The browser stopped drawing the dice.">{tryAgain}</TrayNotice>,
  failed: <TrayNotice reason="The dice tray didn’t load.">{tryAgain}</TrayNotice>,
  'no-webgl': (
    <TrayNotice reason="Showing the dice needs WebGL. Turn it on, or try another browser." />
  ),
};

/** Whenever the canvas cannot draw, the tray has no view and rolls its dice unseen. */
export function TrayCanvas({ onReport, onLoop }: TrayCanvasProps) {
  const frame = useRef<HTMLDivElement>(null);
  const [status, setStatus] = useState<Status>('loading');

  useEffect(() => {
    const canvas = document.createElement('canvas');
    Object.assign(canvas.style, FILL);
    frame.current?.append(canvas);
    function onStatus(next: Status) {
      setStatus(next);
      onLoop(next === 'ready' || next === 'drawn' ? loop : undefined);
    }
    const loop = startLoopInWorker(canvas, onStatus, onReport);
    return () => {
      onLoop(undefined);
      loop.stop();
      canvas.remove();
    };
  }, [onReport, onLoop]);

  return (
    <>
      <div
        ref={frame}
        // Chromium paints a lost canvas white.
        style={{ ...FILL, visibility: status === 'drawn' ? undefined : 'hidden' }}
        aria-hidden
        // A long press would open the browser's menu for the canvas.
        onContextMenu={(event) => event.preventDefault()}
      />
      {NOTICES[status]}
    </>
  );
}
