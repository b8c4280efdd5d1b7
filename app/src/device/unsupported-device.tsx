import type { ReactElement } from 'react';
import { EmptyState } from '../ui/empty-state';
import { Stack } from '../ui/layout';
import { ThemeProvider } from '../ui/theme';

export function UnsupportedDevice({ advice }: { advice: string }): ReactElement {
  return (
    <ThemeProvider>
      <Stack background="background" style={{ flex: 1, justifyContent: 'center' }}>
        <EmptyState title="Private Forum can’t protect your data here" message={advice} />
      </Stack>
    </ThemeProvider>
  );
}
