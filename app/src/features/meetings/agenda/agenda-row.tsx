import type { ItemStatus } from '@forum/core/features/meeting-mode/turns';
import { removeAgendaItem } from '@forum/core/features/meetings/agenda/commands';
import type { AgendaItem } from '@forum/core/features/meetings/agenda/tables';
import { isEditable } from '@forum/core/features/meetings/schedule';
import type { Meeting } from '@forum/core/features/meetings/tables';
import { copyExercise } from '@forum/core/features/meetings/templates/tables';
import { formatTime } from '@forum/core/time/format';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useExecute } from '@/data/use-action';
import { useMemberName } from '@/data/use-members';
import { useConfirm } from '@/ui/confirm';
import { Row, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { MenuSheet } from '@/ui/menu';
import { PendingMarker } from '@/ui/pending-marker';
import { Text } from '@/ui/text';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { InstructionSteps } from '../templates/instruction-steps';
import { TemplateFormSheet } from '../templates/template-form-sheet';
import { describeExercise } from '../templates/template-list';
import { useShortName } from '../use-short-name';
import { AgendaItemFormSheet } from './agenda-item-form-sheet';
import { ItemDuration, ItemTitle } from './item-progress';

const columnStyles = { time: { minWidth: 40 }, presenter: { width: 96 }, duration: { minWidth: 96 } };

function AgendaRowDetails({ item, status }: { item: AgendaItem; status: ItemStatus }): ReactElement {
  const isLaptop = useIsLaptop();
  const getShortName = useShortName();
  const speakers = item.presenterId ? getShortName(item.presenterId) : item.isRound && 'Everyone';
  return (
    <Row gap="xxxl">
      {isLaptop && (
        <Text variant="small" tone="muted" numberOfLines={1} style={columnStyles.presenter}>
          {speakers}
        </Text>
      )}
      <Stack style={isLaptop && columnStyles.duration}>
        <ItemDuration item={item} status={status} />
      </Stack>
    </Row>
  );
}

interface AgendaRowProps {
  meeting: Meeting;
  item: AgendaItem;
  startsAt: string;
  status: ItemStatus;
  /** Replaces the presenter and the duration. */
  controls?: ReactNode;
}

export function AgendaRow({ meeting, item, startsAt, status, controls }: AgendaRowProps): ReactElement {
  const execute = useExecute();
  const confirm = useConfirm();
  const getMemberName = useMemberName();
  const [openSheet, setOpenSheet] = useState<'details' | 'edit' | 'template' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const canEdit = isEditable(meeting);
  const startTime = formatTime(startsAt, meeting.timeZone);

  async function confirmRemoval(): Promise<void> {
    const question = { title: 'Remove from the agenda?', message: item.title, confirmLabel: 'Remove' };
    if (await confirm({ ...question, destructive: true })) await execute(removeAgendaItem, { id: item.id });
  }

  return (
    <PendingMarker pending={item.pending}>
      <ListRow
        leading={
          <Text variant="small" tone={status === 'current' ? 'accent' : 'muted'} tabular style={columnStyles.time}>
            {startTime.replace(/ [ap]m$/, '')}
          </Text>
        }
        title={<ItemTitle item={item} status={status} />}
        trailing={!controls && <AgendaRowDetails item={item} status={status} />}
        actions={controls}
        onPress={() => setOpenSheet('details')}
      />
      <MenuSheet
        title={item.title}
        visible={openSheet === 'details'}
        onClose={closeSheet}
        items={[
          canEdit && { label: 'Edit item', icon: Pencil, onPress: () => setOpenSheet('edit') },
          { label: 'Save as a template', icon: Copy, onPress: () => setOpenSheet('template') },
          canEdit && { label: 'Remove item', icon: Trash, destructive: true, onPress: confirmRemoval },
        ]}
      >
        <Text variant="small" tone="muted">
          {startTime} · {describeExercise(item)} ·{' '}
          {item.presenterId
            ? `Presented by ${getMemberName(item.presenterId)}`
            : `Added by ${getMemberName(item.authorId)}`}
        </Text>
        <InstructionSteps instructions={item.instructions} />
      </MenuSheet>
      {openSheet === 'edit' && <AgendaItemFormSheet meetingId={meeting.id} item={item} onClose={closeSheet} />}
      {openSheet === 'template' && <TemplateFormSheet template={copyExercise(item)} onClose={closeSheet} />}
    </PendingMarker>
  );
}
