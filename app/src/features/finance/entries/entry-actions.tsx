import { voidEntry } from '@forum/core/features/finance/commands';
import type { LedgerEntry } from '@forum/core/features/finance/tables';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Columns } from '@/ui/layout';
import { ChargeSheet } from '../forms/charge-sheet';
import { PaymentSheet } from '../forms/payment-sheet';

export function EntryActions({ entry }: { entry: LedgerEntry }): ReactElement {
  const execute = useExecute();
  const requestConfirmation = useConfirm();
  // The revision is captured on opening, so that a correction arriving meanwhile is not overwritten unseen.
  const [previous, setPrevious] = useState<LedgerEntry | null>(null);
  const closeSheet = (): void => setPrevious(null);
  const correctionTarget =
    entry.kind === 'expense' ? { href: `/finance/${entry.originalId}/correct` } : { onPress: () => setPrevious(entry) };

  async function confirmAndVoid(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Void this entry?',
      message: 'It will stop counting in everyone’s balance, and stay visible in the history. This cannot be undone.',
      confirmLabel: 'Void entry',
      destructive: true,
    });
    if (isConfirmed) await execute(voidEntry, { id: entry.id });
  }

  return (
    <>
      <Columns>
        <Button variant="secondary" label="Correct" icon={Pencil} {...correctionTarget} />
        <Button variant="destructive" label="Void" icon={Ban} onPress={confirmAndVoid} />
      </Columns>
      {previous?.kind === 'payment' && <PaymentSheet previous={previous} onClose={closeSheet} />}
      {(previous?.kind === 'dues' || previous?.kind === 'fine') && (
        <ChargeSheet kind={previous.kind} previous={previous} onClose={closeSheet} />
      )}
    </>
  );
}
