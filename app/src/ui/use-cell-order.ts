import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone orders the focus by position on screen, so recycled cells need no sorting. */
export const useCellOrder: (cellRef: RefObject<View | null>, index: number) => void = () => undefined;
