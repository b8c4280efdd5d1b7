import { createContext } from 'react';
import { useRequiredContext } from '@/ui/use-required-context';

export interface MessageActions {
  openMenu: (messageId: string) => void;
  openPhoto: (messageId: string) => void;
  showMessage: (messageId: string) => void;
}

export const MessageActionsContext = createContext<MessageActions | null>(null);

export function useMessageActions(): MessageActions {
  return useRequiredContext(MessageActionsContext, 'MessageActionsProvider');
}
