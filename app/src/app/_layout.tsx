import { ErrorScreen } from '@/shell/error-screen';

export { RootLayout as default } from '@/shell/root-layout';
export { RootErrorScreen as ErrorBoundary } from '@/shell/error-screen';
export const unstable_settings = { screenErrorBoundary: ErrorScreen };
