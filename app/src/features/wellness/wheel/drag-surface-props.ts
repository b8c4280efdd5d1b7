import type { ReactNode } from 'react';

/** Relative to the surface's top left corner. */
export interface DragPosition {
  x: number;
  y: number;
}

/** A touch on the surface starts a drag at once, and never scrolls the page. */
export interface DragSurfaceProps {
  onDragStart: (position: DragPosition) => void;
  onDragMove: (position: DragPosition) => void;
  onDragEnd: () => void;
  children: ReactNode;
}
