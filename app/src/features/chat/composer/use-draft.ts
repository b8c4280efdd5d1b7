import { useDeviceValue } from '@/data/use-device-value';

export function useDraftText(threadId: string): [string, (text: string) => void] {
  return useDeviceValue(`chat/draft/${threadId}`, '');
}

/** The message that the draft replies to. It is stored apart from the text, so typing does not render the thread. */
export function useDraftReplyId(threadId: string): [string | null, (messageId: string | null) => void] {
  return useDeviceValue<string | null>(`chat/reply/${threadId}`, null);
}
