import { type ComponentType, useEffect, useState } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Warning } from '../../ui/icons';
import { Page } from '../../ui/Page';
import type * as native from './OtherScreen';
import type * as otherScreens from './otherScreens';
import url from './otherScreens?chunkUrl';
import type { OtherRoute, ScreenProps } from './routes';

let loaded: typeof otherScreens | undefined;
let failures = 0;

/** A browser remembers that an address failed to load, so each new try asks for a new one. */
async function load(): Promise<'loaded' | 'failed'> {
  try {
    loaded = await import(/* @vite-ignore */ failures === 0 ? url : `${url}?try=${failures}`);
    return 'loaded';
  } catch {
    failures++;
    return 'failed';
  }
}

export const preloadOtherScreens: typeof native.preloadOtherScreens = () => void load();

export function OtherScreen<Name extends OtherRoute>(props: ScreenProps<Name>) {
  const [status, setStatus] = useState(loaded ? 'loaded' : 'loading');
  useEffect(() => {
    if (status === 'loading') void load().then(setStatus);
  }, [status]);

  if (loaded) {
    const Screen: ComponentType<ScreenProps<Name>> = loaded.OTHER_SCREENS[props.route.name as Name];
    return <Screen {...props} />;
  }
  return (
    status === 'failed' && (
      <Page title="Not loaded">
        <EmptyState
          icon={Warning}
          title="This screen didn’t load"
          message="Check your connection. You can still roll without it."
        >
          <Button label="Try again" kind="primary" onPress={() => setStatus('loading')} />
        </EmptyState>
      </Page>
    )
  );
}
