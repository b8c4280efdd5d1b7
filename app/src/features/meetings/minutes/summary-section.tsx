import { actionItems } from '@forum/core/features/meetings/actions/tables';
import { agendaItems } from '@forum/core/features/meetings/agenda/tables';
import type { Meeting } from '@forum/core/features/meetings/tables';
import { formatRelativeDateTime } from '@forum/core/time/format';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useNow, useTimeZone } from '@/data/use-now';
import { useRows } from '@/data/use-rows';
import { Card } from '@/ui/card';
import { IconText } from '@/ui/icon-text';
import { Columns, Stack } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useMinutes } from './use-minutes';

function SummaryCount({ count, label }: { count: number; label: string }): ReactElement {
  return (
    <Stack accessible>
      <Text variant="display">{count}</Text>
      <Text variant="small">{label}</Text>
    </Stack>
  );
}

export function SummarySection({ meeting }: { meeting: Meeting }): ReactElement {
  const now = useNow();
  const timeZone = useTimeZone();
  const lockedAt = useMinutes(meeting.id)?.lockedAt;
  const agendaItemCount = useRows(agendaItems, { meetingId: meeting.id }).length;
  const actions = useRows(actionItems, { meetingId: meeting.id });
  return (
    <Section title="Summary">
      <Card tone="soft" gap="lg">
        <Columns>
          <SummaryCount count={agendaItemCount} label={agendaItemCount === 1 ? 'agenda item' : 'agenda items'} />
          <SummaryCount count={actions.length} label={actions.length === 1 ? 'action' : 'actions'} />
          <SummaryCount count={actions.filter(({ doneAt }) => doneAt !== null).length} label="done so far" />
        </Columns>
        {lockedAt && (
          <IconText icon={Lock}>Minutes locked · {formatRelativeDateTime(lockedAt, now, timeZone)}</IconText>
        )}
      </Card>
    </Section>
  );
}
