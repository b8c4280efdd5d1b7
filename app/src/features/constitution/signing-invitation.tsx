import { getCurrentVersionId, getLastSignedVersionId } from '@forum/core/features/constitution/signatures';
import { constitutionSignatures } from '@forum/core/features/constitution/tables';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useDeviceValue } from '@/data/use-device-value';
import { useIsModerator } from '@/data/use-forum';
import { useMembers } from '@/data/use-members';
import { useRows } from '@/data/use-rows';
import { PromptCard } from '@/ui/prompt-card';

const UNPUBLISHED_VERSION_ID = 'unpublished';

const INVITATIONS = {
  publish: {
    title: 'Agree on a constitution',
    message: 'We wrote a text for you to start from.',
    label: 'Read the text',
  },
  sign: {
    title: 'Our constitution',
    message: 'Read what we promise each other.',
    label: 'Read and sign',
  },
  signAgain: {
    title: 'Our constitution has changed',
    message: 'See what is new since you signed.',
    label: 'Read and sign',
  },
};

/** Home's invitation. Dismissing it hides it on this device until the next version. */
export function SigningInvitation(): ReactElement | null {
  const signatures = useRows(constitutionSignatures);
  const currentId = getCurrentVersionId(signatures) ?? UNPUBLISHED_VERSION_ID;
  const signedId = getLastSignedVersionId(signatures, useSync().memberId);
  const isModerator = useIsModerator();
  const memberCount = useMembers().length;
  const [dismissedId, setDismissedId] = useDeviceValue('constitution/dismissed-version', '');

  const isPublished = currentId !== UNPUBLISHED_VERSION_ID;
  const isInvited = isPublished ? signedId !== currentId : isModerator && memberCount > 1;
  if (!isInvited || dismissedId === currentId) return null;

  const signingInvitation = signedId === undefined ? INVITATIONS.sign : INVITATIONS.signAgain;
  const { label, ...texts } = isPublished ? signingInvitation : INVITATIONS.publish;
  return (
    <PromptCard
      {...texts}
      action={{ label, href: '/constitution' }}
      dismissal={{ label: 'Not now', onPress: () => setDismissedId(currentId) }}
    />
  );
}
