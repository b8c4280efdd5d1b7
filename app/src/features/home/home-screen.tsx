import { formatDate } from '@forum/core/time/format';
import type { ReactElement } from 'react';
import { useForum } from '@/data/use-forum';
import { useToday } from '@/data/use-now';
import { ChatButton } from '@/features/chat/unread-badge';
import { SigningInvitation } from '@/features/constitution/signing-invitation';
import { ForumAnnouncements } from '@/features/forum/forum-announcements';
import { InvitePrompt } from '@/features/forum/invite-prompt';
import { MyActionsSection } from '@/features/meetings/actions/my-actions-section';
import { NextMeetingSection } from '@/features/meetings/next-meeting-section';
import { RestoreNotice } from '@/features/membership/restore-notice';
import { ParkingHomeSection } from '@/features/parking-lot/parking-home-section';
import { PendingStartOver, RecoveryCodePrompt, VouchAnnouncements } from '@/features/recovery/home-notices';
import { RecoveryStatusProvider } from '@/features/recovery/recovery-status-context';
import { CheckInCard } from '@/features/wellness/check-in-card';
import { Columns, Stack } from '@/ui/layout';
import { LoadingBoundary } from '@/ui/loading-boundary';
import { Screen } from '@/ui/screen';
import { Shortcuts } from './shortcuts';

export function HomeScreen(): ReactElement {
  const forum = useForum();
  const today = useToday();
  return (
    <Screen
      overline={formatDate(today, 'long')}
      title={forum.name}
      documentTitle="Home"
      width="wide"
      actions={<ChatButton />}
    >
      <RecoveryStatusProvider>
        <PendingStartOver />
        <LoadingBoundary>
          <RestoreNotice />
          <VouchAnnouncements />
        </LoadingBoundary>
        <Columns gap="xxl" stackOnPhone>
          <Stack gap="xxl">
            <CheckInCard />
            <NextMeetingSection />
            <MyActionsSection />
          </Stack>
          <Stack gap="xxl">
            <InvitePrompt />
            <Shortcuts />
            <ParkingHomeSection />
            <LoadingBoundary>
              <ForumAnnouncements />
              <SigningInvitation />
              <RecoveryCodePrompt />
            </LoadingBoundary>
          </Stack>
        </Columns>
      </RecoveryStatusProvider>
    </Screen>
  );
}
