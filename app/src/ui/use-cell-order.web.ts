import { useLayoutEffect, type RefObject } from 'react';
import type { View } from 'react-native';

const cellIndexes = new WeakMap<Element, number>();
const unsortedContainers = new WeakSet<Element>();

function isBefore(first: Element, second: Element): boolean {
  return (first.compareDocumentPosition(second) & Node.DOCUMENT_POSITION_FOLLOWING) !== 0;
}

/** Moves only the cells that are out of order, and never the focused one, which a move would blur. */
function sortCells(container: Element): void {
  const getIndex = (cell: Element): number => cellIndexes.get(cell) ?? 0;
  const cells = Array.from(container.children).sort((first, second) => getIndex(first) - getIndex(second));
  const pivot = cells.find((cell) => cell.contains(document.activeElement)) ?? cells[Math.floor(cells.length / 2)];
  if (!pivot) return;

  let nextCell = pivot;
  for (const cell of cells.slice(0, cells.indexOf(pivot)).reverse()) {
    if (!isBefore(cell, nextCell)) nextCell.before(cell);
    nextCell = cell;
  }
  let previousCell = pivot;
  for (const cell of cells.slice(cells.indexOf(pivot) + 1)) {
    if (!isBefore(previousCell, cell)) previousCell.after(cell);
    previousCell = cell;
  }
}

/** FlashList repositions a recycled cell by its style alone, but Tab and screen readers follow the document's order. */
export function useCellOrder(cellRef: RefObject<View | null>, index: number): void {
  useLayoutEffect(() => {
    const cell = cellRef.current as Element | null;
    const container = cell?.parentElement;
    if (!cell || !container) return;
    cellIndexes.set(cell, index);
    if (unsortedContainers.has(container)) return;
    unsortedContainers.add(container);
    // Runs once the other cells of this render have stored their indexes.
    queueMicrotask(() => {
      unsortedContainers.delete(container);
      sortCells(container);
    });
  }, [cellRef, index]);
}
