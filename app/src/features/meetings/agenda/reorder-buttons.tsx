import { moveAgendaItem } from '@forum/core/features/meetings/agenda/commands';
import type { AgendaItem } from '@forum/core/features/meetings/agenda/tables';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useRef, type ReactElement } from 'react';
import type { View } from 'react-native';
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
  const upButtonRef = useRef<View>(null);
  const downButtonRef = useRef<View>(null);

  function moveItem(toIndex: number): Promise<boolean> {
    // At either end the pressed button becomes disabled, and would drop the keyboard's focus.
    if (toIndex === 0) downButtonRef.current?.focus();
    if (toIndex === itemCount - 1) upButtonRef.current?.focus();
    return execute(moveAgendaItem, { id: item.id, toIndex });
  }

  return (
    <Row>
      <IconButton
        ref={upButtonRef}
        label={`Move ${item.title} up`}
        icon={ChevronUp}
        disabled={index === 0}
        onPress={() => moveItem(index - 1)}
      />
      <IconButton
        ref={downButtonRef}
        label={`Move ${item.title} down`}
        icon={ChevronDown}
        disabled={index === itemCount - 1}
        onPress={() => moveItem(index + 1)}
      />
    </Row>
  );
}
