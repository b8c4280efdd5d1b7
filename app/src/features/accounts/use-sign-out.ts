import { useClient } from '@/data/client-context';
import { useAction } from '@/data/use-action';
import { useConfirm } from '@/ui/confirm';

function describeUnsentWork(unsentCount: number): string {
  const subject = unsentCount === 1 ? '1 change has' : `${unsentCount} changes have`;
  return `${subject} not been sent and will be lost. To keep your work, stay signed in until you are back online.`;
}

/** Returns a function that signs out after a confirmation, which warns of unsent work. */
export function useSignOut(): () => Promise<boolean> {
  const client = useClient();
  const confirm = useConfirm();
  return useAction(async () => {
    const state = client.state.getState();
    const status = state.phase === 'member' ? state.sync.status.getState() : null;
    const unsentCount = status ? status.pendingCount + status.refusedCommands.length : 0;
    const isConfirmed = await confirm(
      unsentCount > 0
        ? {
            title: 'Lose unsent work?',
            message: describeUnsentWork(unsentCount),
            confirmLabel: 'Sign out anyway',
            destructive: true,
          }
        : {
            title: 'Sign out?',
            message: 'Your forum is removed from this device, along with any drafts kept only here.',
            confirmLabel: 'Sign out',
          },
    );
    if (isConfirmed) await client.signOut();
  }).run;
}
