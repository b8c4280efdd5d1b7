import { createClient, type Client } from '@forum/core/client/client';
import type { ClientState } from '@forum/core/client/client-state';
import type { Account } from '@forum/core/features/accounts/routes';
import type { SyncClient } from '@forum/core/sync/sync-client-types';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '@/device/device-context';
import { useRequiredContext } from '@/ui/use-required-context';

const ClientContext = createContext<Client | null>(null);

interface ClientProviderProps {
  /** Runs before `children` first render, if the restored sign-in is a member's. It must not reject. */
  preload: (sync: SyncClient) => Promise<void>;
  children: ReactNode;
}

/** Renders `children` once the device's sign-in is restored. A failure is thrown to the error boundary. */
export function ClientProvider({ preload, children }: ClientProviderProps): ReactElement | null {
  const device = useDevice();
  const [outcome, setOutcome] = useState<{ client: Client } | { error: unknown }>();

  useEffect(() => {
    const creation = createClient(device, preload).then(
      (client) => ({ client }),
      (error: unknown) => ({ error }),
    );
    void creation.then(setOutcome);
    return () => {
      creation
        .then((created) => ('client' in created ? created.client.close() : undefined))
        .catch((error: unknown) => device.logError('Failed to close the client', error));
    };
  }, [device, preload]);

  if (!outcome) return null;
  if ('error' in outcome) throw outcome.error;
  return <ClientContext value={outcome.client}>{children}</ClientContext>;
}

export function useClient(): Client {
  return useRequiredContext(ClientContext, 'ClientProvider');
}

export function useClientState(): ClientState {
  return useStore(useClient().state);
}

/** Returns the signed-in account, or `null` when signed out. */
export function useAccount(): Account | null {
  const state = useClientState();
  return state.phase === 'signed-out' ? null : state.account;
}
