import { editSharedUpdate, shareUpdate } from '@forum/core/features/updates/commands';
import type { UpdateContent } from '@forum/core/features/updates/content';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useSync, useSyncStatus } from '@/data/sync-context';
import { useAction } from '@/data/use-action';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { useToast } from '@/ui/toast';
import { UpdateArticle } from '../reading/update-article';

const VARIANTS = {
  share: {
    command: shareUpdate,
    title: 'Share this update?',
    message:
      'Everyone in your forum can read it, including members who join later. You can edit or unshare it at any time.',
    submitLabel: 'Share with the forum',
    confirmation: 'Shared with your forum',
  },
  edit: {
    command: editSharedUpdate,
    title: 'Save your changes?',
    message: 'Your forum will read this version, marked as edited.',
    submitLabel: 'Save for the forum',
    confirmation: 'Changes saved',
  },
};

/** Fixed when the sheet opens, so that the forum gets exactly what the member reviewed. */
export interface ShareRequest {
  kind: keyof typeof VARIANTS;
  month: string;
  content: UpdateContent;
}

export function ShareSheet({ request, onClose }: { request: ShareRequest; onClose: () => void }): ReactElement {
  const sync = useSync();
  const showToast = useToast();
  const isOffline = useSyncStatus(({ connection }) => connection !== 'online');
  const { kind, month, content } = request;
  const { command, title, message, submitLabel, confirmation } = VARIANTS[kind];
  const submitAction = useAction(async () => {
    await sync.execute(command, { month, content });
    onClose();
    showToast({ title: isOffline ? 'It will reach your forum when you reconnect' : confirmation });
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={submitLabel} busy={submitAction.isBusy} onPress={submitAction.run} />}
    >
      <Notice icon={Users} message={message} />
      <UpdateArticle content={content} />
    </Sheet>
  );
}
