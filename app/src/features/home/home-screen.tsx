import { formatDate } from '@forum/core/time/format';
import { Suspense, type ReactElement } from 'react';
import { useForum } from '@/data/use-forum';
import { useToday } from '@/data/use-now';
import { ForumAnnouncements } from '@/features/forum/forum-announcements';
import { InvitePrompt } from '@/features/forum/invite-prompt';
import { MyActionsSection } from '@/features/meetings/actions/my-actions-section';
import { NextMeetingSection } from '@/features/meetings/next-meeting-section';
import { CheckInCard } from '@/features/wellness/check-in-card';
import { Columns, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Shortcuts } from './shortcuts';

export function HomeScreen(): ReactElement {
  const forum = useForum();
  const today = useToday();
  return (
    <Screen overline={formatDate(today, 'long')} title={forum.name} documentTitle="Home" width="wide">
      <Columns gap="xxl" stackOnPhone>
        <Stack gap="xxl">
          <CheckInCard />
          <NextMeetingSection />
          <MyActionsSection />
        </Stack>
        <Stack gap="xxl">
          <InvitePrompt />
          <Shortcuts />
          <Suspense>
            <ForumAnnouncements />
          </Suspense>
        </Stack>
      </Columns>
    </Screen>
  );
}
