import type { ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandFrame } from '@/features/accounts/brand-panel';
import { SignedInAccount } from '@/features/accounts/signed-in-account';
import { KeyboardScrollView } from '@/ui/keyboard';
import { Overlay } from '@/ui/overlay';
import { ToastProvider } from '@/ui/toast';
import { spacing } from '@/ui/tokens';
import { useLocks } from './lock-context';
import { LockPanel } from './lock-panel';
import { UnlockControls } from './unlock-controls';
import { useUnlockSupport } from './use-unlock-support';

const TITLE = 'Private Forum is locked';

function exitAppOnAndroid(): void {
  if (Platform.OS === 'android') BackHandler.exitApp();
}

/** An overlay, so that it lies above any open sheet. It has its own toasts, as the app's may quote members. */
export function AppLockScreen(): ReactElement {
  const { unlockApp } = useLocks();
  const support = useUnlockSupport();
  const insets = useSafeAreaInsets();
  return (
    <ToastProvider>
      <Overlay label={TITLE} onClose={exitAppOnAndroid}>
        <BrandFrame>
          <KeyboardScrollView
            alwaysBounceVertical={false}
            style={{ marginTop: insets.top, marginBottom: insets.bottom }}
            contentContainerStyle={styles.content}
          >
            {support && (
              <>
                <LockPanel title={TITLE} headingLevel={1} message="Confirm that it’s you to continue.">
                  <UnlockControls support={support} promptMessage="Unlock Private Forum" onUnlock={unlockApp} />
                </LockPanel>
                <SignedInAccount />
              </>
            )}
          </KeyboardScrollView>
        </BrandFrame>
      </Overlay>
    </ToastProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xxl, padding: spacing.xl },
});
