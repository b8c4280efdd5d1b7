import { isUnresolved } from '@forum/core/features/parking-lot/item-rules';
import { DEFAULT_FILTER, filterItems } from '@forum/core/features/parking-lot/matrix';
import { parkingItems } from '@forum/core/features/parking-lot/tables';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { useState, type ReactElement } from 'react';
import { useRows } from '@/data/use-rows';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import type { Option } from '@/ui/option';
import { Screen } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { AddItemSheet } from './add-item-sheet';
import { FilterBar } from './filter-bar';
import { ItemGroup } from './item-group';
import { Matrix } from './matrix';

type ViewName = 'matrix' | 'list';

const VIEW_OPTIONS: Option<ViewName>[] = [
  { value: 'matrix', label: 'Matrix', icon: LayoutGrid },
  { value: 'list', label: 'List', icon: List },
];

export function ParkingLotScreen(): ReactElement {
  const isLaptop = useIsLaptop();
  const allItems = useRows(parkingItems);
  const [view, setView] = useState<ViewName>('matrix');
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const [isFilterBarOpen, setIsFilterBarOpen] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const openCount = allItems.filter(isUnresolved).length;

  function toggleFilterBar(): void {
    setIsFilterBarOpen(!isFilterBarOpen);
    setFilter(DEFAULT_FILTER);
  }

  function renderItems(): ReactElement {
    if (allItems.length === 0) {
      const message = 'Keep ideas and issues here between meetings, so the forum can decide what to take up next.';
      return <EmptyState icon={SquareParking} title="Nothing parked yet" message={message} />;
    }
    if (view === 'matrix') {
      return <Matrix items={filterItems(allItems, isFilterBarOpen ? { ...filter, quadrant: null } : DEFAULT_FILTER)} />;
    }
    const items = filterItems(allItems, filter);
    if (items.length > 0) return <ItemGroup items={items} />;
    const showAll = (): void => setFilter({ ...DEFAULT_FILTER, status: 'any' });
    return <EmptyState title="No items match" action={{ label: 'Show all', variant: 'secondary', onPress: showAll }} />;
  }

  const addButton = <Button icon={Plus} label="Add an item" compact={isLaptop} onPress={() => setIsAdding(true)} />;
  return (
    <Screen
      title="Parking lot"
      status={`${openCount} open ${openCount === 1 ? 'item' : 'items'}`}
      back={{ label: 'Home', href: '/' }}
      width="wide"
      gap="md"
      actions={
        <>
          {view === 'matrix' && allItems.length > 0 && (
            <IconButton label="Filter" icon={ListFilter} aria-expanded={isFilterBarOpen} onPress={toggleFilterBar} />
          )}
          {isLaptop && addButton}
        </>
      }
      footer={!isLaptop && addButton}
    >
      {allItems.length > 0 && <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />}
      {(view === 'list' || isFilterBarOpen) && (
        <FilterBar filter={filter} onChange={setFilter} hasQuadrantFilter={view === 'list'} />
      )}
      {renderItems()}
      {isAdding && <AddItemSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
