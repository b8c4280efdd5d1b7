import { forecastSpeakerStart } from '@forum/core/features/meeting-mode/forecast';
import type { ItemStatus } from '@forum/core/features/meeting-mode/turns';
import { formatTime } from '@forum/core/time/format';
import { clamp } from 'es-toolkit/math/clamp';
import { useState, type ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useMemberName } from '@/data/use-members';
import { useTimeZone } from '@/data/use-now';
import { useShortName } from '@/features/meetings/use-short-name';
import { useConfirm } from '@/ui/confirm';
import { Divider } from '@/ui/divider';
import { Row, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { sizes, spacing } from '@/ui/tokens';
import type { LiveMeeting } from './live-meeting';
import { Speaker } from './speaker';
import { useServerTime } from './use-server-time';
import { useTimerActions } from './use-timer-actions';

const MIN_COLUMN_COUNT = 4;
const MAX_COLUMN_COUNT = 8;

/** Divides the speakers evenly among the fewest rows of `rowWidth` points that hold them. */
function getColumnCount(speakerCount: number, rowWidth: number): number {
  const fittingCount = clamp(Math.floor(rowWidth / sizes.touchTarget), MIN_COLUMN_COUNT, MAX_COLUMN_COUNT);
  const rowCount = Math.ceil(speakerCount / fittingCount);
  return Math.max(Math.ceil(speakerCount / rowCount), MIN_COLUMN_COUNT);
}

function OwnTurnForecast({ live }: { live: LiveMeeting }): ReactElement | null {
  const { speakerIds, speakerIndex } = live.timer;
  const timeZone = useTimeZone();
  const getShortName = useShortName();
  const ownIndex = speakerIds.indexOf(useSync().memberId);
  const startTime = useServerTime((time) => formatTime(forecastSpeakerStart(live, ownIndex, time), timeZone));
  const predecessorId = speakerIds[ownIndex - 1];
  if (ownIndex <= speakerIndex || !predecessorId) return null;
  return (
    <Stack>
      <Divider />
      <ListRow
        title={ownIndex === speakerIndex + 1 ? 'You speak next' : `You speak after ${getShortName(predecessorId)}`}
        trailing={`at ${startTime}`}
      />
    </Stack>
  );
}

function getSpeakerStatus(index: number, currentIndex: number): ItemStatus {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'completed' : 'upcoming';
}

export function SpeakingOrder({ live }: { live: LiveMeeting }): ReactElement | null {
  const { speakerIds, speakerIndex } = live.timer;
  const confirm = useConfirm();
  const getMemberName = useMemberName();
  const { canControl, startSpeaker } = useTimerActions(live);
  const [rowWidth, setRowWidth] = useState(Infinity);

  async function confirmSpeaker(speakerId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: `Give ${getMemberName(speakerId)} the floor?`,
      message: 'Their timer starts now, and the current speaker follows them.',
      confirmLabel: 'Start their turn',
    });
    if (isConfirmed && live.currentItem) await startSpeaker(live.currentItem, speakerId);
  }

  if (speakerIds.length === 0) return null;
  return (
    <Section title="Speaking order" detail={`${speakerIndex + 1} of ${speakerIds.length}`}>
      <Row
        role="list"
        aria-label="Speaking order"
        wrap
        align="start"
        style={{ marginHorizontal: -spacing.xs }}
        onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
      >
        {speakerIds.map((speakerId, index) => (
          <Speaker
            key={speakerId}
            memberId={speakerId}
            status={getSpeakerStatus(index, speakerIndex)}
            columnCount={getColumnCount(speakerIds.length, rowWidth)}
            onPress={canControl && index !== speakerIndex ? () => confirmSpeaker(speakerId) : undefined}
          />
        ))}
      </Row>
      <OwnTurnForecast live={live} />
    </Section>
  );
}
