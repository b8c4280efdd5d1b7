import { takePen } from '@forum/core/features/meetings/minutes/commands';
import type { Meeting } from '@forum/core/features/meetings/tables';
import { formatTime } from '@forum/core/time/format';
import { getPlainDate } from '@forum/core/time/plain-date';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useSyncStatus } from '@/data/sync-context';
import { useExecute } from '@/data/use-action';
import { useMemberName } from '@/data/use-members';
import { useTimeZone, useToday } from '@/data/use-now';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { IconText } from '@/ui/icon-text';
import { Row, Stack } from '@/ui/layout';
import { Section } from '@/ui/section';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { ActionPreviewSection } from './action-preview-section';
import { LockMinutesButton } from './lock-minutes-button';
import { MinutesCard } from './minutes-card';
import { MinutesInput } from './minutes-input';
import { UnsavedTextNotice } from './unsaved-text-notice';
import type { MinutesEditor } from './use-minutes-editor';

function useSaveStatus({ minutes, isDirty, errorMessage }: MinutesEditor): string {
  const timeZone = useTimeZone();
  const today = useToday();
  const isOnline = useSyncStatus(({ connection }) => connection === 'online');
  if (errorMessage) return 'Not saved';
  if (isDirty) return 'Saving…';
  if (!minutes) return 'Saves as you type';
  if (minutes.pending) return isOnline ? 'Saving…' : 'Saved on this device';
  return getPlainDate(minutes.savedAt, timeZone) === today ? `Saved ${formatTime(minutes.savedAt, timeZone)}` : 'Saved';
}

/** The editor and its live preview: side by side on a laptop, stacked on a phone. */
export function MinutesWorkspace({ meeting, editor }: { meeting: Meeting; editor: MinutesEditor }): ReactElement {
  const execute = useExecute();
  const getMemberName = useMemberName();
  const isLaptop = useIsLaptop();
  const penHolderId = editor.minutes?.penHolderId;
  const canLock = editor.body.trim() !== '' && !editor.errorMessage;
  return (
    <Stack gap="xxxl" style={isLaptop && { flexDirection: 'row' }}>
      <Stack style={isLaptop && { flex: 5 }}>
        <Section title="Minutes" detail={useSaveStatus(editor)}>
          <UnsavedTextNotice meeting={meeting} />
          {editor.canWrite || !penHolderId ? (
            <Field label="Minutes" hideLabel error={editor.errorMessage}>
              <MinutesInput editor={editor} />
            </Field>
          ) : (
            <>
              <Row gap="md" justify="between">
                <IconText icon={PenLine} tone="accent">
                  {getMemberName(penHolderId)} has the pen
                </IconText>
                <Button
                  variant="secondary"
                  compact
                  label="Take the pen"
                  onPress={() => execute(takePen, { meetingId: meeting.id })}
                />
              </Row>
              <MinutesCard body={editor.body} />
            </>
          )}
        </Section>
      </Stack>
      <Stack style={isLaptop && { flex: 3 }}>
        <ActionPreviewSection body={editor.body}>
          <LockMinutesButton meeting={meeting} disabled={!canLock} flush={editor.flush} />
        </ActionPreviewSection>
      </Stack>
    </Stack>
  );
}
