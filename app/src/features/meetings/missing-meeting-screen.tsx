import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

export function MissingMeetingScreen(): ReactElement {
  return (
    <Screen title="Meeting" back={{ label: 'Meetings', href: '/meetings' }}>
      <EmptyState
        icon={CalendarX}
        title="Meeting not found"
        message="If it was only just scheduled, it will appear once this device is connected."
        action={{ label: 'See all meetings', href: '/meetings', linkMode: 'dismissTo' }}
      />
    </Screen>
  );
}
