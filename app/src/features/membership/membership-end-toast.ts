import { useEffect } from 'react';
import { useClient } from '@/data/client-context';
import { useToast } from '@/ui/toast';

/** Explains why the forum's screens give way to Join. */
export function MembershipEndToast(): null {
  const { state } = useClient();
  const showToast = useToast();
  useEffect(
    () =>
      state.subscribe(({ phase }) => {
        if (phase === 'no-forum') showToast('You are no longer in the forum');
      }),
    [state, showToast],
  );
  return null;
}
