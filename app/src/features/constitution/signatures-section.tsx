import { constitutionSignatures } from '@forum/core/features/constitution/tables';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useMemberName, useMembers } from '@/data/use-members';
import { useRows } from '@/data/use-rows';
import { MemberAvatar } from '@/features/forum/member-avatar';
import { Group } from '@/ui/group';
import { IconText } from '@/ui/icon-text';
import { ListRow } from '@/ui/list-row';
import { PendingMarker } from '@/ui/pending-marker';
import { Section } from '@/ui/section';
import { useFormatDay } from './use-format-day';

/** The current version lists the active members. An earlier one lists those who signed it, former members included. */
export function SignaturesSection({ versionId, isCurrent }: { versionId: string; isCurrent: boolean }): ReactElement {
  const getMemberName = useMemberName();
  const formatDay = useFormatDay();
  const activeMemberIds = useMembers().map(({ id }) => id);
  const signatures = new Map(useRows(constitutionSignatures, { versionId }).map((row) => [row.memberId, row]));
  const memberIds = isCurrent ? activeMemberIds : [...signatures.keys()];
  const signedCount = memberIds.filter((memberId) => signatures.has(memberId)).length;

  function renderMember(memberId: string): ReactElement {
    const signature = signatures.get(memberId);
    const signedLabel = signature && (
      <IconText icon={Check} tone="positive">
        Signed {formatDay(signature.signedAt)}
      </IconText>
    );
    return (
      <PendingMarker key={memberId} pending={signature?.pending}>
        <ListRow
          leading={<MemberAvatar memberId={memberId} size="sm" />}
          title={getMemberName(memberId)}
          trailing={signedLabel ?? 'Not yet'}
        />
      </PendingMarker>
    );
  }

  return (
    <Section title="Signatures" detail={isCurrent && `${signedCount} of ${memberIds.length} signed`}>
      <Group>{memberIds.map(renderMember)}</Group>
    </Section>
  );
}
