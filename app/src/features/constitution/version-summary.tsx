import type { ConstitutionVersion } from '@forum/core/features/constitution/tables';
import type { ReactElement } from 'react';
import { useMemberName } from '@/data/use-members';
import { Card } from '@/ui/card';
import { PendingMarker } from '@/ui/pending-marker';
import { Text, TextSlot } from '@/ui/text';
import { useFormatDay } from './use-format-day';

export function VersionSummary({ version }: { version: ConstitutionVersion }): ReactElement {
  const getMemberName = useMemberName();
  const formatDay = useFormatDay();
  return (
    <PendingMarker pending={version.pending}>
      <Card gap="xs">
        <Text variant="small" tone="muted">
          Version {version.number} · {getMemberName(version.authorId)} · {formatDay(version.publishedAt)}
        </Text>
        <TextSlot>{version.changeNote}</TextSlot>
      </Card>
    </PendingMarker>
  );
}
