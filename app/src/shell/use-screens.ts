import * as screens from './screens';

export type Screens = typeof screens;

/** Returns `undefined` while a browser downloads the screens. A phone's bundle holds them. */
export function useScreens(): Screens | undefined {
  return screens;
}

export function ScreenPrefetch(): null {
  return null;
}
