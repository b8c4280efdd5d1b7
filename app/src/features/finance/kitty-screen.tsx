import { canRecordPayment, involvesParty } from '@forum/core/features/finance/entry-rules';
import { summarizeKitty } from '@forum/core/features/finance/kitty';
import { formatMoney } from '@forum/core/features/finance/money/format-money';
import type { Transfer } from '@forum/core/features/finance/settle-up';
import { KITTY_ID } from '@forum/core/features/finance/tables';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useMemo, useState, type ReactElement } from 'react';
import { EmptyState } from '@/ui/empty-state';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { MoneyText } from './amount-text';
import { RecentEntries } from './entries/recent-entries';
import { FigureCard } from './figure-card';
import { PaymentSheet } from './forms/payment-sheet';
import { BACK_TO_FINANCE } from './links';
import { PartyAvatar } from './party-avatar';
import { useLedger, useLedgerActor } from './use-ledger';

function KittyOverview(): ReactElement {
  const { entries, hasKitty, getName } = useLedger();
  const actor = useLedgerActor();
  const [paymentDraft, setPaymentDraft] = useState<Partial<Transfer> | null>(null);
  const summaries = useMemo(() => summarizeKitty(entries), [entries]);
  if (!hasKitty) {
    return <EmptyState icon={PiggyBank} title="No kitty" message="It starts when the Treasurer calls for dues." />;
  }

  const debts = summaries.flatMap(({ currency, arrears }) =>
    [...arrears].map(([fromId, amountMinor]): Transfer => ({ fromId, toId: KITTY_ID, currency, amountMinor })),
  );
  const ownPayment = debts.find(({ fromId }) => fromId === actor.memberId) ?? { toId: KITTY_ID };
  return (
    <>
      <FigureCard
        label="The kitty holds"
        figures={summaries.map(({ holdingsMinor, currency }) => ({ text: formatMoney(holdingsMinor, currency) }))}
      />
      <Section title="Behind" action={{ label: 'Pay in', onPress: () => setPaymentDraft(ownPayment) }}>
        <Group>
          {debts.map((debt) => (
            <ListRow
              key={`${debt.currency}/${debt.fromId}`}
              leading={<PartyAvatar partyId={debt.fromId} />}
              title={getName(debt.fromId)}
              trailing={<MoneyText minor={debt.amountMinor} currency={debt.currency} tone="negative" />}
              onPress={canRecordPayment(actor, [debt.fromId]) ? () => setPaymentDraft(debt) : undefined}
            />
          ))}
          {debts.length === 0 && <ListRow icon={CircleCheck} title="Nobody is behind" />}
        </Group>
      </Section>
      <RecentEntries
        title="Activity"
        entries={entries.filter((entry) => involvesParty(entry, KITTY_ID))}
        seeAllHref={`/finance/entries?partyId=${KITTY_ID}`}
      />
      {paymentDraft && <PaymentSheet draft={paymentDraft} onClose={() => setPaymentDraft(null)} />}
    </>
  );
}

export function KittyScreen(): ReactElement {
  return (
    <Screen title="Kitty" back={BACK_TO_FINANCE}>
      <KittyOverview />
    </Screen>
  );
}
