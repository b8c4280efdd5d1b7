import { findActions } from '@forum/core/features/meetings/minutes/find-actions';
import type { Meeting } from '@forum/core/features/meetings/tables';
import { capitalizeFirstWord } from '@forum/core/text/capitalize-first-word';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useMatchAnchor } from '@/features/search/search-match';
import { Button } from '@/ui/button';
import { Divider } from '@/ui/divider';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { ScrollTarget } from '@/ui/scroll-target';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { useShortName } from '../use-short-name';
import { LockMinutesButton } from './lock-minutes-button';
import { MinutesCard } from './minutes-card';
import { MinutesWorkspace } from './minutes-workspace';
import { UnsavedTextNotice } from './unsaved-text-notice';
import { useMinutes } from './use-minutes';
import { useMinutesEditor } from './use-minutes-editor';
import { useNamedMembers } from './use-named-members';

function DetectedActions({ body }: { body: string }): ReactElement | null {
  const getShortName = useShortName();
  const actions = findActions(body, useNamedMembers());
  if (actions.length === 0) return null;
  return (
    <>
      <Divider />
      <Text variant="small" tone="muted">
        {actions.length} action {actions.length === 1 ? 'item' : 'items'} detected
      </Text>
      {actions.map(({ text, ownerId }, index) => (
        <Row key={index} gap="sm">
          <Icon icon={CornerDownRight} size="sm" />
          <Text grow weight="medium">
            {capitalizeFirstWord(text)}
          </Text>
          <Text variant="small" tone={ownerId ? 'muted' : 'warning'}>
            {ownerId ? getShortName(ownerId) : 'No owner yet'}
          </Text>
        </Row>
      ))}
    </>
  );
}

function MinutesPreview({ meeting }: { meeting: Meeting }): ReactElement {
  const body = useMinutes(meeting.id)?.body ?? '';
  const href = `/meetings/${meeting.id}/minutes` as const;
  const isEmpty = body.trim() === '';
  return (
    <Section title="Minutes" action={isEmpty ? undefined : { label: 'Edit', accessibilityLabel: 'Edit minutes', href }}>
      <UnsavedTextNotice meeting={meeting} />
      {isEmpty ? (
        <Button variant="secondary" icon={PenLine} label="Write minutes" href={href} />
      ) : (
        <>
          <MinutesCard body={body}>
            <DetectedActions body={body} />
          </MinutesCard>
          <LockMinutesButton meeting={meeting} />
        </>
      )}
    </Section>
  );
}

function InlineMinutesEditor({ meeting }: { meeting: Meeting }): ReactElement {
  const editor = useMinutesEditor(meeting.id);
  const workspace = <MinutesWorkspace meeting={meeting} editor={editor} />;
  // A line inside a text input cannot be measured, so a search result opens at the input's top.
  return useMatchAnchor() && editor.canWrite ? <ScrollTarget>{workspace}</ScrollTarget> : workspace;
}

/** A laptop edits the minutes in place. A phone previews them, and edits them on their own screen. */
export function DraftMinutesSection({ meeting }: { meeting: Meeting }): ReactElement {
  return useIsLaptop() ? <InlineMinutesEditor meeting={meeting} /> : <MinutesPreview meeting={meeting} />;
}
