import { usePathname } from 'expo-router';
import { useEffect } from 'react';

const REGION_SELECTOR = 'main, aside, [aria-modal]';

interface ElementPosition {
  element: HTMLElement;
  parent: HTMLElement;
  index: number;
}

function isInNavigation(element: Element | null): element is HTMLElement {
  return element instanceof HTMLElement && element.closest('nav') !== null;
}

function isAvailable(element: Element | null | undefined): element is HTMLElement {
  const isRendered = element instanceof HTMLElement && element.getClientRects().length > 0;
  return isRendered && !element.matches(':disabled') && !element.closest('[aria-hidden=true]');
}

/** Whether `element` cannot keep the focus and no other element has taken it. */
function hasLostFocus(element: HTMLElement): boolean {
  if (document.activeElement === element) return !isAvailable(element);
  return document.activeElement === document.body && (!isAvailable(element) || isInNavigation(element));
}

/** Returns the positions of `element` and its ancestors inside their screen or sheet, innermost first. */
function listPositions(element: HTMLElement): ElementPosition[] {
  const parent = element.parentElement;
  if (!parent?.closest(REGION_SELECTOR)) return [];
  return [{ element, parent, index: Array.from(parent.children).indexOf(element) }, ...listPositions(parent)];
}

/** Returns the innermost element with text that is at one of `positions` now, such as the row after a removed one. */
function findReplacement(positions: readonly ElementPosition[]): HTMLElement | undefined {
  return positions
    .map(({ element, parent, index }) =>
      element.isConnected ? element : (parent.children[index] ?? parent.lastElementChild),
    )
    .filter(isAvailable)
    .find(({ textContent }) => textContent !== '');
}

function findScreenHeading(): HTMLElement | undefined {
  return Array.from(document.querySelectorAll('main h1')).find(isAvailable);
}

/** An element that is not a control is focusable only until the focus leaves it, and shows no ring. */
function moveFocus(element: HTMLElement | undefined): void {
  if (element && element.tabIndex < 0 && !element.hasAttribute('tabindex')) {
    element.setAttribute('tabindex', '-1');
    element.setAttribute('data-focus-placeholder', '');
    element.onblur = () => {
      // Switching to another window also fires `blur`.
      if (element === document.activeElement) return;
      element.removeAttribute('tabindex');
      element.removeAttribute('data-focus-placeholder');
      element.onblur = null;
    };
  }
  element?.focus({ preventScroll: true });
}

/** Returns a function that stops watching. It observes mutations, because a removed element need not fire `blur`. */
function watchFocusLoss(): () => void {
  let focusedElement: HTMLElement | undefined;
  let screenPositions: ElementPosition[] = [];
  let sheetPositions: ElementPosition[] = [];
  let frame = 0;

  function recordFocus({ target }: FocusEvent): void {
    if (!(target instanceof HTMLElement)) return;
    focusedElement = target;
    // Overlays are rendered outside the root element.
    if (target.closest('#root')) screenPositions = listPositions(target);
    else sheetPositions = listPositions(target);
  }

  function recoverFocus(): void {
    if (!focusedElement || !hasLostFocus(focusedElement)) return;
    const hasSheet = Array.from(document.querySelectorAll('[aria-modal]')).some(isAvailable);
    moveFocus(hasSheet ? findReplacement(sheetPositions) : (findReplacement(screenPositions) ?? findScreenHeading()));
  }

  const observer = new MutationObserver(() => {
    // Waiting a frame lets `autoFocus` and a closing overlay move the focus first.
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(recoverFocus);
  });
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['disabled', 'aria-hidden'] });
  document.addEventListener('focusin', recordFocus);
  // A field with `autoFocus` takes the focus before effects run.
  if (document.activeElement !== document.body) focusedElement = document.activeElement as HTMLElement;
  return () => {
    observer.disconnect();
    cancelAnimationFrame(frame);
    document.removeEventListener('focusin', recordFocus);
  };
}

/**
 * Keeps the focus from falling to the page's body. If the focused element is removed, hidden or disabled, the focus goes
 * to what took its position, or else to the screen's heading. A page that has had no focus yet is left alone.
 */
export function FocusRecovery(): null {
  const pathname = usePathname();
  useEffect(watchFocusLoss, []);
  useEffect(() => {
    if (!isInNavigation(document.activeElement)) return;
    // A link in the sidebar or the tab bar outlasts the navigation. Once blurred, it also yields to a later heading.
    document.activeElement.blur();
    moveFocus(findScreenHeading());
  }, [pathname]);
  return null;
}
