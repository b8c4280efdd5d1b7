import type { ViewStyle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from './tokens';

/** Clears the tab bar with a screen's footer above it. */
const BOTTOM_CLEARANCE = sizes.tabBar + sizes.control + 3 * spacing.md;

function getOnScreenKeyboardHeight(): number {
  return visualViewport ? Math.max(0, innerHeight - visualViewport.offsetTop - visualViewport.height) : 0;
}

/** A toast lies low on a screen, clear of its header. In an overlay it lies above the sheet. */
export function getToastPosition(insets: EdgeInsets, isInOverlay: boolean): ViewStyle {
  if (isInOverlay) return { top: insets.top + spacing.xxxl };
  return { bottom: insets.bottom + getOnScreenKeyboardHeight() + BOTTOM_CLEARANCE };
}
