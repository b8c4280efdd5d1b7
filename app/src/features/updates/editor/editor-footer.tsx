import { findSharingError } from '@forum/core/features/updates/sharing-rules';
import Check from 'lucide-react-native/icons/check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { OrganizeButton } from '@/features/assistant/organize/organize-button';
import { Button } from '@/ui/button';
import { IconText } from '@/ui/icon-text';
import { Row, Stack } from '@/ui/layout';
import { useToast } from '@/ui/toast';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { useDescribeSharing } from '../reading/use-describe-sharing';
import { ShareSheet, type ShareRequest } from './share-sheet';
import type { UpdateEditor } from './use-update-editor';

function AudienceNote({ editor: { shared, hasUnsharedEdits } }: { editor: UpdateEditor }): ReactElement {
  const describeSharing = useDescribeSharing();
  if (!shared) return <IconText icon={LockKeyhole}>Private until you share it with your forum</IconText>;
  if (hasUnsharedEdits) return <IconText icon={LockKeyhole}>Changes are private until you save</IconText>;
  return <IconText icon={Check}>{shared.pending ? 'On its way to your forum' : describeSharing(shared)}</IconText>;
}

export function EditorFooter({ editor }: { editor: UpdateEditor }): ReactElement {
  const isLaptop = useIsLaptop();
  const showToast = useToast();
  const { memberId } = useSync();
  const [shareRequest, setShareRequest] = useState<ShareRequest | null>(null);
  const { month, content, shared } = editor;

  function openShareSheet(): void {
    const message = findSharingError(editor.values, editor.conflicts);
    if (message) showToast({ title: 'Not ready to share', message });
    else setShareRequest({ kind: shared ? 'edit' : 'share', month, content });
  }

  const FooterLayout = isLaptop ? Row : Stack;
  return (
    <FooterLayout gap="md">
      <Row grow={isLaptop} justify={isLaptop ? 'start' : 'center'}>
        <AudienceNote editor={editor} />
      </Row>
      <Row gap="md">
        <OrganizeButton editor={editor} />
        {shared && !editor.hasUnsharedEdits ? (
          <Button variant="secondary" label="View as shared" grow={!isLaptop} href={`/updates/${month}/${memberId}`} />
        ) : (
          <Button label={shared ? 'Save changes' : 'Share'} grow={!isLaptop} onPress={openShareSheet} />
        )}
      </Row>
      {shareRequest && <ShareSheet request={shareRequest} onClose={() => setShareRequest(null)} />}
    </FooterLayout>
  );
}
