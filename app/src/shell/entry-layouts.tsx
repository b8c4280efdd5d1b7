import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import type { Phase } from '@/data/deferred-links';
import { PhaseGuard } from './phase-guard';

function createEntryLayout(phase: Phase): () => ReactElement {
  return function EntryLayout(): ReactElement {
    return (
      <PhaseGuard phase={phase}>
        <Stack screenOptions={{ headerShown: false }} />
      </PhaseGuard>
    );
  };
}

export const SignedOutLayout = createEntryLayout('signed-out');
export const NeedsUnlockLayout = createEntryLayout('needs-unlock');
export const NoForumLayout = createEntryLayout('no-forum');
