import { joinNames } from '@forum/core/features/forum/member-name';
import { requireForumConnection } from '@forum/core/client/session-guards';
import { formatDate } from '@forum/core/time/format';
import { DAY_MS, getPlainDate } from '@forum/core/time/plain-date';
import type { ReactElement } from 'react';
import { useClient } from '@/data/client-context';
import { useAction } from '@/data/use-action';
import { useDeviceValue } from '@/data/use-device-value';
import { useForum, useIsModerator } from '@/data/use-forum';
import { useKeyStatus } from '@/data/use-key-status';
import { useMemberName } from '@/data/use-members';
import { useNow } from '@/data/use-now';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';

const TITLE = 'The forum was restored from a backup';
const NOTICE_DURATION_MS = 90 * DAY_MS;

function MembersLink(): ReactElement {
  return <Button variant="text" compact label="Check the members" href="/members" />;
}

function HeldWritesNotice({ memberIds }: { memberIds: readonly string[] }): ReactElement {
  const { session } = useClient();
  const confirm = useConfirm();
  const isModerator = useIsModerator();
  const names = joinNames(memberIds.map(useMemberName()));
  const approval = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Share with ${names}?`,
      message: 'They can then read what you write, and so can any device of theirs that was lost or stolen.',
      confirmLabel: 'Share',
    });
    if (isConfirmed) await requireForumConnection(session).sealer.approveRestoredMembers();
  });
  return (
    <Notice
      tone="warning"
      title={TITLE}
      message={`This undid a departure or a lost-device report for ${names}. What you write stays on this device until the Moderator removes them, or you choose to carry on.`}
    >
      <Row gap="lg" wrap>
        {isModerator && <MembersLink />}
        <Button variant="text" compact label="Carry on sharing" onPress={approval.run} />
      </Row>
    </Notice>
  );
}

export function RestoreNotice(): ReactElement | null {
  const { restoredAt, timeZone } = useForum();
  const { unapprovedMemberIds } = useKeyStatus();
  const isModerator = useIsModerator();
  const now = useNow();
  const [dismissedRestore, setDismissedRestore] = useDeviceValue('membership/dismissed-restore', '');

  if (unapprovedMemberIds.length > 0) return <HeldWritesNotice memberIds={unapprovedMemberIds} />;
  if (!isModerator || restoredAt === null || restoredAt === dismissedRestore) return null;
  if (now - Date.parse(restoredAt) > NOTICE_DURATION_MS) return null;
  return (
    <Notice
      tone="warning"
      title={TITLE}
      message={`This was noticed on ${formatDate(getPlainDate(restoredAt, timeZone))}. Anyone who left or was removed after the backup is a member again, and anyone who joined needs a new code.`}
      onDismiss={() => setDismissedRestore(restoredAt)}
    >
      <Row>
        <MembersLink />
      </Row>
    </Notice>
  );
}
