import { meetingMinutes, type Minutes } from '@forum/core/features/meetings/minutes/tables';
import { useRows } from '@/data/use-rows';

export function useMinutes(meetingId: string): Minutes | undefined {
  return useRows(meetingMinutes, { meetingId })[0];
}
