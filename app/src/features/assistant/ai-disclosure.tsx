import Images from 'lucide-react-native/icons/images';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { Group } from '@/ui/group';
import { Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

export const AI_DISCLOSURE_TITLE = 'What leaves your device';

export function AiDisclosure(): ReactElement {
  return (
    <Stack gap="lg">
      <Text tone="muted">
        An AI request goes to your forum’s server and its AI in readable form. The server keeps none of it, but whoever
        runs them could read it on the way.
      </Text>
      <Group>
        <ListRow icon={MessageCircle} title="Asking the assistant" subtitle="That one message, and your memory list" />
        <ListRow icon={NotebookPen} title="Organizing an update" subtitle="The text of that draft, without ratings" />
        <ListRow icon={Images} title="Generating a video" subtitle="Your prompt, and small copies of your photos" />
      </Group>
      <Notice
        icon={LockKeyhole}
        title="Never sent"
        message="Your voice, the assistant’s commands, and anything that other members wrote or added."
      />
    </Stack>
  );
}
