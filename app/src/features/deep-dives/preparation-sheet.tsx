import { SECTION_PROMPTS, SECTION_TITLES } from '@forum/core/features/deep-dives/labels';
import {
  getSheetPeerId,
  shareSheetWithCoach,
  sortRevisions,
  type NoteTarget,
} from '@forum/core/features/deep-dives/sheet';
import {
  noteRevisions,
  SHEET_SECTIONS,
  type DeepDive,
  type NoteRevision,
  type SheetSection,
} from '@forum/core/features/deep-dives/tables';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useAction } from '@/data/use-action';
import { useRows } from '@/data/use-rows';
import { useShortName } from '@/features/meetings/use-short-name';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { IconText } from '@/ui/icon-text';
import { Row, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { PendingMarker } from '@/ui/pending-marker';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

interface NotesSectionProps {
  section: SheetSection;
  revisions: readonly NoteRevision[];
  onEdit: (target: NoteTarget) => void;
}

function NotesSection({ section, revisions, onEdit }: NotesSectionProps): ReactElement {
  const getShortName = useShortName();
  const title = SECTION_TITLES[section];

  function renderRevision(revision: NoteRevision): ReactElement {
    const isConcurrent = revisions.some((other) => other !== revision && other.noteId === revision.noteId);
    return (
      <PendingMarker key={revision.id} pending={revision.pending}>
        <ListRow
          title={<Text>{revision.text}</Text>}
          subtitle={
            <Text variant="small" tone="muted">
              {getShortName(revision.authorId)}
              {isConcurrent && <Text tone="warning"> · Edited at the same time. Each version is kept.</Text>}
            </Text>
          }
          onPress={() => onEdit({ section, base: revision })}
        />
      </PendingMarker>
    );
  }

  return (
    <Section
      title={title}
      action={{ label: 'Add', accessibilityLabel: `Add to ${title}`, icon: Plus, onPress: () => onEdit({ section }) }}
    >
      {revisions.length > 0 ? (
        <Group>{sortRevisions(revisions).map(renderRevision)}</Group>
      ) : (
        <Text tone="muted">{SECTION_PROMPTS[section]}</Text>
      )}
    </Section>
  );
}

/** For notes from a device of the presenter that had missed the change of coach. */
function UnsharedNotesNotice({ deepDiveId, coachId }: { deepDiveId: string; coachId: string }): ReactElement {
  const sync = useSync();
  const coachName = useShortName()(coachId);
  const share = useAction(() => shareSheetWithCoach(sync, deepDiveId, coachId));
  return (
    <Notice tone="warning" message={`${coachName} cannot see some notes that were written while the coach changed.`}>
      <Row>
        <Button variant="text" compact label={`Share them with ${coachName}`} onPress={share.run} />
      </Row>
    </Notice>
  );
}

export function PreparationSheet({
  deepDive,
  onEdit,
}: {
  deepDive: DeepDive;
  onEdit: NotesSectionProps['onEdit'];
}): ReactElement {
  const { id: deepDiveId, coachId } = deepDive;
  const peerId = getSheetPeerId(deepDive, useSync().memberId);
  const getShortName = useShortName();
  const revisions = useRows(noteRevisions, { deepDiveId });
  const hasUnsharedNotes = revisions.some((revision) => revision.coachId !== coachId);
  return (
    <>
      <Stack gap="xs">
        <Text variant="heading" headingLevel={2}>
          Preparation sheet
        </Text>
        <IconText icon={LockKeyhole}>
          {peerId
            ? `Only you and ${getShortName(peerId)} can read this.`
            : 'Only you can read this until you choose a coach.'}
        </IconText>
      </Stack>
      {coachId !== null && hasUnsharedNotes && <UnsharedNotesNotice deepDiveId={deepDiveId} coachId={coachId} />}
      {SHEET_SECTIONS.map((section) => (
        <NotesSection
          key={section}
          section={section}
          revisions={revisions.filter((revision) => revision.section === section)}
          onEdit={onEdit}
        />
      ))}
    </>
  );
}
