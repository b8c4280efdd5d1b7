import { getActionCategory, listActionCategories, PRIVATE_CATEGORIES } from '@forum/core/features/audit/categories';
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

const ALL_KINDS_OPTION = { value: null, label: 'All kinds' };
const CATEGORY_OPTIONS = listActionCategories(registry).map((category) => ({ value: category, label: category }));
const SHARED_CATEGORY_OPTIONS = CATEGORY_OPTIONS.filter(({ value }) => !PRIVATE_CATEGORIES.includes(value));

/** A `null` condition matches every event. */
function matchesEvent(event: AuditEvent, actorId: string | null, category: string | null): boolean {
  return (
    (actorId === null || event.actorId === actorId) &&
    (category === null || getActionCategory(event.action) === category)
  );
}

export function AuditTrailScreen(): ReactElement {
  const getMemberName = useMemberName();
  const memberOptions = useRows(members).map(({ id }) => ({ value: id, label: getMemberName(id) }));
  const [actorId, setActorId] = useState<string | null>(null);
  const [category, setCategory] = useState<string | null>(null);
  const filter = useCallback(
    (event: AuditEvent) => !event.isPrivate && matchesEvent(event, actorId, category),
    [actorId, category],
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
          <Select
            variant="chip"
            label="Kind"
            options={[ALL_KINDS_OPTION, ...SHARED_CATEGORY_OPTIONS]}
            value={category}
            onChange={setCategory}
          />
        </Row>
        <AuditEventList key={`${actorId}/${category}`} filter={filter} />
      </ModeratorOnly>
    </Screen>
  );
}

export function MyActivityScreen(): ReactElement {
  const { memberId } = useSync();
  const [category, setCategory] = useState<string | null>(null);
  const filter = useCallback((event: AuditEvent) => matchesEvent(event, memberId, category), [memberId, category]);
  return (
    <Screen
      title="My activity"
      subtitle="Everything recorded under your name. The Moderator never sees entries marked “Only you”."
      back={{ label: 'More', href: '/more' }}
      scroll={false}
      gap="sm"
    >
      <Row>
        <Select
          variant="chip"
          label="Kind"
          options={[ALL_KINDS_OPTION, ...CATEGORY_OPTIONS]}
          value={category}
          onChange={setCategory}
        />
      </Row>
      <AuditEventList key={category} filter={filter} />
    </Screen>
  );
}
