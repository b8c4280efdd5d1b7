import type { ReactElement } from 'react';
import { useAccount } from '@/data/client-context';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useSignOut } from './use-sign-out';

/** Names the account and offers to sign out, for the screens that come before More is reachable. */
export function SignedInAccount(): ReactElement {
  const account = useAccount();
  const signOut = useSignOut();
  return (
    <Row gap="md" justify="center">
      <Text variant="small" tone="muted" numberOfLines={1}>
        {account?.email}
      </Text>
      <Button variant="text" compact label="Sign out" onPress={signOut} />
    </Row>
  );
}
