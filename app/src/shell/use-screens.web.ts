import { useEffect, useState } from 'react';
import type { Screens } from './use-screens';

/** Leaves the network and the main thread to Home. */
const PREFETCH_DELAY_MS = 1000;

let loadedScreens: Screens | undefined;

async function loadScreens(): Promise<Screens> {
  loadedScreens ??= (await import('./deferred-modules')).screens;
  return loadedScreens;
}

/** A failed download is thrown to the screen's error boundary, whose retry repeats it. `React.lazy` would not. */
export function useScreens(): Screens | undefined {
  const [outcome, setOutcome] = useState<{ screens: Screens | undefined } | { error: unknown }>({
    screens: loadedScreens,
  });
  const isPending = 'screens' in outcome && !outcome.screens;
  useEffect(() => {
    if (!isPending) return;
    loadScreens().then(
      (screens) => setOutcome({ screens }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [isPending]);
  if ('error' in outcome) throw outcome.error;
  return outcome.screens;
}

export function ScreenPrefetch(): null {
  useEffect(() => {
    // After a failure, the next screen that opens downloads the chunk itself.
    const timer = setTimeout(() => loadScreens().catch(() => undefined), PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return null;
}
