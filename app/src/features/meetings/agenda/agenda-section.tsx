import { getTimerId, meetingTimers } from '@forum/core/features/meeting-mode/tables';
import { getItemStatus } from '@forum/core/features/meeting-mode/turns';
import { agendaItems } from '@forum/core/features/meetings/agenda/tables';
import { buildTimetable } from '@forum/core/features/meetings/agenda/timetable';
import { getEffectiveStatus, isEditable } from '@forum/core/features/meetings/schedule';
import type { Meeting } from '@forum/core/features/meetings/tables';
import { STANDARD_AGENDA } from '@forum/core/features/meetings/templates/core-exercises';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useRow } from '@/data/use-row';
import { useRows } from '@/data/use-rows';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Group } from '@/ui/group';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useCurrentInstant } from '../use-current-instant';
import { AgendaApproval } from './agenda-approval';
import { AgendaItemFormSheet } from './agenda-item-form-sheet';
import { AgendaRow } from './agenda-row';
import { AgendaTotal } from './agenda-total';
import { ReorderButtons } from './reorder-buttons';
import { TemplatePickerSheet } from './template-picker-sheet';
import { useAddExercises } from './use-add-exercises';

export function AgendaSection({ meeting }: { meeting: Meeting }): ReactElement | null {
  const timetable = buildTimetable(meeting, useRows(agendaItems, { meetingId: meeting.id }));
  const isInProgress = getEffectiveStatus(meeting, useCurrentInstant()) === 'in_progress';
  const timer = useRow(meetingTimers, isInProgress ? getTimerId(meeting.id) : null);
  const addExercises = useAddExercises(meeting.id);
  const [isReordering, setIsReordering] = useState(false);
  const [openSheet, setOpenSheet] = useState<'templates' | 'form' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const canEdit = isEditable(meeting);
  const itemCount = timetable.slots.length;
  if (itemCount === 0 && !canEdit) return null;

  return (
    <Section
      title="Agenda"
      gap="xs"
      action={canEdit ? { label: 'Add item', icon: Plus, onPress: () => setOpenSheet('templates') } : undefined}
    >
      {itemCount === 0 ? (
        <Card align="start">
          <Text tone="muted">
            Nothing on the agenda yet. Any member can add items, or start from the usual running order.
          </Text>
          <Button
            variant="secondary"
            compact
            label="Use the standard four-hour agenda"
            onPress={() => addExercises(STANDARD_AGENDA)}
          />
        </Card>
      ) : (
        <Group plain>
          {timetable.slots.map(({ item, startsAt }, index) => (
            <AgendaRow
              key={item.id}
              meeting={meeting}
              item={item}
              startsAt={startsAt}
              status={timer ? getItemStatus(timer, item.id) : 'upcoming'}
              controls={isReordering && <ReorderButtons item={item} index={index} itemCount={itemCount} />}
            />
          ))}
        </Group>
      )}
      {canEdit && itemCount > 0 && (
        <>
          <AgendaTotal timetable={timetable} />
          <Row gap="md" justify="between">
            <AgendaApproval meeting={meeting} />
            <Button
              variant="text"
              compact
              label={isReordering ? 'Finish reordering' : 'Reorder'}
              onPress={() => setIsReordering(!isReordering)}
            />
          </Row>
        </>
      )}
      {openSheet === 'templates' && (
        <TemplatePickerSheet
          timetable={timetable}
          onPick={(exercise) => addExercises([exercise])}
          onWriteItem={() => setOpenSheet('form')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'form' && <AgendaItemFormSheet meetingId={meeting.id} onClose={closeSheet} />}
    </Section>
  );
}
