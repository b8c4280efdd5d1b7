import { useEffect, useEffectEvent } from 'react';
import type { Direction } from './use-arrow-keys';

const DIRECTIONS: Record<string, Direction> = { ArrowLeft: 'previous', ArrowRight: 'next' };

export function useArrowKeys(onNavigate: (direction: Direction) => void): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent): void => {
    const direction = DIRECTIONS[event.key];
    const isUnderSheet = document.querySelectorAll('[aria-modal]').length > 1;
    // A focused video uses the arrow keys to seek.
    const isSeeking = event.target instanceof HTMLVideoElement;
    if (direction && !isUnderSheet && !isSeeking && !event.altKey && !event.metaKey) onNavigate(direction);
  });

  useEffect(() => {
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);
}
