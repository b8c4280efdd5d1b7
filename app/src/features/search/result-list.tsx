import type { SearchKind } from '@forum/core/features/search/kinds';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Keyboard, SectionList, StyleSheet } from 'react-native';
import { useToday } from '@/data/use-now';
import { Button } from '@/ui/button';
import { Divider } from '@/ui/divider';
import { EmptyState } from '@/ui/empty-state';
import { Stack } from '@/ui/layout';
import { Section } from '@/ui/section';
import { spacing } from '@/ui/tokens';
import { KIND_LABELS } from './kind-labels';
import { ResultRow } from './result-row';
import type { ResultGroup } from './use-search';

const PREVIEW_RESULT_COUNT = 3;

interface ResultListProps {
  groups: readonly ResultGroup[];
  /** With `null`, each group shows only its first results. */
  selectedKind: SearchKind | null;
  onSelectKind: (kind: SearchKind | null) => void;
}

export function ResultList({ groups, selectedKind, onSelectKind }: ResultListProps): ReactElement {
  const today = useToday();
  const sections = groups
    .filter(({ results }) => results.length > 0)
    .map(({ kind, results }) => {
      const data = selectedKind ? results : results.slice(0, PREVIEW_RESULT_COUNT);
      return { key: kind, data, isTruncated: data.length < results.length };
    });
  const pausedGroup = groups.find(({ kind, status }) => kind === selectedKind && status === 'paused');
  const isComplete = groups.every(({ status }) => status === 'complete');

  function renderHeader({ key: kind, isTruncated }: (typeof sections)[number]): ReactElement {
    const title = KIND_LABELS[kind];
    const action = { label: 'See all', accessibilityLabel: `See all in ${title}`, onPress: () => onSelectKind(kind) };
    return (
      <Stack style={styles.header}>
        <Section title={title} action={isTruncated ? action : undefined} />
      </Stack>
    );
  }

  const emptyState = (
    <EmptyState
      icon={SearchX}
      title={selectedKind ? `Nothing found in ${KIND_LABELS[selectedKind]}` : 'Nothing found'}
      message="Check the spelling, or try fewer words."
      action={
        selectedKind
          ? { label: 'Search everywhere', variant: 'secondary', onPress: () => onSelectKind(null) }
          : undefined
      }
    />
  );
  return (
    <SectionList
      style={styles.list}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      stickySectionHeadersEnabled={false}
      sections={sections}
      renderSectionHeader={({ section }) => renderHeader(section)}
      renderItem={({ item }) => <ResultRow result={item} today={today} />}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={isComplete ? emptyState : null}
      ListFooterComponent={pausedGroup && <Button variant="text" label="Show older" onPress={pausedGroup.loadMore} />}
    />
  );
}

const styles = StyleSheet.create({
  // The list extends into the gutters, so that it does not clip a pressed row's highlight.
  list: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  header: { paddingTop: spacing.lg },
});
