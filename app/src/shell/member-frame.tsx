import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { InlineRefusalsProvider } from '@/data/inline-refusals';
import { Row, Stack } from '@/ui/layout';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { ConnectionBar } from './connection-bar';
import { RefusedCommandNotice } from './refused-command-notice';
import { Sidebar } from './sidebar';

/** What surrounds every forum screen. It applies the top and side insets itself, for its bars and the sidebar. */
export function MemberFrame({ children }: { children: ReactNode }): ReactElement {
  const isLaptop = useIsLaptop();
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(() => ({ ...insets, top: 0, left: 0, right: 0 }), [insets]);
  return (
    <Row grow align="stretch" style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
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
