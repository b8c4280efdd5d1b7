import { setThreadRetention } from '@forum/core/features/chat/commands';
import { RETENTION_DAY_COUNTS, type ThreadSettings } from '@forum/core/features/chat/tables';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSync } from '@/data/sync-context';
import { useExecute } from '@/data/use-action';
import { useMembers } from '@/data/use-members';
import { MemberAvatar } from '@/features/forum/member-avatar';
import { useShortName } from '@/features/meetings/use-short-name';
import { Row } from '@/ui/layout';
import type { Option } from '@/ui/option';
import { OptionList } from '@/ui/option-list';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { formatRetention } from '../chat-labels';
import type { Thread } from './thread';

type RetentionDays = ThreadSettings['retentionDays'];

const RETENTION_OPTIONS: Option<RetentionDays>[] = [
  { value: null, label: 'Off' },
  ...RETENTION_DAY_COUNTS.map((dayCount) => ({ value: dayCount, label: `After ${formatRetention(dayCount)}` })),
];

export function ThreadDetailsSheet({ thread, onClose }: { thread: Thread; onClose: () => void }): ReactElement {
  const { memberId } = useSync();
  const execute = useExecute();
  const getShortName = useShortName();
  const activeMemberIds = useMembers().map(({ id }) => id);
  const readerIds = thread.peerId === null ? activeMemberIds : [memberId, thread.peerId];
  const currentRetentionDays = thread.settings?.retentionDays ?? null;

  async function selectRetention(retentionDays: RetentionDays): Promise<void> {
    if (retentionDays === currentRetentionDays) return;
    if (await execute(setThreadRetention, { recipientId: thread.peerId, retentionDays })) onClose();
  }

  return (
    <Sheet title="Chat details" onClose={onClose}>
      <Section title="Who can read it">
        <Row wrap align="start">
          {readerIds.map((id) => (
            <Row key={id} gap="sm" paddingY="xs" style={styles.reader}>
              <MemberAvatar memberId={id} size="sm" />
              <Text numberOfLines={1}>{getShortName(id)}</Text>
            </Row>
          ))}
        </Row>
      </Section>
      {thread.isWritable && (
        <Section title="Disappearing messages" gap="xs">
          <Text variant="small" tone="muted">
            New messages and their photos are erased for everyone after this time. Earlier ones are not affected.
          </Text>
          <OptionList
            label="Disappearing messages"
            options={RETENTION_OPTIONS}
            value={currentRetentionDays}
            onChange={selectRetention}
          />
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ reader: { width: '50%' } });
