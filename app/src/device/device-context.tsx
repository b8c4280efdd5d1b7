import { createContext, type ReactElement, type ReactNode } from 'react';
import { useRequiredContext } from '../ui/use-required-context';
import type { Device } from './device';

const DeviceContext = createContext<Device | null>(null);

export function DeviceProvider({ device, children }: { device: Device; children: ReactNode }): ReactElement {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, 'DeviceProvider');
}
