import { canEditTemplate, deleteTemplate } from '@forum/core/features/meetings/templates/commands';
import { copyExercise, exerciseTemplates, type Exercise } from '@forum/core/features/meetings/templates/tables';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { useRow } from '@/data/use-row';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { MenuSheet } from '@/ui/menu';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useViewer } from '../use-viewer';
import { EMPTY_EXERCISE } from './exercise-fields';
import { InstructionSteps } from './instruction-steps';
import { TemplateFormSheet } from './template-form-sheet';
import { describeExercise, TemplateList } from './template-list';

export function TemplatesScreen(): ReactElement {
  const execute = useExecute();
  const confirm = useConfirm();
  const viewer = useViewer();
  const [openTemplate, setOpenTemplate] = useState<(Exercise & { id?: string }) | null>(null);
  const [editedTemplate, setEditedTemplate] = useState<Exercise | null>(null);
  const ownTemplate = useRow(exerciseTemplates, openTemplate?.id);
  const canEdit = ownTemplate !== undefined && canEditTemplate(viewer, ownTemplate);

  async function confirmDeletion(id: string): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this template?',
      message: 'Agendas that already use it stay as they are.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) await execute(deleteTemplate, { id });
  }

  return (
    <Screen
      title="Exercise templates"
      subtitle="Any member can add these to a meeting’s agenda."
      back={{ label: 'More', href: '/more' }}
      actions={
        <Button variant="text" icon={Plus} label="New template" onPress={() => setEditedTemplate(EMPTY_EXERCISE)} />
      }
    >
      <TemplateList
        renderRow={(exercise) => (
          <ListRow
            title={exercise.title}
            subtitle={describeExercise(exercise)}
            chevron
            onPress={() => setOpenTemplate(exercise)}
          />
        )}
      />
      {openTemplate && (
        <MenuSheet
          title={openTemplate.title}
          onClose={() => setOpenTemplate(null)}
          items={[
            canEdit && { label: 'Edit template', icon: Pencil, onPress: () => setEditedTemplate(ownTemplate) },
            {
              label: 'Make your own version',
              icon: Copy,
              onPress: () => setEditedTemplate(copyExercise(openTemplate)),
            },
            canEdit && {
              label: 'Delete template',
              icon: Trash,
              destructive: true,
              onPress: () => confirmDeletion(ownTemplate.id),
            },
          ]}
        >
          <Text variant="small" tone="muted">
            {describeExercise(openTemplate)}
          </Text>
          <InstructionSteps instructions={openTemplate.instructions} />
        </MenuSheet>
      )}
      {editedTemplate && <TemplateFormSheet template={editedTemplate} onClose={() => setEditedTemplate(null)} />}
    </Screen>
  );
}
