import { createContext, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from './use-required-context';

const WindowInsetsContext = createContext<EdgeInsets | null>(null);

export function WindowInsetsProvider({ children }: { children: ReactNode }): ReactElement {
  return <WindowInsetsContext value={useSafeAreaInsets()}>{children}</WindowInsetsContext>;
}

/** Returns the whole window's insets. In a screen, `useSafeAreaInsets` omits those that the frame and tab bar cover. */
export function useWindowInsets(): EdgeInsets {
  return useRequiredContext(WindowInsetsContext, 'WindowInsetsProvider');
}
