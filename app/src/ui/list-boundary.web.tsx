import { useIsFocused } from 'expo-router';
import { Activity, useEffect, useState, type ReactNode } from 'react';

/**
 * Pauses a `FlashList` while its screen is covered. Navigators hide that screen with `display: none`, where each row
 * measures zero, so the list would mount all of its rows and download every thumbnail.
 */
export function ListBoundary({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [hasResumed, setHasResumed] = useState(isFocused);
  useEffect(() => setHasResumed(isFocused), [isFocused]);

  // FlashList throws if its data shrinks while it is paused, so it gets new props only once its effects have resumed.
  const [list, setList] = useState(children);
  if (isFocused && hasResumed && list !== children) setList(children);

  return <Activity mode={isFocused ? 'visible' : 'hidden'}>{list}</Activity>;
}
