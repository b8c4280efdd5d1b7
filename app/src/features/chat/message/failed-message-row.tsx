import { retryFailedMessage, type FailedMessage } from '@forum/core/features/chat/failed-messages';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSync } from '@/data/sync-context';
import { useAction } from '@/data/use-action';
import { useCopyText } from '@/data/use-copy-text';
import { useMembers } from '@/data/use-members';
import { SealedImage } from '@/features/media/sealed-image';
import { Button } from '@/ui/button';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { getPhotoStyle, useBubbleStyle } from './bubble-style';
import { MessageText } from './message-text';

export function FailedMessageRow({ failedMessage }: { failedMessage: FailedMessage }): ReactElement {
  const { body, media, recipientId } = failedMessage.args;
  const sync = useSync();
  const copyText = useCopyText();
  const bubbleStyle = useBubbleStyle('failed', media !== undefined);
  const members = useMembers();
  const canRetry = recipientId === null || members.some(({ id }) => id === recipientId);
  const retry = useAction(() => retryFailedMessage(sync, failedMessage));
  const dismissal = useAction(() => sync.dismissRefusedCommand(failedMessage.id));

  return (
    <Stack role="article" align="end" style={styles.row}>
      <Row style={styles.bubbleRow}>
        <Stack style={bubbleStyle}>
          {media && <SealedImage file={media} label="Photo" style={getPhotoStyle(media)} />}
          {body !== '' && <MessageText body={body} />}
        </Stack>
      </Row>
      <Text role="alert" variant="small" tone="negative" align="right">
        <Text weight="semibold">Failed · Not allowed.</Text> {failedMessage.reason}
      </Text>
      <Row gap="lg">
        {canRetry && <Button variant="text" compact label="Retry" busy={retry.isBusy} onPress={retry.run} />}
        {body !== '' && <Button variant="text" compact label="Copy" onPress={() => copyText(body)} />}
        <Button variant="text" compact label="Dismiss" onPress={dismissal.run} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md, paddingLeft: spacing.huge },
  bubbleRow: { maxWidth: '100%', paddingBottom: spacing.xs },
});
