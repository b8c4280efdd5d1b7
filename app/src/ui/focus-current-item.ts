import type { View } from 'react-native';

/** A phone moves the focus into a new overlay by itself. */
export function focusCurrentItem(_group: View | null): void {}
