import { deleteDeepDive, withdrawAsCoach } from '@forum/core/features/deep-dives/commands';
import { canDeleteDeepDive } from '@forum/core/features/deep-dives/permissions';
import { deepDives } from '@forum/core/features/deep-dives/tables';
import Trash from 'lucide-react-native/icons/trash';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { useRow } from '@/data/use-row';
import { useViewer } from '@/features/meetings/use-viewer';
import { useConfirm } from '@/ui/confirm';
import { Menu } from '@/ui/menu';
import { navigateBack } from '@/ui/navigate-back';

export function DeepDiveMenu({ deepDiveId: id }: { deepDiveId: string }): ReactElement | null {
  const execute = useExecute();
  const confirm = useConfirm();
  const viewer = useViewer();
  const deepDive = useRow(deepDives, id);
  const isCoach = deepDive?.coachId === viewer.actor.id;
  const canDelete = deepDive !== undefined && canDeleteDeepDive(viewer, deepDive);
  if (!isCoach && !canDelete) return null;

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Step down as coach?',
      message: 'The preparation sheet, with your notes, stays with the presenter. You will no longer see it.',
      confirmLabel: 'Step down',
      destructive: true,
    });
    if (isConfirmed) await execute(withdrawAsCoach, { id });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this deep dive?',
      message: 'Its preparation sheet is erased for the presenter and the coach. The parked topic stays.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed && (await execute(deleteDeepDive, { id }))) navigateBack('/deep-dives');
  }

  return (
    <Menu
      label="Deep dive options"
      items={[
        isCoach && { label: 'Step down as coach', icon: UserMinus, onPress: confirmWithdrawal },
        canDelete && { label: 'Delete deep dive', icon: Trash, destructive: true, onPress: confirmDeletion },
      ]}
    />
  );
}
