import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AppLockGate } from '@/features/locks/app-lock-gate';
import { ConfirmProvider } from '@/ui/confirm';
import { LoadingBoundary } from '@/ui/loading-boundary';
import { BackgroundTasks } from './background-tasks';
import { ForumGate } from './forum-gate';
import { MemberFrame } from './member-frame';
import { PhaseGuard } from './phase-guard';

/** The layout of every forum screen. The background tasks keep running while the app is locked. */
export function MemberLayout(): ReactElement {
  return (
    <PhaseGuard phase="member">
      <ForumGate>
        <LoadingBoundary>
          <BackgroundTasks />
        </LoadingBoundary>
        <AppLockGate>
          <ConfirmProvider>
            <MemberFrame>
              <Stack screenOptions={{ headerShown: false }} />
            </MemberFrame>
          </ConfirmProvider>
        </AppLockGate>
      </ForumGate>
    </PhaseGuard>
  );
}
