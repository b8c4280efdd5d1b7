import { Stack } from 'expo-router';
import { Suspense, type ReactElement } from 'react';
import { AppLockGate } from '@/features/locks/app-lock-gate';
import { ConfirmProvider } from '@/ui/confirm';
import { BackgroundTasks } from './background-tasks';
import { ForumGate } from './forum-gate';
import { MemberFrame } from './member-frame';
import { PhaseGuard } from './phase-guard';

/** The layout of every forum screen. The background tasks keep running while the app is locked. */
export function MemberLayout(): ReactElement {
  return (
    <PhaseGuard phase="member">
      <ForumGate>
        <Suspense>
          <BackgroundTasks />
        </Suspense>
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
