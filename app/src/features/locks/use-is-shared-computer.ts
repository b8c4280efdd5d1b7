import { createStore, useStore } from 'zustand';
import { useDevice } from '@/device/device-context';

const UNSUPPORTED_MODE = createStore(() => false);

export function useIsSharedComputer(): boolean {
  return useStore(useDevice().sharedComputerMode ?? UNSUPPORTED_MODE);
}
