import { DefaultTheme, ThemeProvider as NavigationThemeProvider, Slot, SplashScreen } from 'expo-router';
import { useEffect, useMemo, type ReactElement } from 'react';
import { ClientProvider } from '@/data/client-context';
import { DeferredLinksProvider } from '@/data/deferred-links';
import { preloadHome } from '@/features/home/preload-home';
import { AppSwitcherCover } from '@/features/locks/app-switcher-cover';
import { LocksProvider } from '@/features/locks/lock-context';
import { NotificationsProvider } from '@/features/notifications/notifications-context';
import { ConfirmProvider } from '@/ui/confirm';
import { FocusRecovery } from '@/ui/focus-recovery';
import { KeyboardProvider } from '@/ui/keyboard';
import { Stack } from '@/ui/layout';
import { ThemeProvider, useColors } from '@/ui/theme';
import { ToastProvider } from '@/ui/toast';
import { useAppFonts } from '@/ui/use-app-fonts';
import { useSystemTheme } from '@/ui/use-system-theme';
import { WindowInsetsProvider } from '@/ui/window-insets';

void SplashScreen.preventAutoHideAsync();

function Routes(): ReactElement {
  const { background } = useColors();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  useSystemTheme();
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <NavigationThemeProvider value={navigationTheme}>
      <DeferredLinksProvider>
        <NotificationsProvider>
          <Slot />
        </NotificationsProvider>
      </DeferredLinksProvider>
      <FocusRecovery />
    </NavigationThemeProvider>
  );
}

export function RootLayout(): ReactElement {
  const hasFonts = useAppFonts();
  return (
    <ThemeProvider>
      <KeyboardProvider>
        <Stack grow background="background">
          <ClientProvider preload={preloadHome}>
            <LocksProvider>
              <ToastProvider>
                <WindowInsetsProvider>
                  <ConfirmProvider>{hasFonts && <Routes />}</ConfirmProvider>
                </WindowInsetsProvider>
              </ToastProvider>
              <AppSwitcherCover />
            </LocksProvider>
          </ClientProvider>
        </Stack>
      </KeyboardProvider>
    </ThemeProvider>
  );
}
