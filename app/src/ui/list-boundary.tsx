import type { ReactNode } from 'react';

/** Wraps a `FlashList`. A phone keeps the layout of a covered screen, so only a browser needs to pause the list. */
export function ListBoundary({ children }: { children: ReactNode }): ReactNode {
  return children;
}
