import type { ClientState } from '@forum/core/client/client-state';
import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { useRequiredContext } from '@/ui/use-required-context';

export type Phase = ClientState['phase'];

const DeferredLinksContext = createContext<Map<Phase, string> | null>(null);

export function DeferredLinksProvider({ children }: { children: ReactNode }): ReactElement {
  const [links] = useState(() => new Map<Phase, string>());
  return <DeferredLinksContext value={links}>{children}</DeferredLinksContext>;
}

/** Returns the links that were opened before the client reached their phase. `PhaseGuard` maintains them. */
export function useDeferredLinks(): Map<Phase, string> {
  return useRequiredContext(DeferredLinksContext, 'DeferredLinksProvider');
}
