import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const SPACE_ACTIVATED_ROLES: readonly Role[] = ['checkbox', 'switch', 'radio', 'tab', 'menuitem'];
const ARROW_KEY_OFFSETS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

function moveFocusInGroup(event: KeyboardEvent<HTMLElement>, role: Role): void {
  const offset = ARROW_KEY_OFFSETS[event.key];
  const group = event.currentTarget.closest('[role=radiogroup], [role=tablist], [role=menu]');
  if (offset === undefined || !group) return;
  event.preventDefault();
  const items = Array.from(group.querySelectorAll<HTMLElement>(`[role=${role}]`));
  items.at((items.indexOf(event.currentTarget) + offset) % items.length)?.focus();
}

/** Adds what react-native-web omits: Space activates these roles, and arrow keys move the focus within a group. */
export function getKeyboardActivationProps(role: Role, onPress: (() => void) | undefined): object {
  if (!SPACE_ACTIVATED_ROLES.includes(role)) return {};
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
      moveFocusInGroup(event, role);
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress?.();
    },
  };
}
