import Handshake from 'lucide-react-native/icons/handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useLockState } from './lock-context';

const LABEL = 'Forgot your password?';

/** A locked app offers no reset by email code, because the mailbox is often open on the same device. */
export function ForgotPasswordButton(): ReactElement {
  const isAppUnlocked = useLockState((state) => state.isAppUnlocked);
  const [isOpen, setIsOpen] = useState(false);
  if (isAppUnlocked) return <Button variant="text" label={LABEL} href="/recovery" />;
  return (
    <>
      <Button variant="text" label={LABEL} onPress={() => setIsOpen(true)} />
      <Sheet title="Get back in" visible={isOpen} onClose={() => setIsOpen(false)}>
        <Text tone="muted">An email code alone cannot unlock the app. Take the first of these that you have.</Text>
        <Group>
          <ListRow
            icon={MonitorSmartphone}
            title="Another device that you can unlock"
            subtitle="Set a new password there, under More, then Password and recovery. Then enter it here."
          />
          <ListRow
            icon={LifeBuoy}
            title="Your recovery code"
            subtitle="Sign out, sign in with an email code, and choose “I forgot my password”."
          />
          <ListRow
            icon={Handshake}
            title="A member who vouches for you"
            subtitle="The same steps. You get back what the forum shared, but not your private history."
          />
        </Group>
      </Sheet>
    </>
  );
}
