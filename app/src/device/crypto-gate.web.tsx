import type { ReactNode } from 'react';
import { UnsupportedDevice } from './unsupported-device';

/** A browser offers WebCrypto and Web Locks only in a secure context. */
export function CryptoGate({ children }: { children: ReactNode }): ReactNode {
  return window.isSecureContext ? (
    children
  ) : (
    <UnsupportedDevice advice="Open it at an address that starts with https." />
  );
}
