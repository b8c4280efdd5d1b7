import type { AgendaItem } from '../meetings/agenda/tables';
import { CONFIDENTIALITY_REMINDER } from '../meetings/templates/core-exercises';
import type { MeetingTimer, Turn } from './tables';

// Every `items` parameter is one meeting's agenda, sorted by position.

type PlannedItem = Pick<AgendaItem, 'id' | 'durationMinutes' | 'isRound'>;
export type AgendaProgress = Pick<MeetingTimer, 'agendaItemId' | 'completedItemIds'>;
export type ItemStatus = 'completed' | 'current' | 'upcoming';

/** A speaker's share of a round is rounded down to a multiple of this. */
const SHARE_STEP_SECONDS = 15;

const EMPTY_TURN: Turn = { agendaItemId: null, speakerIds: [], speakerIndex: 0, durationSeconds: 0 };

export function getItemStatus(progress: AgendaProgress, itemId: string): ItemStatus {
  if (itemId === progress.agendaItemId) return 'current';
  return progress.completedItemIds.includes(itemId) ? 'completed' : 'upcoming';
}

export function listUpcomingItems<Item extends PlannedItem>(progress: AgendaProgress, items: readonly Item[]): Item[] {
  return items.filter(({ id }) => getItemStatus(progress, id) === 'upcoming');
}

export function getSpeakerSeconds(item: PlannedItem, speakerCount: number): number {
  const exactSeconds = (item.durationMinutes * 60) / Math.max(speakerCount, 1);
  return Math.max(Math.floor(exactSeconds / SHARE_STEP_SECONDS), 1) * SHARE_STEP_SECONDS;
}

function planSpeakerTurn(item: PlannedItem, speakerIds: string[], speakerIndex: number): Turn {
  const durationSeconds = getSpeakerSeconds(item, speakerIds.length);
  return { agendaItemId: item.id, speakerIds, speakerIndex, durationSeconds };
}

/** Returns the first turn of `item`. `shuffledPresentIds` becomes the speaking order of a round. */
export function planItemTurn(item: PlannedItem, shuffledPresentIds: string[]): Turn {
  return planSpeakerTurn(item, item.isRound ? shuffledPresentIds : [], 0);
}

/** Every meeting opens with the confidentiality reminder. If the agenda starts with one, it is not given twice. */
export function planOpeningTurn(items: readonly (PlannedItem & Pick<AgendaItem, 'title'>)[]): Turn {
  const [firstItem] = items;
  return firstItem?.title === CONFIDENTIALITY_REMINDER.title ? planItemTurn(firstItem, []) : EMPTY_TURN;
}

/** Returns the next speaker's turn, else the next item's. Late arrivals speak last, and absent members are skipped. */
export function planNextTurn(
  timer: Turn & AgendaProgress,
  items: readonly PlannedItem[],
  shuffledPresentIds: string[],
): Turn {
  const currentItem = items.find(({ id }) => id === timer.agendaItemId);
  if (currentItem && timer.speakerIds.length > 0) {
    const nextIndex = timer.speakerIndex + 1;
    const speakerIds = [
      ...timer.speakerIds.slice(0, nextIndex),
      ...timer.speakerIds.slice(nextIndex).filter((id) => shuffledPresentIds.includes(id)),
      ...shuffledPresentIds.filter((id) => !timer.speakerIds.includes(id)),
    ];
    if (nextIndex < speakerIds.length) return planSpeakerTurn(currentItem, speakerIds, nextIndex);
  }
  const [nextItem] = listUpcomingItems(timer, items);
  return nextItem ? planItemTurn(nextItem, shuffledPresentIds) : EMPTY_TURN;
}

/** Moves `speakerId` directly before the current speaker. For the previous speaker, that undoes Next. */
export function planInsertedTurn(timer: Turn, item: PlannedItem, speakerId: string): Turn {
  const earlierIds = timer.speakerIds.slice(0, timer.speakerIndex).filter((id) => id !== speakerId);
  const laterIds = timer.speakerIds.slice(timer.speakerIndex).filter((id) => id !== speakerId);
  return planSpeakerTurn(item, [...earlierIds, speakerId, ...laterIds], earlierIds.length);
}
