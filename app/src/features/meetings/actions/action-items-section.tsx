import type { ActionItem } from '@forum/core/features/meetings/actions/tables';
import type { ComponentProps, ReactElement } from 'react';
import { SearchMatch } from '@/features/search/search-match';
import { Group } from '@/ui/group';
import { Section } from '@/ui/section';
import { ActionItemRow } from './action-item-row';

interface ActionItemsSectionProps {
  title: string;
  items: readonly ActionItem[];
  rowDetail: ComponentProps<typeof ActionItemRow>['detail'];
}

export function ActionItemsSection({ title, items, rowDetail }: ActionItemsSectionProps): ReactElement | null {
  if (items.length === 0) return null;
  const openCount = items.filter(({ doneAt }) => doneAt === null).length;
  return (
    <Section title={title} detail={openCount > 0 ? `${openCount} open` : 'All done'}>
      <Group plain>
        {items.map((item) => (
          <SearchMatch key={item.id} anchor={item.id}>
            <ActionItemRow item={item} detail={rowDetail} />
          </SearchMatch>
        ))}
      </Group>
    </Section>
  );
}
