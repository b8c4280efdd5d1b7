import { SEARCH_KINDS, type SearchKind } from '@forum/core/features/search/kinds';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { TextField } from '@/ui/text-field';
import { KIND_LABELS } from './kind-labels';
import { ResultList } from './result-list';
import { SearchNotices, SearchProgress } from './search-status';
import { useSearch } from './use-search';

const KIND_OPTIONS = [
  { value: null, label: 'Everywhere' },
  ...SEARCH_KINDS.map((kind) => ({ value: kind, label: KIND_LABELS[kind] })),
];

/** The query is kept out of the URL, because browsers store and sync their history. */
export function SearchScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [selectedKind, setSelectedKind] = useState<SearchKind | null>(null);
  const groups = useSearch(query.trim()).filter(({ kind }) => selectedKind === null || kind === selectedKind);
  return (
    <Screen title="Search" back={{ label: 'More', href: '/more', showOnLaptop: false }} scroll={false} gap="sm">
      <TextField
        role="searchbox"
        label="Search the forum"
        hideLabel
        placeholder="Words, or “an exact phrase”"
        inputMode="search"
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        value={query}
        onChangeText={setQuery}
      />
      {groups.length === 0 ? (
        <EmptyState
          icon={Search}
          title="Find it again"
          message="Minutes, actions, updates, the parking lot and chat. What you search for never leaves this device."
        />
      ) : (
        <>
          <Row gap="md" justify="between">
            <SearchProgress groups={groups} />
            <Select
              variant="chip"
              label="Where to look"
              options={KIND_OPTIONS}
              value={selectedKind}
              onChange={setSelectedKind}
            />
          </Row>
          <SearchNotices groups={groups} />
          <ResultList key={selectedKind} groups={groups} selectedKind={selectedKind} onSelectKind={setSelectedKind} />
        </>
      )}
    </Screen>
  );
}
