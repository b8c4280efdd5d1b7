import { joinNames } from '@forum/core/features/forum/member-name';
import { findNewInvites, findRecentJoins } from '@forum/core/features/forum/announcements';
import { invites, memberCards } from '@forum/core/features/forum/tables';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useDeviceValue } from '@/data/use-device-value';
import { useCurrentMember, useMembers } from '@/data/use-members';
import { useNow } from '@/data/use-now';
import { useRows } from '@/data/use-rows';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';

/** Tells the member who joined and that someone may join, until they dismiss it on this device. */
export function ForumAnnouncements(): ReactElement | null {
  const viewer = useCurrentMember();
  const now = useNow();
  const [dismissedIds, setDismissedIds] = useDeviceValue<string[]>('forum/dismissed-announcements', []);
  const isUndismissed = ({ id }: { id: string }): boolean => !dismissedIds.includes(id);
  const dismissRows = (rows: { id: string }[]): void => setDismissedIds([...dismissedIds, ...rows.map(({ id }) => id)]);
  const allInvites = useRows(invites);
  const joins = findRecentJoins(useRows(memberCards), allInvites, viewer, now).filter(isUndismissed);
  const newMembers = useMembers().filter(({ id }) => joins.some(({ memberId }) => memberId === id));
  const newInvites = findNewInvites(allInvites, viewer, now).filter(isUndismissed);

  if (newMembers.length === 0 && newInvites.length === 0) return null;
  return (
    <Stack gap="sm">
      {newMembers.length > 0 && (
        <Notice
          icon={Users}
          message={`${joinNames(newMembers.map(({ displayName }) => displayName))} joined the forum.`}
          onDismiss={() => dismissRows(joins)}
        />
      )}
      {newInvites.length > 0 && (
        <Notice
          icon={Ticket}
          message="An invite code was issued. Whoever joins can read what the forum has shared."
          onDismiss={() => dismissRows(newInvites)}
        />
      )}
    </Stack>
  );
}
