import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useHasInviteLink } from '@/data/deferred-links';
import { Button } from '@/ui/button';
import { IconText } from '@/ui/icon-text';
import { Row, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { contentWidths, spacing } from '@/ui/tokens';
import { useDocumentTitle } from '@/ui/use-document-title';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { BrandFrame, BrandPanel } from './brand-panel';
import { useExpiredAccount } from './use-expired-account';

export function WelcomeScreen(): ReactElement {
  const isLaptop = useIsLaptop();
  const hasInvite = useHasInviteLink();
  const hasExpired = useExpiredAccount() !== null;
  useDocumentTitle('Welcome');
  return (
    <BrandFrame>
      <SafeAreaView role="main" style={styles.screen}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {!isLaptop && <BrandPanel radius="group" />}
          <Stack gap="sm">
            <Text variant={isLaptop ? 'hero' : 'display'} headingLevel={1}>
              {'What is said here\nstays here.'}
            </Text>
            <Text tone="muted">Your forum’s meetings, updates and conversations, together in one quiet place.</Text>
          </Stack>
          {hasInvite && (
            <Notice icon={Ticket} title="You have an invitation" message="Create an account or sign in to accept it." />
          )}
          {hasExpired && (
            <Notice
              tone="warning"
              title="Your sign-in has expired"
              message="Sign in again. Your unsent work is still on this device."
            />
          )}
          <Stack gap="md">
            <Button label="Create account" href="/sign-up" />
            <Button label="Sign in" variant="secondary" href="/sign-in" />
          </Stack>
          <Row justify="center">
            <IconText icon={LockKeyhole}>Only your forum can read what you share</IconText>
          </Row>
        </ScrollView>
      </SafeAreaView>
    </BrandFrame>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    width: '100%',
    maxWidth: contentWidths.narrow + 2 * spacing.xl,
    padding: spacing.xl,
  },
});
