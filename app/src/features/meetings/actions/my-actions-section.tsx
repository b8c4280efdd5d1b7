import { sortByDueDate } from '@forum/core/features/meetings/actions/follow-up';
import { actionItems } from '@forum/core/features/meetings/actions/tables';
import { MINUTE_MS } from '@forum/core/time/plain-date';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useNow } from '@/data/use-now';
import { useRows } from '@/data/use-rows';
import { ActionItemsSection } from './action-items-section';

/** A completed item stays in view this long, so that a mistaken tap can be undone. */
const UNDO_WINDOW_MS = 2 * MINUTE_MS;

export function MyActionsSection(): ReactElement {
  const now = useNow();
  const myItems = useRows(actionItems, { ownerId: useSync().memberId });
  const items = myItems.filter(({ doneAt }) => doneAt === null || now - Date.parse(doneAt) < UNDO_WINDOW_MS);
  return <ActionItemsSection title="My action items" items={sortByDueDate(items)} rowDetail="meeting" />;
}
