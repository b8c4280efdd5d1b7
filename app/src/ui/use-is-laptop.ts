import { useWindowDimensions } from 'react-native';
import { sizes } from './tokens';

/** Returns whether the window is wide enough for the sidebar, split views and centred dialogs. */
export function useIsLaptop(): boolean {
  return useWindowDimensions().width >= sizes.laptopBreakpoint;
}
