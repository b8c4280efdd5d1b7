import { sendAssistantMessage } from '@forum/core/features/assistant/conversation';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { useClient } from '@/data/client-context';
import { useDescribeError, type Failure } from '@/data/failure';
import { useDeviceValue } from '@/data/use-device-value';
import { useTimeZone } from '@/data/use-now';
import { useAuthorizeAiRequest } from '../use-authorize-ai-request';
import { useRequestStore } from './use-request-store';

export interface MessageDraft {
  text: string;
  setText: (text: string) => void;
  /** The message that awaits its reply. */
  pendingMessage: string | null;
  failure: Failure | null;
  dismissFailure: () => void;
  sendDraft: () => Promise<void>;
  /** Sends `message` and leaves the typed text as it is. */
  sendShortcut: (message: string) => Promise<void>;
}

function joinLines(...texts: string[]): string {
  return texts.filter(Boolean).join('\n');
}

/** The stored draft starts with the pending message until it is answered, so no failure or restart loses it. */
export function useMessageDraft(): MessageDraft {
  const { session } = useClient();
  const timeZone = useTimeZone();
  const describeError = useDescribeError();
  const authorizeAiRequest = useAuthorizeAiRequest();
  const [storedText, setStoredText] = useDeviceValue('assistant/draft', '');
  const requestStore = useRequestStore();
  const { pendingMessage, failure } = useStore(requestStore);
  const text = pendingMessage === null ? storedText : storedText.slice(pendingMessage.length + 1);

  function setText(nextText: string): void {
    requestStore.setState({ unsentText: nextText });
    setStoredText(joinLines(pendingMessage ?? '', nextText));
  }

  async function sendMessage(message: string, remainingText: string): Promise<void> {
    if (message === '' || pendingMessage !== null) return;
    setStoredText(joinLines(message, remainingText));
    requestStore.setState({ pendingMessage: message, unsentText: remainingText, failure: null });
    try {
      const reply = await sendAssistantMessage(session, message, { timeZone, authorizeAiRequest });
      if (!reply) return;
      setStoredText(requestStore.getState().unsentText);
      AccessibilityInfo.announceForAccessibility(reply.text);
      if (reply.links?.[0]?.target === 'check-in') router.dismissTo('/wellness');
    } catch (error) {
      requestStore.setState({ failure: describeError(error) });
    } finally {
      requestStore.setState({ pendingMessage: null });
    }
  }

  return {
    text,
    setText,
    pendingMessage,
    failure,
    dismissFailure: () => requestStore.setState({ failure: null }),
    sendDraft: () => sendMessage(text.trim(), ''),
    sendShortcut: (message) => sendMessage(message, text),
  };
}
