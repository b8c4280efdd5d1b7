import { restoreSession } from '@forum/core/client/renewal';
import type { ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { useAction } from '@/data/use-action';
import { useDevice } from '@/device/device-context';
import { Checkbox } from '@/ui/checkbox';
import { useIsSharedComputer } from './use-is-shared-computer';

/** Chooses where the coming sign-in is kept. Renders nothing on a phone. */
export function SharedComputerCheckbox(): ReactElement | null {
  const { sharedComputerMode } = useDevice();
  const { session } = useClient();
  const isSharedComputer = useIsSharedComputer();

  const change = useAction(async (isEnabled: boolean) => {
    sharedComputerMode?.setState(isEnabled);
    await restoreSession(session);
  });

  if (!sharedComputerMode) return null;
  return (
    <Checkbox
      label="This is a shared computer"
      description="Nothing is saved here. Closing or reloading the tab signs you out."
      checked={isSharedComputer}
      onChange={change.run}
    />
  );
}
