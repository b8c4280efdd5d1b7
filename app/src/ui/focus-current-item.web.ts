import type { View } from 'react-native';

/** A ref callback for a menu or a radio group, so that the arrow keys work at once. */
export function focusCurrentItem(group: View | null): void {
  (group as HTMLElement | null)?.querySelector<HTMLElement>('[role=menuitem], [aria-checked=true]')?.focus();
}
