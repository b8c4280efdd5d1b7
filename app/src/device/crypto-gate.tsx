import { verifyKnownAnswers } from '@forum/core/keys/known-answers';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { UnsupportedDevice } from './unsupported-device';
import { useDevice } from './device-context';

/** Renders `children` once the native cryptography has passed its check: a faulty build would seal unreadable data. */
export function CryptoGate({ children }: { children: ReactNode }): ReactNode {
  const { crypto, logError } = useDevice();
  const [status, setStatus] = useState<'pending' | 'passed' | 'failed'>('pending');

  useEffect(() => {
    verifyKnownAnswers(crypto).then(
      () => setStatus('passed'),
      (error: unknown) => {
        logError('The known-answer check failed', error);
        setStatus('failed');
        hideSplashScreen();
      },
    );
  }, [crypto, logError]);

  if (status === 'failed') return <UnsupportedDevice advice="Update the app, then open it again." />;
  return status === 'passed' ? children : null;
}
