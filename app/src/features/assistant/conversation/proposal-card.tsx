import { confirmProposal, dismissProposal } from '@forum/core/features/assistant/conversation';
import { describePriority } from '@forum/core/features/assistant/execute-intent';
import type { Intent } from '@forum/core/features/assistant/intent';
import type { AssistantExchange } from '@forum/core/features/assistant/tables';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useAction } from '@/data/use-action';
import { useTimeZone } from '@/data/use-now';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row, Stack } from '@/ui/layout';
import { Text, TextSlot } from '@/ui/text';

const QUESTIONS: Record<Intent['type'], string> = {
  'add-parking-item': 'Add this to the parking lot?',
  remember: 'Remember this?',
  'show-next-meeting': 'Show your next meeting?',
  'start-check-in': 'Start your check-in?',
  'list-action-items': 'List your action items?',
  'show-balance': 'Show what you owe?',
};

export function ProposalCard({ exchange, proposal }: { exchange: AssistantExchange; proposal: Intent }): ReactElement {
  const sync = useSync();
  const timeZone = useTimeZone();
  const confirmation = useAction(() => confirmProposal(sync, exchange, timeZone));
  const dismissal = useAction(() => dismissProposal(sync, exchange));

  return (
    <Card>
      <Stack gap="xs">
        <Text weight="semibold">{QUESTIONS[proposal.type]}</Text>
        {proposal.type === 'remember' && <TextSlot>{proposal.fact}</TextSlot>}
        {proposal.type === 'add-parking-item' && (
          <>
            <TextSlot>{proposal.text}</TextSlot>
            <Text variant="small" tone="muted">
              {describePriority(proposal)} · Your forum will see it
            </Text>
          </>
        )}
      </Stack>
      <Row gap="sm">
        <Button compact label="Confirm" busy={confirmation.isBusy} onPress={confirmation.run} />
        <Button compact variant="secondary" label="No, thanks" onPress={dismissal.run} />
      </Row>
    </Card>
  );
}
