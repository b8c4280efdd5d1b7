import type { Quadrant } from '@forum/core/features/parking-lot/matrix';
import { PARKING_STATUSES, type ParkingStatus } from '@forum/core/features/parking-lot/tables';

export const QUADRANT_LABELS: Record<Quadrant, { label: string; description: string }> = {
  discuss: { label: 'Discuss next', description: 'Urgent, important' },
  schedule: { label: 'Schedule', description: 'Not urgent, important' },
  delegate: { label: 'Delegate', description: 'Urgent, not important' },
  someday: { label: 'Someday', description: 'Not urgent, not important' },
};

export const STATUS_LABELS: Record<ParkingStatus, string> = {
  open: 'Open',
  in_progress: 'In progress',
  done: 'Done',
  dropped: 'Dropped',
};

export const STATUS_OPTIONS = PARKING_STATUSES.map((status) => ({ value: status, label: STATUS_LABELS[status] }));
