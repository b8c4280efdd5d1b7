import type { KeyboardEvent } from 'react';

function skipControlsOnTab({ key, shiftKey, target, currentTarget }: KeyboardEvent<HTMLElement>): void {
  if (key !== 'Tab' || shiftKey || target !== currentTarget) return;
  const controls = Array.from(currentTarget.querySelectorAll<HTMLElement>('a[href], button:enabled'));
  // The browser then handles the key from the last control.
  controls.at(-1)?.focus({ preventScroll: true });
}

/** Makes a scrolling list one stop on the way forward. Shift+Tab from the next control enters it at its end. */
export const SKIPPABLE_LIST_PROPS: object = { tabIndex: 0, onKeyDown: skipControlsOnTab };
