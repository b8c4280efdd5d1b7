import type * as z from '../../zod';
import type { scheduleParkingItem } from './commands';
import { getAgendaItemId } from './item-rules';
import type { ParkingItem } from './tables';

const MAX_TITLE_LENGTH = 90;
const DEFAULT_DURATION_MINUTES = 15;

/** Returns the first line of `text`, shortened at a word boundary to at most `MAX_TITLE_LENGTH` code points. */
export function getItemTitle(text: string): string {
  const [firstLine = ''] = text.trim().split('\n');
  const codePoints = [...firstLine.trim()];
  if (codePoints.length <= MAX_TITLE_LENGTH) return codePoints.join('');
  const prefix = codePoints.slice(0, MAX_TITLE_LENGTH - 1).join('');
  return `${prefix.replace(/\s+\S*$/, '')}…`;
}

/** Text that does not fit the agenda item's title goes into its instructions in full. */
export function buildScheduleArgs(
  { id, text }: Pick<ParkingItem, 'id' | 'text'>,
  meetingId: string,
): z.input<typeof scheduleParkingItem.args> {
  const title = getItemTitle(text);
  const agendaItem = {
    id: getAgendaItemId(id, meetingId),
    title,
    instructions: title === text ? '' : text,
    durationMinutes: DEFAULT_DURATION_MINUTES,
    isRound: false,
  };
  return { id, meetingId, agendaItem };
}
