import { router, type Href } from 'expo-router';

/** Leaves the current screen. After a deep link there is no previous screen, so `fallbackHref` replaces it. */
export function navigateBack(fallbackHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
