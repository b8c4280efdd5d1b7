import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { InlineRefusalsProvider } from '@/data/inline-refusals';
import { Row, Stack } from '@/ui/layout';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { ConnectionBar } from './connection-bar';
import { RefusedCommandNotice } from './refused-command-notice';
import { Sidebar } from './sidebar';

/** What surrounds every forum screen. It takes the top safe area itself, so that its bars sit below the status bar. */
export function MemberFrame({ children }: { children: ReactNode }): ReactElement {
  const isLaptop = useIsLaptop();
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  return (
    <Row grow align="stretch" style={{ paddingTop: insets.top }}>
      {isLaptop && <Sidebar />}
      <Stack grow>
        <ConnectionBar />
        <InlineRefusalsProvider>
          <RefusedCommandNotice />
          <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
        </InlineRefusalsProvider>
      </Stack>
    </Row>
  );
}
