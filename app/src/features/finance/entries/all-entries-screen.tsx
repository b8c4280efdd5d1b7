import { sortByDate } from '@forum/core/features/finance/balances';
import { involvesParty } from '@forum/core/features/finance/entry-rules';
import { ledgerEntries } from '@forum/core/features/finance/tables';
import { normalizeName } from '@forum/core/features/meetings/minutes/mentions';
import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useRows } from '@/data/use-rows';
import { EmptyState } from '@/ui/empty-state';
import { Row, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { TextField } from '@/ui/text-field';
import { EmptyLedger } from '../empty-ledger';
import { BACK_TO_FINANCE } from '../links';
import { useParties } from '../use-parties';
import { EntryList } from './entry-list';

function SearchableEntries(): ReactElement {
  const params = useLocalSearchParams<{ partyId?: string }>();
  const rows = useRows(ledgerEntries);
  const { parties } = useParties();
  const [partyId, setPartyId] = useState(params.partyId ?? null);
  const [query, setQuery] = useState('');
  const searchText = normalizeName(useDeferredValue(query).trim());

  const entries = useMemo(() => sortByDate(rows.filter(({ status }) => status !== 'replaced')), [rows]);
  const matches = useMemo(
    () =>
      entries
        .filter((entry) => partyId === null || involvesParty(entry, partyId))
        .filter(({ description }) => searchText === '' || normalizeName(description).includes(searchText)),
    [entries, partyId, searchText],
  );
  const partyOptions = parties
    .filter(({ id }) => entries.some((entry) => involvesParty(entry, id)))
    .map(({ id, shortName }) => ({ value: id, label: shortName }));

  if (entries.length === 0) return <EmptyLedger />;

  return (
    <>
      <Row gap="sm">
        <Stack grow>
          <TextField label="Search descriptions" hideLabel placeholder="Search" value={query} onChangeText={setQuery} />
        </Stack>
        <Stack style={{ maxWidth: '50%' }}>
          <Select
            label="Involving"
            variant="chip"
            options={[{ value: null, label: 'Everyone' }, ...partyOptions]}
            value={partyId}
            onChange={setPartyId}
          />
        </Stack>
      </Row>
      <EntryList
        entries={matches}
        emptyState={<EmptyState title="Nothing found" message="Try another word or another member." />}
      />
    </>
  );
}

export function AllEntriesScreen(): ReactElement {
  return (
    <Screen title="All entries" back={BACK_TO_FINANCE} scroll={false} gap="md">
      <SearchableEntries />
    </Screen>
  );
}
