import { requireAiProvider } from '@forum/core/features/assistant/ai-request';
import { giveAiConsent } from '@forum/core/features/assistant/commands';
import { aiConsents } from '@forum/core/features/assistant/tables';
import { useClient } from '@/data/client-context';
import { useSync } from '@/data/sync-context';
import { useConfirm } from '@/ui/confirm';
import { AI_DISCLOSURE_TITLE, AiDisclosure } from './ai-disclosure';

/**
 * Returns a function to call before each AI request. It resolves to whether the member consents, and asks them if they
 * have not yet. It rejects if the device is offline or AI is not set up.
 */
export function useAuthorizeAiRequest(): () => Promise<boolean> {
  const { session } = useClient();
  const sync = useSync();
  const requestConfirmation = useConfirm();

  return async () => {
    await requireAiProvider(session);
    const [consent] = await sync.listRows(aiConsents);
    if (consent) return true;
    const isConfirmed = await requestConfirmation({
      title: AI_DISCLOSURE_TITLE,
      message: <AiDisclosure />,
      confirmLabel: 'Use AI',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await sync.execute(giveAiConsent, {});
    return isConfirmed;
  };
}
