import { getBalance } from '@forum/core/features/finance/balances';
import type { CurrencySummary } from '@forum/core/features/finance/ledger-summary';
import type { Party } from '@forum/core/features/finance/parties';
import { chunk } from 'es-toolkit/array/chunk';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSync } from '@/data/sync-context';
import { Divider } from '@/ui/divider';
import { Columns, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { BalanceText } from '../amount-text';
import { getBalanceHref } from '../links';
import type { Ledger } from '../use-ledger';

/** The window width, at the default text size, from which two names with their amounts fit side by side. */
const MIN_TWO_COLUMN_WIDTH = 350;
const MAX_HALF_WIDTH_NAME_LENGTH = 10;

function BalanceGrid({ summary, parties }: { summary: CurrencySummary; parties: readonly Party[] }): ReactElement {
  const { currency, balances } = summary;
  const { memberId } = useSync();
  const { width, fontScale } = useWindowDimensions();
  const hasShortName = ({ shortName }: Party): boolean => shortName.length <= MAX_HALF_WIDTH_NAME_LENGTH;
  const hasTwoColumns =
    width / fontScale >= MIN_TWO_COLUMN_WIDTH && parties.filter(({ type }) => type === 'member').every(hasShortName);
  const fitsHalfWidth = (party: Party): boolean => hasTwoColumns && hasShortName(party);
  const rows = [
    ...chunk(parties.filter(fitsHalfWidth), 2),
    ...parties.filter((party) => !fitsHalfWidth(party)).map((party) => [party]),
  ];
  return (
    <Stack role="group" aria-label={`Balances in ${currency}`}>
      {rows.map((rowParties, rowIndex) => (
        <Columns key={rowParties[0]?.id} gap="xxxl">
          {rowParties.map(({ id, shortName }) => (
            <Stack key={id}>
              {rowIndex > 0 && <Divider />}
              <ListRow
                title={<Text weight={id === memberId ? 'semibold' : 'regular'}>{shortName}</Text>}
                trailing={<BalanceText minor={getBalance(balances, id)} currency={currency} />}
                href={getBalanceHref(id, currency)}
                chevron={false}
              />
            </Stack>
          ))}
          {rowParties.length === 1 && rowParties.every(fitsHalfWidth) && <Stack />}
        </Columns>
      ))}
    </Stack>
  );
}

/** The kitty's balance is a debt like any other. Its plain name would make it read as the cash that the kitty holds. */
function labelKitty(party: Party, { balances }: CurrencySummary): Party {
  if (party.type !== 'kitty') return party;
  return { ...party, shortName: getBalance(balances, party.id) > 0 ? 'Owed to the kitty' : 'Owed by the kitty' };
}

/** The main currency lists every member. Anyone else, and any other currency, appears only with an open balance. */
export function BalanceSections({ ledger }: { ledger: Ledger }): ReactElement[] {
  return ledger.summaries.flatMap((summary) => {
    const { currency, balances } = summary;
    const parties = ledger.parties.filter(
      ({ id, type }) => getBalance(balances, id) !== 0 || (type === 'member' && currency === ledger.mainCurrency),
    );
    if (parties.length === 0) return [];
    return (
      <Section key={currency} title="Balances" detail={currency}>
        <BalanceGrid summary={summary} parties={parties.map((party) => labelKitty(party, summary))} />
      </Section>
    );
  });
}
