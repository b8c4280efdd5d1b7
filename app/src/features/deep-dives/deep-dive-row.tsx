import { CONFIDENTIALITY_TEXTS } from '@forum/core/features/deep-dives/labels';
import type { DeepDive } from '@forum/core/features/deep-dives/tables';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { MemberAvatar } from '@/features/forum/member-avatar';
import { useShortName } from '@/features/meetings/use-short-name';
import { IconText } from '@/ui/icon-text';
import { ListRow } from '@/ui/list-row';
import { PendingMarker } from '@/ui/pending-marker';
import { Text } from '@/ui/text';

export function DeepDiveRow({ deepDive }: { deepDive: DeepDive }): ReactElement {
  const getShortName = useShortName();
  const { id, topic, presenterId, coachId, confidentiality, pending } = deepDive;
  return (
    <PendingMarker pending={pending}>
      <ListRow
        href={`/deep-dives/${id}`}
        leading={<MemberAvatar memberId={presenterId} />}
        title={topic}
        subtitle={
          <>
            <Text variant="small" tone="muted">
              Presenter: {getShortName(presenterId)} · {coachId ? `Coach: ${getShortName(coachId)}` : 'No coach'}
            </Text>
            <IconText icon={Shield}>{CONFIDENTIALITY_TEXTS[confidentiality].label}</IconText>
          </>
        }
      />
    </PendingMarker>
  );
}
