import { formatActionLabel, getActionKind, listActionKinds } from '@forum/core/features/audit/event-description';
import { registry } from '@forum/core/registry';
import { members } from '@forum/core/sync/system-tables';
import { useCallback, useState, type ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useMemberName } from '@/data/use-members';
import { useRows } from '@/data/use-rows';
import { ModeratorOnly } from '@/features/forum/moderator-only';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { AuditEventList, type AuditEvent } from './audit-event-list';

const KIND_OPTIONS = [
  { value: null, label: 'All kinds' },
  ...listActionKinds(registry).map((kind) => ({ value: kind, label: formatActionLabel(kind) })),
];

/** A `null` condition matches every event. */
function matchesEvent(event: AuditEvent, actorId: string | null, kind: string | null): boolean {
  return (actorId === null || event.actorId === actorId) && (kind === null || getActionKind(event.action) === kind);
}

export function AuditTrailScreen(): ReactElement {
  const getMemberName = useMemberName();
  const memberOptions = useRows(members).map(({ id }) => ({ value: id, label: getMemberName(id) }));
  const [actorId, setActorId] = useState<string | null>(null);
  const [kind, setKind] = useState<string | null>(null);
  const filter = useCallback(
    (event: AuditEvent) => !event.isPrivate && matchesEvent(event, actorId, kind),
    [actorId, kind],
  );
  return (
    <Screen
      title="Audit trail"
      subtitle="Who did what, and when. It cannot be edited, and private activity is left out."
      back={{ label: 'More', href: '/more' }}
      scroll={false}
      gap="sm"
    >
      <ModeratorOnly>
        <Row gap="sm" wrap>
          <Select
            variant="chip"
            label="Member"
            options={[{ value: null, label: 'All members' }, ...memberOptions]}
            value={actorId}
            onChange={setActorId}
          />
          <Select variant="chip" label="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />
        </Row>
        <AuditEventList key={`${actorId}/${kind}`} filter={filter} />
      </ModeratorOnly>
    </Screen>
  );
}

export function MyActivityScreen(): ReactElement {
  const { memberId } = useSync();
  const [kind, setKind] = useState<string | null>(null);
  const filter = useCallback((event: AuditEvent) => matchesEvent(event, memberId, kind), [memberId, kind]);
  return (
    <Screen
      title="My activity"
      subtitle="Everything recorded under your name. The Moderator never sees entries marked “Only you”."
      back={{ label: 'More', href: '/more' }}
      scroll={false}
      gap="sm"
    >
      <Row>
        <Select variant="chip" label="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      </Row>
      <AuditEventList key={kind} filter={filter} />
    </Screen>
  );
}
