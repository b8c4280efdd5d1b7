import { isOpenOrJustDone, sortByDueDate } from '@forum/core/features/meetings/actions/follow-up';
import { actionItems } from '@forum/core/features/meetings/actions/tables';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useRows } from '@/data/use-rows';
import { useCurrentInstant } from '../use-current-instant';
import { ActionItemsSection } from './action-items-section';

export function MyActionsSection(): ReactElement {
  const now = useCurrentInstant();
  const myItems = useRows(actionItems, { ownerId: useSync().memberId });
  const items = myItems.filter((item) => isOpenOrJustDone(item, now));
  return <ActionItemsSection title="My action items" items={sortByDueDate(items)} rowDetail="meeting" />;
}
