import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/**
 * Holds the browser's back and forward buttons until `confirmLeaving` resolves to true. They reset the router's state
 * without the `beforeRemove` event that `usePreventRemove` relies on.
 */
export function useHistoryGuard(isEnabled: boolean, confirmLeaving: () => Promise<boolean>): void {
  const isFocused = useIsFocused();
  const requestConfirmation = useEffectEvent(confirmLeaving);

  useEffect(() => {
    // Only the Navigation API can cancel a traversal, and older browsers lack it.
    if (!isEnabled || !isFocused || !('navigation' in window)) return;
    let isConfirmed = false;

    function interceptTraversal(event: NavigateEvent): void {
      if (event.navigationType !== 'traverse' || !event.cancelable || isConfirmed) return;
      event.preventDefault();
      void requestConfirmation().then((answer) => {
        isConfirmed = answer;
        if (isConfirmed) window.navigation.traverseTo(event.destination.key);
      });
    }

    window.navigation.addEventListener('navigate', interceptTraversal);
    return () => window.navigation.removeEventListener('navigate', interceptTraversal);
  }, [isEnabled, isFocused]);
}
