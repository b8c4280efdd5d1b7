import { SEARCH_KINDS, type SearchKind } from '@forum/core/features/search/kinds';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Row, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { KIND_LABELS } from './kind-labels';
import { ResultList } from './result-list';
import { SearchStatus } from './search-status';
import { useSearch } from './use-search';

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
        placeholder="A word, a name or “a phrase”"
        inputMode="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        value={query}
        onChangeText={setQuery}
      />
      <Stack>
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          <Row role="radiogroup" aria-label="Where to look" gap="sm">
            {[null, ...SEARCH_KINDS].map((kind) => (
              <Chip
                key={kind}
                role="radio"
                label={kind ? KIND_LABELS[kind] : 'All'}
                selected={kind === selectedKind}
                onPress={() => setSelectedKind(kind)}
              />
            ))}
          </Row>
        </ScrollView>
      </Stack>
      {groups.length === 0 ? (
        <EmptyState
          icon={Search}
          title="Find it again"
          message="Minutes, actions, updates, the parking lot and chat. What you search for never leaves this device."
        />
      ) : (
        <>
          <SearchStatus groups={groups} />
          <ResultList key={selectedKind} groups={groups} selectedKind={selectedKind} onSelectKind={setSelectedKind} />
        </>
      )}
    </Screen>
  );
}
