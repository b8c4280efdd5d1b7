import Handshake from 'lucide-react-native/icons/handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { EntryScreen } from '@/features/accounts/entry-screen';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';

export const BACK_TO_OPTIONS = { label: 'Other ways', href: '/recover' };

export function RecoveryOptionsScreen(): ReactElement {
  return (
    <EntryScreen
      title="Get back in"
      subtitle="Take the first of these that you have."
      back={{ label: 'Unlock', href: '/unlock' }}
    >
      <Section title="Keeps everything">
        <Group>
          <ListRow
            icon={LifeBuoy}
            title="Use my recovery code"
            subtitle="The 24 characters that you saved."
            href="/recover/code"
          />
          <ListRow
            icon={MonitorSmartphone}
            title="Still signed in on another device?"
            subtitle="Set a new password there, under More, then Password and recovery."
          />
        </Group>
      </Section>
      <Section title="Keeps what the forum shared">
        <Group>
          <ListRow
            icon={Handshake}
            title="Ask a member to vouch for me"
            subtitle="They read you a one-time code."
            href="/recover/vouch"
          />
        </Group>
      </Section>
      <Section title="Last resort">
        <Group>
          <ListRow
            icon={RotateCcw}
            title="Start over"
            subtitle="Keeps only your email address."
            href="/recover/start-over"
          />
        </Group>
      </Section>
    </EntryScreen>
  );
}
