import type { MediaItem } from '@forum/core/features/media/tables';
import { formatDate, formatTime } from '@forum/core/time/format';
import { getPlainDate } from '@forum/core/time/plain-date';
import { useMemberName } from '@/data/use-members';
import { useTimeZone } from '@/data/use-now';
import { getItemName } from './vault-text';

interface ItemDescription {
  uploaderName: string;
  dateText: string;
  /** The item's name for screen readers. */
  label: string;
}

export function useDescribeItem(): (item: MediaItem) => ItemDescription {
  const getMemberName = useMemberName();
  const timeZone = useTimeZone();
  return (item) => {
    const uploaderName = getMemberName(item.uploaderId);
    const dateText = `${formatDate(getPlainDate(item.createdAt, timeZone))}, ${formatTime(item.createdAt, timeZone)}`;
    return { uploaderName, dateText, label: `${getItemName(item)}, ${uploaderName}, ${dateText}` };
  };
}
