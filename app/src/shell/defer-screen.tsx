import type { ComponentType, ReactElement } from 'react';
import { LoadingBoundary } from '@/ui/loading-boundary';
import { LoadingState } from '@/ui/loading-state';
import { useScreens, type Screens } from './use-screens';

/** Returns a route's component for a screen that `screens.ts` exports, without adding it to the app's first load. */
export function deferScreen(name: keyof Screens): ComponentType {
  return function DeferredScreen(): ReactElement {
    const RouteScreen: ComponentType | undefined = useScreens()?.[name];
    return <LoadingBoundary>{RouteScreen ? <RouteScreen /> : <LoadingState />}</LoadingBoundary>;
  };
}
