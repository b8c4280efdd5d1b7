import type { AssistantExchange } from '@forum/core/features/assistant/tables';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import { ListBoundary } from '@/ui/list-boundary';
import { ListCell } from '@/ui/list-cell';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { ExchangeLayout, ExchangeRow } from './exchange-row';

const FOLLOW_LATEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.5,
  animateAutoScrollToBottom: false,
};

interface ExchangeListProps {
  /** Newest first. */
  exchanges: readonly AssistantExchange[];
  pendingMessage: string | null;
  onStartReached: () => void;
}

export function ExchangeList({ exchanges, pendingMessage, onStartReached }: ExchangeListProps): ReactElement {
  const listRef = useRef<FlashListRef<AssistantExchange>>(null);
  const listHeight = useRef(0);
  const chronologicalExchanges = useMemo(() => [...exchanges].reverse(), [exchanges]);

  useEffect(() => {
    if (pendingMessage !== null) listRef.current?.scrollToEnd({ animated: false });
  }, [pendingMessage]);

  /** The keyboard, a notice and a growing composer shrink the list. */
  function scrollToEndIfShrunk({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < listHeight.current) listRef.current?.scrollToEnd({ animated: false });
    listHeight.current = layout.height;
  }

  return (
    <ListBoundary>
      <FlashList
        CellRendererComponent={ListCell}
        ref={listRef}
        role="log"
        aria-label="Conversation"
        tabIndex={0}
        data={chronologicalExchanges}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ExchangeRow exchange={item} />}
        ListFooterComponent={
          pendingMessage === null ? null : (
            <ExchangeLayout message={pendingMessage}>
              <Text tone="muted">Thinking…</Text>
            </ExchangeLayout>
          )
        }
        maintainVisibleContentPosition={FOLLOW_LATEST}
        onStartReached={onStartReached}
        onLayout={scrollToEndIfShrunk}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </ListBoundary>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.sm } });
