import { deleteMemory } from '@forum/core/features/assistant/commands';
import { assistantMemories, type AssistantMemory } from '@forum/core/features/assistant/tables';
import { formatRelativeDate } from '@forum/core/time/format';
import { getPlainDate } from '@forum/core/time/plain-date';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { useTimeZone, useToday } from '@/data/use-now';
import { useRows } from '@/data/use-rows';
import { useConfirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/empty-state';
import { Group } from '@/ui/group';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';

function MemoryList(): ReactElement {
  const memories = useRows(assistantMemories);
  const timeZone = useTimeZone();
  const today = useToday();
  const execute = useExecute();
  const requestConfirmation = useConfirm();

  async function confirmAndDelete({ id, fact }: AssistantMemory): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this memory?',
      message: `“${fact}” will not be sent to the AI again.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) await execute(deleteMemory, { id });
  }

  if (memories.length === 0) {
    return (
      <EmptyState
        icon={Bookmark}
        title="Nothing remembered yet"
        message="Start a message with “Remember that…” and it will be listed here."
        action={{ label: 'Write to the assistant', variant: 'secondary', href: '/assistant', linkMode: 'dismissTo' }}
      />
    );
  }
  return (
    <Group>
      {[...memories].reverse().map((memory) => (
        <ListRow
          key={memory.id}
          title={memory.fact}
          subtitle={formatRelativeDate(getPlainDate(memory.createdAt, timeZone), today)}
          actions={
            <IconButton
              label={`Delete “${memory.fact}”`}
              icon={Trash}
              tone="muted"
              onPress={() => confirmAndDelete(memory)}
            />
          }
        />
      ))}
    </Group>
  );
}

export function MemoryScreen(): ReactElement {
  return (
    <Screen
      title="Memory"
      subtitle="No other member can see this list. It goes to the AI with each question that you ask."
      back={{ label: 'Assistant', href: '/assistant' }}
    >
      <MemoryList />
    </Screen>
  );
}
