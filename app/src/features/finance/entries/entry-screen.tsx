import { canChangeEntry, ENTRY_KIND_LABELS } from '@forum/core/features/finance/entry-rules';
import { formatMoney } from '@forum/core/features/finance/money/format-money';
import { KITTY_ID, ledgerEntries, type AmountsByParty, type LedgerEntry } from '@forum/core/features/finance/tables';
import { formatDate } from '@forum/core/time/format';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRows } from '@/data/use-rows';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { PendingMarker } from '@/ui/pending-marker';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text, TextSlot } from '@/ui/text';
import { MoneyText } from '../amount-text';
import { BACK_TO_FINANCE } from '../links';
import { PartyAvatar } from '../party-avatar';
import { useLedgerActor } from '../use-ledger';
import { useParties } from '../use-parties';
import { EntryActions } from './entry-actions';
import { EntryHistory } from './entry-history';
import { getEntryTitle } from './entry-text';
import { MissingEntryScreen } from './missing-entry-screen';
import { ReceiptSection } from './receipt-section';

/** A longer description is set as body text, so that the amount stays in view. */
const MAX_TITLE_LENGTH = 60;

interface PartyAmountsProps {
  title: string;
  amounts: AmountsByParty;
  currency: string;
}

function PartyAmounts({ title, amounts, currency }: PartyAmountsProps): ReactElement {
  const rows = useParties().parties.map(({ id, name }) => {
    const minor = amounts[id];
    if (minor === undefined) return null;
    return (
      <ListRow
        key={id}
        leading={<PartyAvatar partyId={id} />}
        title={name}
        trailing={<MoneyText minor={minor} currency={currency} />}
      />
    );
  });
  return (
    <Section title={title}>
      <Group>{rows}</Group>
    </Section>
  );
}

function EntryShares({ entry: { kind, shares, currency } }: { entry: LedgerEntry }): ReactElement {
  if (KITTY_ID in shares) {
    return (
      <Section title="Forum cost">
        <Text>The kitty covers this, so no member owes a share.</Text>
      </Section>
    );
  }
  return (
    <PartyAmounts title={kind === 'expense' ? 'Shares' : 'Owed to the kitty'} amounts={shares} currency={currency} />
  );
}

export function EntryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const revisions = useRows(ledgerEntries, { originalId: id });
  const { getShortName } = useParties();
  const actor = useLedgerActor();
  const entry = revisions.at(-1);
  if (!entry) return <MissingEntryScreen />;

  const { kind, currency } = entry;
  const title = getEntryTitle(entry, getShortName);
  const kindLabel = ENTRY_KIND_LABELS[kind];
  const dateLabel = formatDate(entry.date);
  const headings =
    title.length > MAX_TITLE_LENGTH
      ? { overline: dateLabel, title: kindLabel, subtitle: title }
      : { overline: `${kindLabel} · ${dateLabel}`, title };
  const isVoided = entry.status === 'voided';
  return (
    <Screen
      {...headings}
      documentTitle={kindLabel}
      back={BACK_TO_FINANCE}
      footer={!isVoided && canChangeEntry(actor, entry) && <EntryActions entry={entry} />}
    >
      <PendingMarker pending={entry.pending}>
        <Text variant="hero" tone={isVoided ? 'muted' : 'primary'} strikethrough={isVoided}>
          {formatMoney(entry.amountMinor, currency)}
        </Text>
      </PendingMarker>
      {isVoided && <Notice tone="warning" title="Voided" message="This entry no longer counts in any balance." />}
      {kind === 'expense' && <PartyAmounts title="Paid by" amounts={entry.paid} currency={currency} />}
      {kind === 'payment' ? <TextSlot>{entry.description}</TextSlot> : <EntryShares entry={entry} />}
      <ReceiptSection receiptId={entry.receiptId} />
      <EntryHistory revisions={revisions} />
    </Screen>
  );
}
