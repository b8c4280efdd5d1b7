import { useDeviceValue } from '@/data/use-device-value';

interface Draft {
  text: string;
  replyToId?: string;
}

export const EMPTY_DRAFT: Draft = { text: '' };

export function useDraft(threadId: string): [Draft, (draft: Draft) => void] {
  return useDeviceValue(`chat/draft/${threadId}`, EMPTY_DRAFT);
}
