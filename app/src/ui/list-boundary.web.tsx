import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode } from 'react';

/**
 * Pauses a `FlashList` while its screen is covered. Navigators hide that screen with `display: none`, where each row
 * measures zero, so the list would mount all of its rows and download every thumbnail.
 */
export function ListBoundary({ children }: { children: ReactNode }): ReactNode {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
