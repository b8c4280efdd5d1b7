import type { TimelineItem } from '@forum/core/features/chat/timeline';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement, type RefObject } from 'react';
import { Platform, StyleSheet, type NativeScrollEvent } from 'react-native';
import { ListBoundary } from '@/ui/list-boundary';
import { ListCell } from '@/ui/list-cell';
import { SKIPPABLE_LIST_PROPS } from '@/ui/skippable-list';
import { spacing } from '@/ui/tokens';
import { TimelineRow } from './timeline-row';
import { useScrollCorrection } from './use-scroll-correction';

/** The list follows new messages while it is within this fraction of its height from the end. */
const END_THRESHOLD = 0.15;
/** The next page loads this many list heights before it scrolls into view. */
const PAGING_THRESHOLD = 2;

interface TimelineListProps {
  items: readonly TimelineItem[];
  /** The item to open at. Defaults to the last. */
  initialKey: string | undefined;
  highlightedKey: string | undefined;
  hasNewer: boolean;
  onStartReached: () => void;
  onEndReached: () => void;
  onScrolledToEndChange: (isScrolledToEnd: boolean) => void;
  onVisibleKeysChange: (visibleKeys: readonly string[]) => void;
  listRef: RefObject<FlashListRef<TimelineItem> | null>;
}

function isScrolledToEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distance <= END_THRESHOLD * layoutMeasurement.height;
}

function findInitialIndex(items: readonly TimelineItem[], initialKey: string | undefined): number | undefined {
  const index = items.findIndex(({ key }) => key === initialKey);
  if (index === -1) return undefined;
  const hasDividerAbove = index > 0 && items[index - 1]?.type !== 'message';
  return hasDividerAbove ? index - 1 : index;
}

export function TimelineList({
  items,
  initialKey,
  highlightedKey,
  hasNewer,
  onScrolledToEndChange,
  onVisibleKeysChange,
  listRef,
  ...props
}: TimelineListProps): ReactElement {
  const [initialIndex] = useState(() => findInitialIndex(items, initialKey));
  const scrollCorrectionProps = useScrollCorrection(listRef, items);
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<TimelineItem>) => (
      <TimelineRow item={item} isHighlighted={item.key === highlightedKey} />
    ),
    [highlightedKey],
  );

  return (
    <ListBoundary>
      <FlashList
        CellRendererComponent={ListCell}
        {...props}
        {...scrollCorrectionProps}
        {...SKIPPABLE_LIST_PROPS}
        ref={listRef}
        role="region"
        aria-label="Messages"
        data={items}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewer ? undefined : END_THRESHOLD,
          animateAutoScrollToBottom: false,
        }}
        onStartReachedThreshold={PAGING_THRESHOLD}
        onEndReachedThreshold={PAGING_THRESHOLD}
        onScroll={({ nativeEvent }) => onScrolledToEndChange(isScrolledToEnd(nativeEvent))}
        onViewableItemsChanged={({ viewableItems }) => onVisibleKeysChange(viewableItems.map(({ key }) => key))}
        keyboardShouldPersistTaps="handled"
        // react-native-web applies "on-drag" to every scroll, including the one that follows a sent message.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={styles.content}
      />
    </ListBoundary>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.md } });
