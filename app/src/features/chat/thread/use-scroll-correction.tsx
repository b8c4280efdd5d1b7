import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';

type UseScrollCorrection = <Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  items: readonly Item[],
) => Partial<FlashListProps<Item>>;

/** A phone's scroll view keeps the visible rows in position natively, so the list needs no further props. */
export const useScrollCorrection: UseScrollCorrection = () => ({});
