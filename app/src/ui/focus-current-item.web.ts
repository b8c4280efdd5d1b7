import type { View } from 'react-native';

/**
 * A ref callback for a sheet's menu or radio group, so that the arrow keys work at once. It waits for the sheet to take
 * the focus, because until then a sheet below would take it back.
 */
export function focusCurrentItem(group: View | null): void {
  const item = (group as HTMLElement | null)?.querySelector<HTMLElement>('[role=menuitem], [aria-checked=true]');
  item?.closest('[aria-modal]')?.addEventListener('focusin', () => queueMicrotask(() => item.focus()), { once: true });
}
