import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useMemo, useRef, type ReactElement, type Ref, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

interface CorrectingScrollViewProps extends ScrollViewProps {
  /** Returns the scroll offset that the list last received. */
  getListOffset: () => number;
  ref?: Ref<unknown>;
}

function CorrectingScrollView({ getListOffset, ref, ...props }: CorrectingScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);

  /** FlashList omits `x` only in a correction. */
  function scrollTo({ x, y }: { x?: number; y: number }): void {
    const element = scrollViewRef.current?.getScrollableNode() as HTMLElement;
    // When rows are removed, the browser may already have clamped the offset.
    const isClamped = getListOffset() > element.scrollHeight - element.clientHeight;
    const unreportedDistance = x === undefined && !isClamped ? element.scrollTop - getListOffset() : 0;
    element.scrollTop = y + unreportedDistance;
  }

  useImperativeHandle(ref, () => ({
    scrollTo,
    scrollToEnd: () => scrollViewRef.current?.scrollToEnd({ animated: false }),
  }));

  return <ScrollView scrollEventThrottle={1} {...props} ref={scrollViewRef} />;
}

/**
 * When rows above the viewport change in height, FlashList corrects a browser's scroll offset from that of its last
 * scroll event, which undoes any scrolling since. The returned props apply the correction to the current offset.
 */
export function useScrollCorrection<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
): Partial<FlashListProps<Item>> {
  return useMemo(() => {
    const getListOffset = (): number => listRef.current?.getAbsoluteLastScrollOffset() ?? 0;
    return {
      renderScrollComponent: (props: ScrollViewProps) => (
        <CorrectingScrollView {...props} getListOffset={getListOffset} />
      ),
    };
  }, [listRef]);
}
