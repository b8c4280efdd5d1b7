import { CONTROL_TIMER } from '@forum/core/features/meeting-mode/permissions';
import type { Turn } from '@forum/core/features/meeting-mode/tables';
import {
  extendTimer,
  pauseTimer,
  resumeTimer,
  startTurn,
  type TimerArgs,
} from '@forum/core/features/meeting-mode/timer-commands';
import { planInsertedTurn, planItemTurn, planNextTurn } from '@forum/core/features/meeting-mode/turns';
import type { AgendaItem } from '@forum/core/features/meetings/agenda/tables';
import { shuffle } from 'es-toolkit/array/shuffle';
import { useSync } from '@/data/sync-context';
import { useExecute } from '@/data/use-action';
import { useAttendees } from '@/features/attendance/use-attendees';
import { useRolePermission } from '@/features/meetings/roles/use-role-permission';
import type { LiveMeeting } from './live-meeting';

interface TimerActions {
  canControl: boolean;
  togglePause: () => Promise<boolean>;
  addMinute: () => Promise<boolean>;
  startNextTurn: () => Promise<boolean>;
  startItem: (item: AgendaItem) => Promise<boolean>;
  startSpeaker: (item: AgendaItem, speakerId: string) => Promise<boolean>;
}

export function useTimerActions({ meeting, timer, items }: LiveMeeting): TimerActions {
  const sync = useSync();
  const execute = useExecute();
  const presentIds = useAttendees(meeting)
    .filter(({ presumedStatus }) => presumedStatus !== 'absent')
    .map(({ memberId }) => memberId);

  const buildArgs = (): TimerArgs => ({
    meetingId: meeting.id,
    turnIndex: timer.turnIndex,
    issuedAt: new Date(sync.getServerTime()).toISOString(),
  });
  const executeTurn = (turn: Turn): Promise<boolean> => execute(startTurn, { ...buildArgs(), turn });

  return {
    canControl: useRolePermission(meeting.id, CONTROL_TIMER),
    togglePause: () => execute(timer.pausedAt ? resumeTimer : pauseTimer, buildArgs()),
    addMinute: () => execute(extendTimer, buildArgs()),
    startNextTurn: () => executeTurn(planNextTurn(timer, items, shuffle(presentIds))),
    startItem: (item) => executeTurn(planItemTurn(item, shuffle(presentIds))),
    startSpeaker: (item, speakerId) => executeTurn(planInsertedTurn(timer, item, speakerId)),
  };
}
