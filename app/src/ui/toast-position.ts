import type { ViewStyle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { spacing } from './tokens';

/** A phone shows a toast at the top, like a notification, where the keyboard cannot cover it. */
export function getToastPosition(insets: EdgeInsets, _isInOverlay: boolean): ViewStyle {
  return { top: insets.top + spacing.xxxl };
}
