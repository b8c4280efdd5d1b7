import { Stack } from 'expo-router';
import { Suspense, type ReactElement } from 'react';
import { ConfirmProvider } from '@/ui/confirm';
import { BackgroundTasks } from './background-tasks';
import { ForumGate } from './forum-gate';
import { MemberFrame } from './member-frame';
import { PhaseGuard } from './phase-guard';

/** The layout of every forum screen. A gate around `ConfirmProvider`, such as a lock, covers all that a member sees. */
export function MemberLayout(): ReactElement {
  return (
    <PhaseGuard phase="member">
      <ForumGate>
        <Suspense>
          <BackgroundTasks />
        </Suspense>
        <ConfirmProvider>
          <MemberFrame>
            <Stack screenOptions={{ headerShown: false }} />
          </MemberFrame>
        </ConfirmProvider>
      </ForumGate>
    </PhaseGuard>
  );
}
