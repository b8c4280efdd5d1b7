import { refuseUnless } from '../../sync/errors';
import type { SyncClient } from '../../sync/sync-client-types';
import { addParkingItem } from '../parking-lot/commands';
import { addMemory } from './commands';
import type { Intent, ParkingIntent } from './intent';
import { describeActionItems, describeBalance, describeNextMeeting } from './query-replies';
import { assistantMemories, MAX_FACT_COUNT, MAX_FACT_LENGTH, type AssistantReply } from './tables';

export function describePriority({ isUrgent, isImportant }: ParkingIntent): string {
  return `${isUrgent ? 'Urgent' : 'Not urgent'}, ${isImportant ? 'important' : 'not important'}`;
}

async function parkItem(sync: SyncClient, intent: ParkingIntent): Promise<AssistantReply> {
  const { text, isUrgent, isImportant } = intent;
  if (text === '') return { text: 'Say the topic too, as in “Add parking lot item: succession plan, urgent”.' };
  const id = sync.generateId();
  await sync.execute(addParkingItem, { id, text, isUrgent, isImportant });
  return {
    text: 'Added to the parking lot, where your forum can see it.',
    links: [{ target: 'parking-item', targetId: id, title: text, detail: describePriority(intent) }],
  };
}

async function rememberFact(sync: SyncClient, fact: string): Promise<AssistantReply> {
  if (fact === '') return { text: 'Say the fact too, as in “Remember that my board meets on Mondays”.' };
  refuseUnless(fact.length <= MAX_FACT_LENGTH, `Shorten what to remember to ${MAX_FACT_LENGTH} characters.`);
  const memories = await sync.listRows(assistantMemories);
  const isKnown = memories.some((memory) => memory.fact.toLowerCase() === fact.toLowerCase());
  if (!isKnown) {
    refuseUnless(memories.length < MAX_FACT_COUNT, `The memory holds ${MAX_FACT_COUNT} items. Delete one first.`);
    await sync.execute(addMemory, { id: sync.generateId(), fact });
  }
  return {
    text: isKnown ? 'I already remember that.' : 'I’ll remember that.',
    links: [{ target: 'memory', title: fact, detail: 'Memory' }],
  };
}

/** Carries out `intent` on the replica, so it works offline. `timeZone` is the device's. */
export async function executeIntent(sync: SyncClient, intent: Intent, timeZone: string): Promise<AssistantReply> {
  switch (intent.type) {
    case 'add-parking-item':
      return parkItem(sync, intent);
    case 'remember':
      return rememberFact(sync, intent.fact);
    case 'show-next-meeting':
      return describeNextMeeting(sync, timeZone);
    case 'list-action-items':
      return describeActionItems(sync);
    case 'show-balance':
      return describeBalance(sync);
    case 'start-check-in':
      return { text: 'Here is your check-in.', links: [{ target: 'check-in', title: 'Check-in', detail: 'Wellness' }] };
  }
}
