import type { SyncClient } from '../../sync/sync-client-types';
import { capitalizeFirstWord } from '../../text/capitalize-first-word';
import { formatDate, formatTimeRange } from '../../time/format';
import { getPlainDate } from '../../time/plain-date';
import { readMemberBalances, type MemberBalance } from '../finance/member-balances';
import { formatMoney } from '../finance/money/format-money';
import { sortByDueDate } from '../meetings/actions/follow-up';
import { actionItems } from '../meetings/actions/tables';
import { findNextMeeting, hasStarted } from '../meetings/schedule';
import { meetings } from '../meetings/tables';
import type { AssistantReply } from './tables';

// A reply is stored and read again later, so it states absolute dates.

const MAX_LISTED_ACTION_COUNT = 10;

export async function describeNextMeeting(sync: SyncClient, timeZone: string): Promise<AssistantReply> {
  const now = new Date(sync.getServerTime()).toISOString();
  const meeting = findNextMeeting(await sync.listRows(meetings), now);
  if (!meeting) return { text: 'No meeting is planned yet.' };
  const date = formatDate(getPlainDate(meeting.startsAt, timeZone), 'long');
  const times = formatTimeRange(meeting.startsAt, meeting.endsAt, timeZone);
  const zoneSuffix = meeting.timeZone === timeZone ? '' : ' your time';
  const opening = hasStarted(meeting, now) ? 'A meeting is under way:' : 'Your next meeting is on';
  return {
    text: `${opening} ${date}, ${times}${zoneSuffix}.`,
    links: [{ target: 'meeting', targetId: meeting.id, title: meeting.title, detail: meeting.location }],
  };
}

export async function describeActionItems(sync: SyncClient): Promise<AssistantReply> {
  const items = sortByDueDate(await sync.listRows(actionItems, { ownerId: sync.memberId, doneAt: null }));
  if (items.length === 0) return { text: 'You have no open action items.' };
  const summary = `You have ${items.length} open action ${items.length === 1 ? 'item' : 'items'}.`;
  return {
    text: items.length > MAX_LISTED_ACTION_COUNT ? `${summary} These are due first; Home lists them all.` : summary,
    links: items.slice(0, MAX_LISTED_ACTION_COUNT).map(({ meetingId, text, dueDate }) => ({
      target: 'action-item',
      targetId: meetingId,
      title: capitalizeFirstWord(text),
      detail: dueDate === null ? 'No due date' : `Due ${formatDate(dueDate)}`,
    })),
  };
}

function listDebtSentences({ currency, owesTo, owedBy }: MemberBalance): string[] {
  return [
    ...owesTo.map(({ party, amountMinor }) => `You owe ${party.shortName} ${formatMoney(amountMinor, currency)}.`),
    ...owedBy.map(({ party, amountMinor }) => `${party.shortName} owes you ${formatMoney(amountMinor, currency)}.`),
  ];
}

export async function describeBalance(sync: SyncClient): Promise<AssistantReply> {
  const balances = await readMemberBalances(sync);
  const sentences = balances.flatMap(listDebtSentences);
  if (balances.every(({ balanceMinor }) => balanceMinor > 0)) sentences.unshift('You owe nothing.');
  return { text: sentences.join('\n'), links: [{ target: 'finance', title: 'Balances', detail: 'Finance' }] };
}
