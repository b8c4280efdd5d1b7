import { setStatusBarStyle } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColors } from './theme';

/** Applies the theme to what the operating system draws: the status bar and the window behind the screens. */
export function useSystemTheme(): void {
  const { background } = useColors();
  useEffect(() => {
    setStatusBarStyle('auto');
    void setBackgroundColorAsync(background);
  }, [background]);
}
