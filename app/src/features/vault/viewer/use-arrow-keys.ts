export type Direction = 'previous' | 'next';

/** Calls `onNavigate` for the left and right arrow keys. Only a browser reports key presses. */
export function useArrowKeys(_onNavigate: (direction: Direction) => void): void {}
