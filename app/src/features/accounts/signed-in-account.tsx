import type { ReactElement, ReactNode } from 'react';
import { useAccount } from '@/data/client-context';
import { Button } from '@/ui/button';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useSignOut } from './use-sign-out';

/** Names the account and offers to sign out, at the bottom of a screen from which More is not reachable. */
export function SignedInAccount({ children }: { children?: ReactNode }): ReactElement {
  const account = useAccount();
  const signOut = useSignOut();
  return (
    <Stack align="center" style={{ marginTop: 'auto' }}>
      <Text variant="small" tone="muted" numberOfLines={1}>
        {account?.email}
      </Text>
      <Row gap="xxl">
        <Button variant="text" compact label="Sign out" onPress={signOut} />
        {children}
      </Row>
    </Stack>
  );
}
