import type { ClientState } from '@forum/core/client/client-state';
import type { ReloadStore } from '@forum/core/features/locks/lock-platform';
import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { useDevice } from '@/device/device-context';
import { useRequiredContext } from '@/ui/use-required-context';

export type Phase = ClientState['phase'];

interface DeferredLinks {
  getLink: (phase: Phase) => string | null;
  /** `null` forgets the link. */
  setLink: (phase: Phase, href: string | null) => void;
}

const INVITE_LINK_KEY = 'invite-link';

const DeferredLinksContext = createContext<DeferredLinks | null>(null);

function hasInviteCode(href: string | null): boolean {
  return href?.includes('#') ?? false;
}

/** An invite link outlasts a reload: a phone's browser may discard the page while the invitee reads their email. */
function createDeferredLinks(reloadStore: ReloadStore): DeferredLinks {
  const links = new Map<Phase, string | null>([['no-forum', reloadStore.loadValue(INVITE_LINK_KEY)]]);
  return {
    getLink: (phase) => links.get(phase) ?? null,
    setLink(phase, href) {
      links.set(phase, href);
      if (phase === 'no-forum') reloadStore.saveValue(INVITE_LINK_KEY, hasInviteCode(href) ? href : null);
    },
  };
}

export function DeferredLinksProvider({ children }: { children: ReactNode }): ReactElement {
  const { reloadStore } = useDevice();
  const [links] = useState(() => createDeferredLinks(reloadStore));
  return <DeferredLinksContext value={links}>{children}</DeferredLinksContext>;
}

/** Returns the links that were opened before the client reached their phase. `PhaseGuard` maintains them. */
export function useDeferredLinks(): DeferredLinks {
  return useRequiredContext(DeferredLinksContext, 'DeferredLinksProvider');
}

/** Returns whether an invite link is waiting for the user to sign in. */
export function useHasInviteLink(): boolean {
  return hasInviteCode(useDeferredLinks().getLink('no-forum'));
}
