import { clearConversation } from '@forum/core/features/assistant/commands';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { useConfirm } from '@/ui/confirm';
import { Menu } from '@/ui/menu';
import { Sheet } from '@/ui/sheet';
import { AI_DISCLOSURE_TITLE, AiDisclosure } from './ai-disclosure';

export function AssistantMenu(): ReactElement {
  const execute = useExecute();
  const requestConfirmation = useConfirm();
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);

  async function confirmAndClear(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear this conversation?',
      message: 'It goes from all your devices. Your memory list stays.',
      confirmLabel: 'Clear',
      destructive: true,
    });
    if (isConfirmed) await execute(clearConversation, {});
  }

  return (
    <>
      <Menu
        label="Assistant options"
        items={[
          { label: AI_DISCLOSURE_TITLE, icon: ShieldCheck, onPress: () => setIsDisclosureOpen(true) },
          { label: 'Clear conversation', icon: Trash, destructive: true, onPress: confirmAndClear },
        ]}
      />
      <Sheet title={AI_DISCLOSURE_TITLE} visible={isDisclosureOpen} onClose={() => setIsDisclosureOpen(false)}>
        <AiDisclosure />
      </Sheet>
    </>
  );
}
