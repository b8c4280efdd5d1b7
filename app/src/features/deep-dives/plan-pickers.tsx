import { moveDeepDive, setConfidentiality } from '@forum/core/features/deep-dives/commands';
import { buildPlacementArgs } from '@forum/core/features/deep-dives/planning';
import { shareSheetWithCoach } from '@forum/core/features/deep-dives/sheet';
import type { DeepDive } from '@forum/core/features/deep-dives/tables';
import { useState, type ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useAction, useExecute } from '@/data/use-action';
import { useMemberOptions } from '@/features/meetings/use-member-options';
import { Button } from '@/ui/button';
import { OptionList } from '@/ui/option-list';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { ConfidentialityOptions } from './confidentiality-options';
import { useMeetingOptions } from './use-meeting-options';

interface PickerProps {
  deepDive: DeepDive;
  onClose: () => void;
}

/** Needs a second press to save, because a wrong choice would disclose the sheet. */
export function CoachPicker({ deepDive, onClose }: PickerProps): ReactElement {
  const sync = useSync();
  const options = useMemberOptions('No coach').filter(({ value }) => value !== deepDive.presenterId);
  const [coachId, setCoachId] = useState(deepDive.coachId);
  const save = useAction(async () => {
    await shareSheetWithCoach(sync, deepDive.id, coachId);
    onClose();
  });
  return (
    <Sheet
      title="Your coach"
      onClose={onClose}
      footer={<Button label="Save coach" busy={save.isBusy} onPress={save.run} />}
    >
      <Text tone="muted">
        Your coach can read and edit the whole preparation sheet. A previous coach no longer sees it.
      </Text>
      <OptionList label="Coach" options={options} value={coachId} onChange={setCoachId} />
    </Sheet>
  );
}

export function MeetingPicker({ deepDive, onClose }: PickerProps): ReactElement {
  const sync = useSync();
  const options = useMeetingOptions();
  const move = useAction(async (meetingId: string) => {
    await sync.execute(moveDeepDive, { id: deepDive.id, ...(await buildPlacementArgs(sync, deepDive, meetingId)) });
    onClose();
  });
  return (
    <Sheet title="Which meeting?" onClose={onClose}>
      {options.length > 0 ? (
        <OptionList label="Meeting" options={options} value={deepDive.meetingId ?? undefined} onChange={move.run} />
      ) : (
        <Text tone="muted">No meeting lies ahead. Schedule one under Meetings, then come back.</Text>
      )}
    </Sheet>
  );
}

export function ConfidentialityPicker({ deepDive, onClose }: PickerProps): ReactElement {
  const execute = useExecute();

  async function chooseLevel(confidentiality: DeepDive['confidentiality']): Promise<void> {
    if (await execute(setConfidentiality, { id: deepDive.id, confidentiality })) onClose();
  }

  return (
    <Sheet title="How confidential is it?" onClose={onClose}>
      <ConfidentialityOptions value={deepDive.confidentiality} onChange={chooseLevel} />
    </Sheet>
  );
}
