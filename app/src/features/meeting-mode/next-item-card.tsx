import { forecastItemEnd } from '@forum/core/features/meeting-mode/forecast';
import { listUpcomingItems } from '@forum/core/features/meeting-mode/turns';
import { formatTime } from '@forum/core/time/format';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTimeZone } from '@/data/use-now';
import { useShortName } from '@/features/meetings/use-short-name';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { AgendaSheet } from './agenda-sheet';
import type { LiveMeeting } from './live-meeting';
import { useServerTime } from './use-server-time';

export function NextItemCard({ live }: { live: LiveMeeting }): ReactElement {
  const timeZone = useTimeZone();
  const getShortName = useShortName();
  const [isAgendaOpen, setIsAgendaOpen] = useState(false);
  const startTime = useServerTime((time) => formatTime(forecastItemEnd(live, time), timeZone));
  const [item] = listUpcomingItems(live.timer, live.items);
  const details = [
    startTime,
    item && `${item.durationMinutes} min`,
    item?.presenterId && getShortName(item.presenterId),
  ];
  return (
    <>
      <Card onPress={() => setIsAgendaOpen(true)}>
        <Row gap="xs">
          <Stack grow gap="xs">
            <Text variant="overline" tone="muted" numberOfLines={1}>
              Next on the agenda
            </Text>
            <Text variant="heading" numberOfLines={1}>
              {item?.title ?? 'End of the meeting'}
            </Text>
            <Text variant="small" tone="muted" numberOfLines={1}>
              {details.filter(Boolean).join(' · ')}
            </Text>
          </Stack>
          <Icon icon={ChevronRight} tone="muted" />
        </Row>
      </Card>
      {isAgendaOpen && <AgendaSheet live={live} onClose={() => setIsAgendaOpen(false)} />}
    </>
  );
}
