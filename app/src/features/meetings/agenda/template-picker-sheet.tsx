import type { AgendaItem } from '@forum/core/features/meetings/agenda/tables';
import type { Timetable } from '@forum/core/features/meetings/agenda/timetable';
import type { Exercise } from '@forum/core/features/meetings/templates/tables';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Columns, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LoadingBoundary } from '@/ui/loading-boundary';
import { Sheet } from '@/ui/sheet';
import { InstructionSteps } from '../templates/instruction-steps';
import { describeExercise, TemplateList } from '../templates/template-list';
import { AgendaTotal } from './agenda-total';

interface TemplatePickerSheetProps {
  timetable: Timetable<AgendaItem>;
  onPick: (exercise: Exercise) => unknown;
  onWriteItem: () => void;
  onClose: () => void;
}

/** Stays open after a pick, so that a whole agenda can be built in one visit. */
export function TemplatePickerSheet({
  timetable,
  onPick,
  onWriteItem,
  onClose,
}: TemplatePickerSheetProps): ReactElement {
  const [previewedExercise, setPreviewedExercise] = useState<Exercise | null>(null);

  function renderRow(exercise: Exercise): ReactElement {
    const isOnAgenda = timetable.slots.some(({ item }) => item.title === exercise.title);
    return (
      <ListRow
        icon={isOnAgenda ? Check : Plus}
        tone={isOnAgenda ? 'positive' : undefined}
        title={exercise.title}
        subtitle={isOnAgenda ? 'On the agenda' : describeExercise(exercise)}
        accessibilityLabel={isOnAgenda ? `Add ${exercise.title} again` : `Add ${exercise.title}`}
        onPress={() => onPick(exercise)}
        actions={
          exercise.instructions !== '' && (
            <IconButton
              label={`About ${exercise.title}`}
              icon={Info}
              tone="muted"
              onPress={() => setPreviewedExercise(exercise)}
            />
          )
        }
      />
    );
  }

  const footer = (
    <>
      <Stack paddingY="sm">
        <AgendaTotal timetable={timetable} />
      </Stack>
      <Columns>
        <Button variant="secondary" label="Write your own" onPress={onWriteItem} />
        <Button label="Done" onPress={onClose} />
      </Columns>
    </>
  );
  return (
    <Sheet title="Add to the agenda" onClose={onClose} footer={footer}>
      {/* The screen's own boundary would hide the meeting while the templates load, and lose its focus. */}
      <LoadingBoundary>
        <TemplateList renderRow={renderRow} />
      </LoadingBoundary>
      {previewedExercise && (
        <Sheet title={previewedExercise.title} onClose={() => setPreviewedExercise(null)}>
          <InstructionSteps instructions={previewedExercise.instructions} />
        </Sheet>
      )}
    </Sheet>
  );
}
