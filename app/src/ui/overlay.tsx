import { createContext, use, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Concealable } from './concealable';
import { ToastOutlet } from './toast';
import { useFocusReturn } from './use-focus-return';
import { useWindowInsets } from './window-insets';

/**
 * Overlays are drawn above the whole app, so a lock screen provides `true` to those that it covers. An open one is
 * concealed and keeps its state. A new one waits, as it would open above the lock screen.
 */
export const OverlaysHiddenContext = createContext(false);

interface OverlayProps {
  /** The dialog's name for screen readers. */
  label: string;
  /** Called on Escape, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal layer that fills the window while it is mounted. iOS presents only one Modal per view controller, and none
 * while another is closing, so there the layer is a view of the window instead.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement | null {
  const isHidden = use(OverlaysHiddenContext);
  const windowInsets = useWindowInsets();
  const [hasOpened, setHasOpened] = useState(!isHidden);
  if (!isHidden && !hasOpened) setHasOpened(true);

  useFocusReturn();
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  if (!hasOpened) return null;
  const content = (
    <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
      <Concealable concealed={isHidden}>
        <SafeAreaInsetsContext value={windowInsets}>
          {children}
          <ToastOutlet />
        </SafeAreaInsetsContext>
      </Concealable>
    </View>
  );
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
      aria-hidden={isHidden}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
