import type { CheckIn } from '@forum/core/features/wellness/check-ins';
import { deleteCheckIn } from '@forum/core/features/wellness/commands';
import { formatDate } from '@forum/core/time/format';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { Wheel } from './wheel/wheel';

export function CheckInSheet({ checkIn, onClose }: { checkIn: CheckIn; onClose: () => void }): ReactElement {
  const confirm = useConfirm();
  const execute = useExecute();
  const { date, scores, note } = checkIn;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this check-in?',
      message: 'Its scores and note are erased for good. A group average that already includes it stays as it is.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed && (await execute(deleteCheckIn, { date }))) onClose();
  }

  return (
    <Sheet
      title={formatDate(date, 'long')}
      onClose={onClose}
      footer={<Button variant="text" icon={Trash2} label="Delete check-in" onPress={confirmDeletion} />}
    >
      <Wheel label="Your scores" scores={scores} />
      {note !== '' && (
        <Card gap="xs">
          <Text variant="overline" tone="muted">
            Note
          </Text>
          <Text selectable>{note}</Text>
        </Card>
      )}
    </Sheet>
  );
}
