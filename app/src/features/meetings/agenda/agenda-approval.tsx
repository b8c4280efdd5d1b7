import { approveAgenda } from '@forum/core/features/meetings/agenda/commands';
import type { Meeting } from '@forum/core/features/meetings/tables';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { useIsModerator } from '@/data/use-forum';
import { Button } from '@/ui/button';
import { IconText } from '@/ui/icon-text';

export function AgendaApproval({ meeting }: { meeting: Meeting }): ReactElement {
  const { id: meetingId, agendaRevision } = meeting;
  const execute = useExecute();
  const isModerator = useIsModerator();
  if (meeting.isAgendaApproved)
    return (
      <IconText icon={Check} tone="positive">
        Approved by the Moderator
      </IconText>
    );
  if (!isModerator) return <IconText icon={CircleDashed}>Draft until the Moderator approves</IconText>;
  return (
    <Button
      variant="secondary"
      compact
      icon={Check}
      label="Approve agenda"
      onPress={() => execute(approveAgenda, { meetingId, agendaRevision })}
    />
  );
}
