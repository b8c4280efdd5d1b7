import { useEffect, useLayoutEffect, useRef, useState } from 'react';

/** For each mounted overlay: the element that opened it, then those that opened the overlays below it. */
const openerChains = new Set<readonly (Element | null)[]>();

/**
 * Returns the focus to the overlay's opener. react-native-web's `Modal` notes the opener too late if a field inside
 * has `autoFocus`. An opener that has gone, such as a menu item, passes the focus on to its own opener.
 */
export function useFocusReturn(): void {
  const [openers] = useState(() => [document.activeElement, ...([...openerChains].at(-1) ?? [])]);
  useEffect(() => {
    openerChains.add(openers);
    return () => {
      openerChains.delete(openers);
      const opener = openers.find((element) => element?.isConnected);
      if (document.activeElement === document.body && opener instanceof HTMLElement) opener.focus();
    };
  }, [openers]);

  // A `Modal` that closes as this one opens moves the focus to its own opener, away from the autofocused field.
  const autofocusedElement = useRef<Element>(null);
  useLayoutEffect(() => {
    autofocusedElement.current = document.activeElement;
  }, []);
  useEffect(() => {
    const element = autofocusedElement.current;
    if (element instanceof HTMLElement && !openers.includes(element)) element.focus();
  }, [openers]);
}
