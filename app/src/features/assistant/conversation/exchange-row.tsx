import type { AssistantExchange } from '@forum/core/features/assistant/tables';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { COLUMN_STYLE } from './column-style';
import { ProposalCard } from './proposal-card';
import { ReplyLinks } from './reply-links';

/** The member's message, with `children` as the reply. */
export function ExchangeLayout({ message, children }: { message: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="md" paddingY="md" style={COLUMN_STYLE}>
      <Stack paddingX="lg" paddingY="md" radius="group" background="primarySoft" style={styles.bubble}>
        <Text selectable>{message}</Text>
      </Stack>
      <Row gap="md" align="start">
        <Stack padding="sm" radius="pill" background="accentSoft">
          <Icon icon={Sparkles} size="sm" tone="accent" />
        </Stack>
        <Stack grow gap="md" style={styles.reply}>
          {children}
        </Stack>
      </Row>
    </Stack>
  );
}

export function ExchangeRow({ exchange }: { exchange: AssistantExchange }): ReactElement {
  const { message, reply } = exchange.content;
  return (
    <ExchangeLayout message={message}>
      <Text selectable>{reply.text}</Text>
      {reply.links && <ReplyLinks links={reply.links} />}
      {reply.proposal && <ProposalCard key={exchange.id} exchange={exchange} proposal={reply.proposal} />}
    </ExchangeLayout>
  );
}

const styles = StyleSheet.create({
  bubble: { alignSelf: 'flex-end', maxWidth: '85%' },
  reply: { maxWidth: 520, paddingTop: spacing.xs },
});
