import { useEffect, useLayoutEffect, useState } from 'react';

const actualModule = jest.requireActual('@/ui/loading-boundary');
const RETRY_DELAY_MS = 10;

function MountEffect({ onMount }) {
  useLayoutEffect(() => onMount(true), [onMount]);
  return null;
}

/**
 * The real boundary, except that content which suspends on mount is retried from a timer. Inside `act`, React retries
 * two suspended boundaries in turn without yielding, so the reads that they wait for would never finish.
 */
function LoadingBoundary({ fallback, children }) {
  const [hasShownContent, setHasShownContent] = useState(false);
  const [isWaiting, setIsWaiting] = useState(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsWaiting(false), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  if (isWaiting) return fallback;
  return (
    <actualModule.LoadingBoundary fallback={hasShownContent ? fallback : <MountEffect onMount={setIsWaiting} />}>
      <MountEffect onMount={setHasShownContent} />
      {children}
    </actualModule.LoadingBoundary>
  );
}

export const loadingBoundaryModule = { ...actualModule, LoadingBoundary };
