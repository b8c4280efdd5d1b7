import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useDevice } from '@/device/device-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Stack } from '@/ui/layout';
import { navigateBack } from '@/ui/navigate-back';
import { ThemeProvider } from '@/ui/theme';

function ErrorMessage({ error, retry, children }: ErrorBoundaryProps & { children?: ReactNode }): ReactElement {
  const { logError } = useDevice();
  useEffect(() => logError('A screen failed to render', error), [logError, error]);
  return (
    <Stack role="main" grow align="center" justify="center" background="background">
      <EmptyState
        icon={CircleAlert}
        title="Something went wrong"
        message="This screen could not be shown. Everything you saved is still there."
        action={{ label: 'Try again', onPress: retry }}
      />
      {children}
    </Stack>
  );
}

/** Replaces a screen that failed. The navigation around it keeps working. */
export function ErrorScreen(props: ErrorBoundaryProps): ReactElement {
  return (
    <ErrorMessage {...props}>
      <Button variant="text" label="Go back" onPress={() => navigateBack('/')} />
    </ErrorMessage>
  );
}

/** Replaces the root layout, and so has none of its providers. */
export function RootErrorScreen(props: ErrorBoundaryProps): ReactElement {
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <ThemeProvider>
      <ErrorMessage {...props} />
    </ThemeProvider>
  );
}
