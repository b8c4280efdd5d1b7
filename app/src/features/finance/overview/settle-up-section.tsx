import { canRecordPayment } from '@forum/core/features/finance/entry-rules';
import { formatAmount } from '@forum/core/features/finance/money/format-money';
import { saveEntry } from '@forum/core/features/finance/save-entry';
import { toPaymentAmounts, type Transfer } from '@forum/core/features/finance/settle-up';
import { KITTY_ID } from '@forum/core/features/finance/tables';
import { partition } from 'es-toolkit/array/partition';
import { delay } from 'es-toolkit/promise/delay';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useAction } from '@/data/use-action';
import { useToday } from '@/data/use-now';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';
import { AmountText } from '../amount-text';
import { PaymentSheet } from '../forms/payment-sheet';
import { PartyAvatar } from '../party-avatar';
import { useLedgerActor, type Ledger } from '../use-ledger';

/** Recording a suggestion moves the next one under the finger, where a double tap would record it too. */
const DOUBLE_TAP_INTERVAL_MS = 600;

export function SettleUpSection({ ledger }: { ledger: Ledger }): ReactElement {
  const sync = useSync();
  const actor = useLedgerActor();
  const today = useToday();
  const showToast = useToast();
  const [paymentDraft, setPaymentDraft] = useState<Partial<Transfer> | null>(null);
  const [ownTransfers, otherTransfers] = partition(
    ledger.summaries.flatMap((summary) => summary.transfers),
    ({ fromId, toId }) => [fromId, toId].includes(actor.memberId),
  );
  const transfers = [...ownTransfers, ...otherTransfers];
  const hasOtherCurrency = transfers.some(({ currency }) => currency !== ledger.mainCurrency);

  const recordTransfer = useAction(async (transfer: Transfer) => {
    await saveEntry(sync, { ...toPaymentAmounts(transfer), description: '', date: today });
    showToast('Payment recorded');
    await delay(DOUBLE_TAP_INTERVAL_MS);
  });

  function renderTransfer(transfer: Transfer): ReactElement {
    const { fromId, toId, currency, amountMinor } = transfer;
    const fromName = fromId === KITTY_ID ? 'The kitty' : ledger.getShortName(fromId);
    const toName = toId === KITTY_ID ? 'the kitty' : ledger.getShortName(toId);
    const amount = formatAmount(amountMinor, currency) + (hasOtherCurrency ? `\u00a0${currency}` : '');
    const canRecord = canRecordPayment(actor, [fromId, toId]);
    return (
      <ListRow
        key={`${currency}/${fromId}/${toId}`}
        leading={<PartyAvatar partyId={fromId} />}
        title={
          <Text>
            {fromName} <Text tone="muted">pays</Text> {toName} <AmountText weight="semibold">{amount}</AmountText>
          </Text>
        }
        onPress={canRecord ? () => setPaymentDraft(transfer) : undefined}
        actions={
          canRecord && (
            <Button
              variant="text"
              compact
              label="Record"
              accessibilityLabel={`Record that ${fromName} paid ${toName} ${amount}`}
              disabled={recordTransfer.isBusy}
              onPress={() => recordTransfer.run(transfer)}
            />
          )
        }
      />
    );
  }

  return (
    <Section title="Settle up" action={{ label: 'Record payment', onPress: () => setPaymentDraft({}) }}>
      <Group>
        {transfers.map(renderTransfer)}
        {transfers.length === 0 && <ListRow icon={CircleCheck} title="Everyone is settled up" />}
      </Group>
      {paymentDraft && <PaymentSheet draft={paymentDraft} onClose={() => setPaymentDraft(null)} />}
    </Section>
  );
}
