import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  DEFAULT_FILTER,
  filterItems,
  getQuadrant,
  isItemOverdue,
  listDueItems,
  QUADRANTS,
  sortByPriority,
  UNASSIGNED,
} from './matrix';
import { PARKING_STATUSES } from './tables';

const TODAY = '2027-02-12';

function buildItem(values) {
  return { isUrgent: false, isImportant: false, status: 'open', assigneeId: null, dueDate: null, ...values };
}

test.each([
  [true, true, 'discuss'],
  [false, true, 'schedule'],
  [true, false, 'delegate'],
  [false, false, 'someday'],
])('isUrgent=%s and isImportant=%s give the quadrant %s', (isUrgent, isImportant, expected) => {
  expect(getQuadrant({ isUrgent, isImportant })).toBe(expected);
});

test('the quadrants partition the unresolved items', () => {
  const itemArbitrary = fc
    .record({ isUrgent: fc.boolean(), isImportant: fc.boolean(), status: fc.constantFrom(...PARKING_STATUSES) })
    .map(buildItem);
  const property = fc.property(fc.array(itemArbitrary), (items) => {
    const shownItems = QUADRANTS.flatMap((quadrant) => filterItems(items, { ...DEFAULT_FILTER, quadrant }));
    for (const item of items) {
      const expectedCount = ['open', 'in_progress'].includes(item.status) ? 1 : 0;
      expect(shownItems.filter((shown) => shown === item)).toHaveLength(expectedCount);
    }
  });
  fc.assert(property, { seed: 11 });
});

test('items are sorted by resolution, then quadrant, then due date', () => {
  const expected = [
    buildItem({ isImportant: true, dueDate: '2027-02-01' }),
    buildItem({ isImportant: true, dueDate: '2027-03-01' }),
    buildItem({ isImportant: true }),
    buildItem({ isUrgent: true, dueDate: '2027-01-01' }),
    buildItem({ isUrgent: true, isImportant: true, status: 'done' }),
  ];

  expect(sortByPriority([...expected].reverse())).toEqual(expected);
});

test('the unassigned filter selects items without an assignee', () => {
  const items = [buildItem({ assigneeId: 'nora' }), buildItem({})];

  expect(filterItems(items, { ...DEFAULT_FILTER, assignee: UNASSIGNED })).toEqual([items[1]]);
});

test('due items are the unresolved ones that are overdue or due within seven days', () => {
  const items = ['2027-02-20', '2027-02-19', null, '2026-12-01'].map((dueDate) => buildItem({ dueDate }));
  const doneItem = buildItem({ dueDate: TODAY, status: 'done' });

  expect(listDueItems([...items, doneItem], TODAY).map(({ dueDate }) => dueDate)).toEqual(['2026-12-01', '2027-02-19']);
});

test.each([
  [{ dueDate: '2027-02-11' }, true],
  [{ dueDate: TODAY }, false],
  [{ dueDate: '2027-02-11', status: 'dropped' }, false],
])('isItemOverdue(%o) is %s', (values, expected) => {
  expect(isItemOverdue(buildItem(values), TODAY)).toBe(expected);
});
