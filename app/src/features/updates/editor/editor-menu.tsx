import { isUpdateEmpty, type UpdateContent } from '@forum/core/features/updates/content';
import { toDraftValues } from '@forum/core/features/updates/draft-fields';
import { formatDate } from '@forum/core/time/format';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Printer from 'lucide-react-native/icons/printer';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useRunWithErrorToast } from '@/data/use-action';
import { useConfirm } from '@/ui/confirm';
import { Menu } from '@/ui/menu';
import { usePrintUpdate } from '../use-print-update';
import type { UpdateEditor } from './use-update-editor';

export function EditorMenu({ editor }: { editor: UpdateEditor }): ReactElement {
  const confirm = useConfirm();
  const runWithErrorToast = useRunWithErrorToast();
  const printUpdate = usePrintUpdate();
  const { month, content, shared } = editor;
  const isShared = shared !== undefined;
  const hasContent = !isUpdateEmpty(content);

  async function confirmDiscard(sharedContent: UpdateContent): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      message: 'Your update goes back to the version that your forum can read.',
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (isConfirmed) editor.setValues(toDraftValues(sharedContent));
  }

  async function confirmUnshare(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Unshare this update?',
      message: 'It leaves the other members’ devices as soon as they connect. You keep it as a private draft.',
      confirmLabel: 'Unshare',
    });
    if (isConfirmed) await runWithErrorToast(editor.unshareUpdate);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete your ${formatDate(month, 'month')} update?`,
      message: `It is erased ${isShared ? 'for you and for your forum' : 'from all your devices'}. This cannot be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) await runWithErrorToast(editor.deleteUpdate);
  }

  return (
    <Menu
      label="Update options"
      items={[
        { label: 'My timeline', icon: ChartColumn, href: '/updates/timeline' },
        hasContent && { label: 'Print', icon: Printer, onPress: () => printUpdate(month, content) },
        isShared &&
          editor.hasUnsharedEdits && {
            label: 'Discard changes',
            icon: Undo2,
            onPress: () => confirmDiscard(shared.content),
          },
        isShared && { label: 'Unshare', icon: EyeOff, onPress: confirmUnshare },
        (hasContent || isShared) && {
          label: 'Delete update',
          icon: Trash,
          destructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
