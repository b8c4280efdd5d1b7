import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/** Names the browser tab while the calling screen is focused. `null` leaves the title to another component. */
export function useDocumentTitle(title: string | null): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && title !== null) document.title = `${title} · Private Forum`;
  }, [isFocused, title]);
}
