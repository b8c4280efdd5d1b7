import { minutesAddenda } from '@forum/core/features/meetings/minutes/tables';
import type { Meeting } from '@forum/core/features/meetings/tables';
import { formatRelativeDateTime } from '@forum/core/time/format';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useMemberName } from '@/data/use-members';
import { useNow, useTimeZone } from '@/data/use-now';
import { useRows } from '@/data/use-rows';
import { SearchMatch } from '@/features/search/search-match';
import { Card } from '@/ui/card';
import { PendingMarker } from '@/ui/pending-marker';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { AddendumSheet } from './addendum-sheet';

export function AddendaSection({ meeting }: { meeting: Meeting }): ReactElement {
  const addenda = useRows(minutesAddenda, { meetingId: meeting.id });
  const getMemberName = useMemberName();
  const now = useNow();
  const timeZone = useTimeZone();
  const [isWriting, setIsWriting] = useState(false);
  return (
    <Section title="Addenda" action={{ label: 'Add addendum', icon: Plus, onPress: () => setIsWriting(true) }}>
      {addenda.length === 0 && (
        <Text variant="small" tone="muted">
          Locked minutes never change. Corrections are added here.
        </Text>
      )}
      {addenda.map(({ id, text, authorId, createdAt, pending }) => (
        <PendingMarker key={id} pending={pending}>
          <Card gap="xs">
            <SearchMatch anchor={id}>
              <Text selectable>{text}</Text>
            </SearchMatch>
            <Text variant="small" tone="muted">
              {getMemberName(authorId)} · {formatRelativeDateTime(createdAt, now, timeZone)}
            </Text>
          </Card>
        </PendingMarker>
      ))}
      {isWriting && <AddendumSheet meetingId={meeting.id} onClose={() => setIsWriting(false)} />}
    </Section>
  );
}
