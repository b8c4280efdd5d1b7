import { canOpenSheet } from '@forum/core/features/deep-dives/permissions';
import type { NoteTarget } from '@forum/core/features/deep-dives/sheet';
import { deepDives, type DeepDive } from '@forum/core/features/deep-dives/tables';
import { useLocalSearchParams } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Telescope from 'lucide-react-native/icons/telescope';
import { useState, type ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useRow } from '@/data/use-row';
import { EmptyState } from '@/ui/empty-state';
import { IconText } from '@/ui/icon-text';
import { LoadingBoundary } from '@/ui/loading-boundary';
import { PendingMarker } from '@/ui/pending-marker';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { DeepDiveMenu } from './deep-dive-menu';
import { NoteEditor } from './note-editor';
import { PlanDetails } from './plan-details';
import { PreparationSheet } from './preparation-sheet';

interface NoteEdit {
  /** As it was when the editor opened, which fixes who can read the note. */
  deepDive: DeepDive;
  target: NoteTarget;
}

function DeepDiveContent({
  deepDiveId,
  onEdit,
}: {
  deepDiveId: string;
  onEdit: (edit: NoteEdit) => void;
}): ReactElement {
  const { memberId } = useSync();
  const deepDive = useRow(deepDives, deepDiveId);
  if (!deepDive) {
    return (
      <EmptyState
        icon={Telescope}
        title="Deep dive not found"
        message="It was deleted, or it has not reached this device yet."
        action={{ label: 'See all deep dives', href: '/deep-dives', linkMode: 'dismissTo' }}
      />
    );
  }
  return (
    <>
      <Text variant="title" selectable style={{ paddingTop: spacing.lg }}>
        {deepDive.topic}
      </Text>
      <PendingMarker pending={deepDive.pending}>
        <PlanDetails deepDive={deepDive} />
      </PendingMarker>
      {canOpenSheet(deepDive, memberId) ? (
        <PreparationSheet deepDive={deepDive} onEdit={(target) => onEdit({ deepDive, target })} />
      ) : (
        <IconText icon={LockKeyhole}>Only the presenter and the coach can read the preparation sheet.</IconText>
      )}
    </>
  );
}

export function DeepDiveScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Held here, so that typed text stays on screen if the member loses access to the sheet meanwhile.
  const [noteEdit, setNoteEdit] = useState<NoteEdit | null>(null);
  return (
    <Screen
      header="compact"
      title="Deep dive"
      back={{ label: 'Deep dives', href: '/deep-dives' }}
      actions={
        <LoadingBoundary>
          <DeepDiveMenu deepDiveId={id} />
        </LoadingBoundary>
      }
    >
      <DeepDiveContent deepDiveId={id} onEdit={setNoteEdit} />
      {noteEdit && <NoteEditor {...noteEdit} onClose={() => setNoteEdit(null)} />}
    </Screen>
  );
}
