import { deleteParkingItem, rewordParkingItem } from '@forum/core/features/parking-lot/commands';
import type { ParkingItem } from '@forum/core/features/parking-lot/tables';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { FormTextField } from '@/data/form-fields';
import { FormSheet } from '@/data/form-sheet';
import { useExecute } from '@/data/use-action';
import { useCommandForm } from '@/data/use-form';
import { useConfirm } from '@/ui/confirm';
import { Menu } from '@/ui/menu';
import { navigateBack } from '@/ui/navigate-back';

function RewordSheet({ item: { id, text }, onClose }: { item: ParkingItem; onClose: () => void }): ReactElement {
  const form = useCommandForm(rewordParkingItem, { defaultValues: { id, text }, onSuccess: onClose });
  return (
    <FormSheet title="Edit topic" form={form} submitLabel="Save" onClose={onClose}>
      <FormTextField form={form} name="text" label="Topic" multiline autoFocus />
    </FormSheet>
  );
}

export function ItemMenu({ item }: { item: ParkingItem }): ReactElement {
  const execute = useExecute();
  const confirm = useConfirm();
  const [isRewording, setIsRewording] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this item?',
      message: 'It leaves the parking lot for everyone. If it is on an agenda, it stays there until you remove it.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed && (await execute(deleteParkingItem, { id: item.id }))) navigateBack('/parking-lot');
  }

  return (
    <>
      <Menu
        label="Item options"
        items={[
          { label: 'Edit topic', icon: Pencil, onPress: () => setIsRewording(true) },
          { label: 'Delete item', icon: Trash, destructive: true, onPress: confirmDeletion },
        ]}
      />
      {isRewording && <RewordSheet item={item} onClose={() => setIsRewording(false)} />}
    </>
  );
}
