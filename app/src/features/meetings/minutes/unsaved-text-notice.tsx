import {
  addAddendum,
  canWriteMinutes,
  getMinutesId,
  saveMinutes,
  takePen,
} from '@forum/core/features/meetings/minutes/commands';
import { meetingMinutes } from '@forum/core/features/meetings/minutes/tables';
import type { Meeting } from '@forum/core/features/meetings/tables';
import type { SyncClient } from '@forum/core/sync/sync-client-types';
import type { ReactElement } from 'react';
import { useShowRefusalsInline } from '@/data/inline-refusals';
import { useSync } from '@/data/sync-context';
import { useAction } from '@/data/use-action';
import { useCopyText } from '@/data/use-copy-text';
import { useConfirmDiscard } from '@/data/use-discard-guard';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useUnsavedText } from './use-unsaved-text';

async function appendToMinutes(sync: SyncClient, { id: meetingId, status }: Meeting, text: string): Promise<void> {
  if (status === 'minutes_locked') return sync.execute(addAddendum, { id: sync.generateId(), meetingId, text });
  const minutes = await sync.getRow(meetingMinutes, getMinutesId(meetingId));
  if (!canWriteMinutes(minutes, sync.memberId)) await sync.execute(takePen, { meetingId });
  await sync.execute(saveMinutes, {
    meetingId,
    body: minutes?.body ? `${minutes.body}\n\n${text}` : text,
    revisionId: sync.generateId(),
    baseRevisionId: minutes?.revisionId ?? null,
  });
}

/** Offers back the lines that this member typed while another member or device changed the minutes. */
export function UnsavedTextNotice({ meeting }: { meeting: Meeting }): ReactElement | null {
  const sync = useSync();
  const copyText = useCopyText();
  const confirmDiscard = useConfirmDiscard();
  const { text, refusedSaves, clearUnsavedText } = useUnsavedText(meeting.id);
  useShowRefusalsInline(text === '' ? [] : refusedSaves.map(({ commandId }) => commandId));

  const restoration = useAction(async () => {
    await appendToMinutes(sync, meeting, text);
    await clearUnsavedText();
  });
  const dismissal = useAction(async () => {
    if (await confirmDiscard()) await clearUnsavedText();
  });

  if (text === '') return null;
  return (
    <Notice tone="warning" title="This text of yours is not in the minutes" message={text}>
      {refusedSaves[0] && (
        <Text variant="small" tone="muted">
          Not allowed: {refusedSaves[0].reason}
        </Text>
      )}
      <Row wrap gap="lg">
        {meeting.status !== 'cancelled' && (
          <Button
            variant="text"
            compact
            label={meeting.status === 'minutes_locked' ? 'Add as an addendum' : 'Add to the minutes'}
            busy={restoration.isBusy}
            onPress={restoration.run}
          />
        )}
        <Button
          variant="text"
          compact
          label="Copy"
          accessibilityLabel="Copy your text"
          onPress={() => copyText(text)}
        />
        <Button variant="text" compact label="Discard" accessibilityLabel="Discard your text" onPress={dismissal.run} />
      </Row>
    </Notice>
  );
}
