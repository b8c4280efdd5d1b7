import { deepDives, type DeepDive } from '@forum/core/features/deep-dives/tables';
import type { Meeting } from '@forum/core/features/meetings/tables';
import { isUnresolved } from '@forum/core/features/parking-lot/item-rules';
import type { ParkingItem } from '@forum/core/features/parking-lot/tables';
import Telescope from 'lucide-react-native/icons/telescope';
import type { ReactElement } from 'react';
import { useRows } from '@/data/use-rows';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { DeepDiveRow } from './deep-dive-row';

interface DeepDiveSectionProps {
  title: string;
  detail?: string;
  rows: readonly DeepDive[];
}

export function DeepDiveSection({ rows, ...header }: DeepDiveSectionProps): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <Section {...header}>
      <Group>
        {rows.map((deepDive) => (
          <DeepDiveRow key={deepDive.id} deepDive={deepDive} />
        ))}
      </Group>
    </Section>
  );
}

export function MeetingDeepDivesSection({ meeting }: { meeting: Meeting }): ReactElement {
  const rows = useRows(deepDives, { meetingId: meeting.id });
  return <DeepDiveSection title={rows.length === 1 ? 'Deep dive' : 'Deep dives'} rows={rows} />;
}

export function ParkingItemDeepDiveSection({ item }: { item: ParkingItem }): ReactElement {
  const rows = useRows(deepDives, { parkingItemId: item.id });
  if (rows.length > 0 || !isUnresolved(item)) return <DeepDiveSection title="Deep dive" rows={rows} />;
  return (
    <Group>
      <ListRow
        icon={Telescope}
        title="Plan a deep dive"
        subtitle="Give this topic a presenter and a coach."
        href={`/deep-dives/new?item=${item.id}`}
      />
    </Group>
  );
}
