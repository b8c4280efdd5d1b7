import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useDevice } from '@/device/device-context';
import { BrandPanel } from '@/features/accounts/brand-panel';
import { useLockState } from './lock-context';

/** Android blanks the app's preview itself. iOS only blurs it, and not the sheets, so there a panel covers the window. */
export function AppSwitcherCover(): ReactElement | null {
  const { screenPrivacy, logError } = useDevice();
  const isContentExposed = useLockState((state) => state.isAppUnlocked && state.activity !== 'active');

  useEffect(() => {
    screenPrivacy
      .hideFromAppSwitcher()
      .catch((error: unknown) => logError('Failed to hide the app switcher preview', error));
  }, [screenPrivacy, logError]);

  if (Platform.OS !== 'ios' || !isContentExposed) return null;
  return (
    <FullWindowOverlay>
      <BrandPanel testID="app-switcher-cover" />
    </FullWindowOverlay>
  );
}
