import type { Message } from '@forum/core/features/chat/tables';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShortName } from '@/features/meetings/use-short-name';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { summarizeMessage } from '../chat-labels';

/** An excerpt of `message`, which is `undefined` once it is erased. */
export function Quote({ message }: { message: Message | undefined }): ReactElement {
  const colors = useColors();
  const getShortName = useShortName();
  return (
    <Stack style={[styles.quote, { borderColor: message ? colors.accent : colors.control }]}>
      {message && (
        <Text variant="small" weight="semibold" tone="accent" numberOfLines={1}>
          {getShortName(message.senderId)}
        </Text>
      )}
      <Text variant="small" tone="muted" numberOfLines={2}>
        {message ? summarizeMessage(message) : 'The original message is gone'}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ quote: { borderLeftWidth: 2, paddingLeft: spacing.sm } });
