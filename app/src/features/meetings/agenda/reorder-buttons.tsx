import { moveAgendaItem } from '@forum/core/features/meetings/agenda/commands';
import type { AgendaItem } from '@forum/core/features/meetings/agenda/tables';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';

interface ReorderButtonsProps {
  item: AgendaItem;
  index: number;
  itemCount: number;
}

export function ReorderButtons({ item, index, itemCount }: ReorderButtonsProps): ReactElement {
  const execute = useExecute();
  const moveItem = (toIndex: number): Promise<boolean> => execute(moveAgendaItem, { id: item.id, toIndex });
  return (
    <Row>
      <IconButton
        label={`Move ${item.title} up`}
        icon={ChevronUp}
        disabled={index === 0}
        onPress={() => moveItem(index - 1)}
      />
      <IconButton
        label={`Move ${item.title} down`}
        icon={ChevronDown}
        disabled={index === itemCount - 1}
        onPress={() => moveItem(index + 1)}
      />
    </Row>
  );
}
