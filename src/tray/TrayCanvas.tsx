import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { TrayCanvasProps } from './command';
import { startLoopOnUi } from './loopOnUi';
import { SkiaPictureView } from './nativeSkia';

export function TrayCanvas({ onReport, onLoop }: TrayCanvasProps) {
  const [view, setView] = useState<SkiaPictureView | null>(null);

  useEffect(() => {
    if (!view) return;
    const loop = startLoopOnUi(view.nativeId, onReport);
    onLoop(loop);
    return () => {
      onLoop(undefined);
      loop.stop();
    };
  }, [view, onReport, onLoop]);

  return <SkiaPictureView ref={setView} style={StyleSheet.absoluteFill} aria-hidden />;
}
