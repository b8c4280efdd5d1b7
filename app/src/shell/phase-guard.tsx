import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useClientState } from '@/data/client-context';
import { useDeferredLinks, type Phase } from '@/data/deferred-links';

const START_HREFS: Record<Phase, string> = {
  'signed-out': '/welcome',
  'needs-unlock': '/unlock',
  'no-forum': '/join',
  member: '/',
};

/**
 * Renders `children` in `phase`, and otherwise redirects to the current phase's screens. A link that was opened too
 * early, such as a meeting's or an invite's, is followed once its phase is reached.
 */
export function PhaseGuard({ phase, children }: { phase: Phase; children: ReactNode }): ReactNode {
  const currentPhase = useClientState().phase;
  const deferredLinks = useDeferredLinks();
  const href = useUnstableGlobalHref();
  const isAllowed = currentPhase === phase;
  const [blockedHref] = useState(isAllowed || phase === 'signed-out' ? null : href);

  useLayoutEffect(() => {
    if (blockedHref) deferredLinks.setLink(phase, blockedHref);
  }, [deferredLinks, phase, blockedHref]);

  useEffect(() => {
    if (isAllowed) deferredLinks.setLink(phase, null);
  }, [deferredLinks, phase, isAllowed]);

  return isAllowed ? children : <Redirect href={deferredLinks.getLink(currentPhase) ?? START_HREFS[currentPhase]} />;
}
