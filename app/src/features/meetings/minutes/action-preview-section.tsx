import { findActions } from '@forum/core/features/meetings/minutes/find-actions';
import { capitalizeFirstWord } from '@forum/core/text/capitalize-first-word';
import type { ReactElement, ReactNode } from 'react';
import { useMemberName } from '@/data/use-members';
import { MemberAvatar } from '@/features/forum/member-avatar';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { describeUnclearMention } from './describe-unclear-mention';
import { useNamedMembers } from './use-named-members';

export function ActionPreviewSection({ body, children }: { body: string; children: ReactNode }): ReactElement {
  const getMemberName = useMemberName();
  const actions = findActions(body, useNamedMembers());
  return (
    <Section title="Action items" detail={`${actions.length} detected`}>
      {actions.length > 0 && (
        <Group plain>
          {actions.map((action, index) => (
            <ListRow
              key={index}
              leading={<MemberAvatar memberId={action.ownerId} size="sm" />}
              title={capitalizeFirstWord(action.text)}
              subtitle={
                action.ownerId ? (
                  getMemberName(action.ownerId)
                ) : (
                  <Text variant="small" tone="warning">
                    {describeUnclearMention(action, getMemberName) ?? 'No owner yet'}
                  </Text>
                )
              }
            />
          ))}
        </Group>
      )}
      <Text variant="small" tone="muted">
        {actions.length > 0
          ? 'These appear on each owner’s Home once the Moderator locks the minutes.'
          : 'Start a line with “Action:” or “[\u00a0]”, and name its owner with @.'}
      </Text>
      {children}
    </Section>
  );
}
