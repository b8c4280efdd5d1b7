import type { TimelineItem } from '@forum/core/features/chat/timeline';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import {
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

type ListRef = RefObject<FlashListRef<TimelineItem> | null>;

interface CorrectingScrollViewProps extends ScrollViewProps {
  /** Returns the scroll offset that the list last received. */
  getListOffset: () => number;
  ref?: Ref<unknown>;
}

function CorrectingScrollView({ getListOffset, ref, ...props }: CorrectingScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const getScrollableNode = (): HTMLElement => scrollViewRef.current?.getScrollableNode() as HTMLElement;

  /** FlashList omits `x` only in a correction. */
  function scrollTo({ x, y }: { x?: number; y: number }): void {
    const element = getScrollableNode();
    // When rows are removed, the browser may already have clamped the offset.
    const isClamped = getListOffset() > element.scrollHeight - element.clientHeight;
    const unreportedDistance = x === undefined && !isClamped ? element.scrollTop - getListOffset() : 0;
    element.scrollTop = y + unreportedDistance;
  }

  useImperativeHandle(ref, () => ({
    scrollTo,
    getScrollableNode,
    scrollToEnd: () => scrollViewRef.current?.scrollToEnd({ animated: false }),
  }));

  return <ScrollView scrollEventThrottle={1} {...props} ref={scrollViewRef} />;
}

/** After a prepend, FlashList picks its anchor row from outdated heights. This restores the row that was on top. */
function usePrependCorrection(listRef: ListRef, items: readonly TimelineItem[]): void {
  const topRow = useRef<{ key: string | undefined; index: number; scrolledDistance: number }>(undefined);

  useLayoutEffect(() => {
    const list = listRef.current;
    if (!list) return;
    const element = list.getScrollableNode() as HTMLElement;
    const getRowOffset = (index: number): number => list.getLayout(index)?.y ?? 0;
    const previous = topRow.current;
    const newIndex = items.findIndex(({ key }) => key === previous?.key);
    if (previous && newIndex > previous.index) {
      // The list measures its rows in synchronous renders, which end before this microtask.
      queueMicrotask(() => {
        element.scrollTop = getRowOffset(newIndex) + previous.scrolledDistance;
      });
    }

    // A cleanup runs before the list lays out its next items.
    return () => {
      const index = list.getFirstVisibleIndex();
      topRow.current = { key: items[index]?.key, index, scrolledDistance: element.scrollTop - getRowOffset(index) };
    };
  }, [listRef, items]);
}

/**
 * When rows above the viewport change in height, FlashList corrects a browser's scroll offset from that of its last
 * scroll event, which undoes any scrolling since. The returned props apply the correction to the current offset.
 */
export function useScrollCorrection(
  listRef: ListRef,
  items: readonly TimelineItem[],
): Partial<FlashListProps<TimelineItem>> {
  usePrependCorrection(listRef, items);
  return useMemo(() => {
    const getListOffset = (): number => listRef.current?.getAbsoluteLastScrollOffset() ?? 0;
    return {
      renderScrollComponent: (props: ScrollViewProps) => (
        <CorrectingScrollView {...props} getListOffset={getListOffset} />
      ),
    };
  }, [listRef]);
}
