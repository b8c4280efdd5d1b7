import { voidEntry } from '@forum/core/features/finance/commands';
import { toMinorUnits } from '@forum/core/features/finance/money/minor-units';
import { saveEntry } from '@forum/core/features/finance/save-entry';
import { splitEqually } from '@forum/core/features/finance/split';
import { KITTY_ID, type EntryContent, type EntryKind } from '@forum/core/features/finance/tables';
import { DEMO_MEMBER_NAMES, type DemoMemberKey } from './members';
import { getDemoInstant, type DemoForum, type DemoStep } from './timeline';

type PartyKey = DemoMemberKey | typeof KITTY_ID;

interface DemoEntry {
  daysAgo: number;
  kind?: EntryKind;
  description?: string;
  cents: number;
  payer: PartyKey;
  /** Defaults to every member. */
  sharers?: PartyKey[];
  correctedCents?: number;
  isVoided?: boolean;
}

const MEMBER_KEYS = Object.keys(DEMO_MEMBER_NAMES) as DemoMemberKey[];

function listPayments(daysAgo: number, payers: DemoMemberKey[], recipient: PartyKey, cents: number): DemoEntry[] {
  return payers.map((payer, index) => ({
    daysAgo: daysAgo - index,
    kind: 'payment',
    cents,
    payer,
    sharers: [recipient],
  }));
}

// prettier-ignore
const DEMO_ENTRIES: DemoEntry[] = [
  { daysAgo: 180, kind: 'dues', description: 'Annual dues', cents: 400_000, payer: KITTY_ID },
  ...listPayments(178, ['nora', 'mei', 'idris', 'priya', 'tomas', 'lena', 'samir'], KITTY_ID, 50_000),
  ...listPayments(150, ['julian'], KITTY_ID, 25_000),
  { daysAgo: 110, description: 'Retreat facilitator', cents: 185_000, payer: KITTY_ID, sharers: [KITTY_ID] },
  { daysAgo: 96, description: 'Boat hire at the retreat', cents: 36_000, payer: 'tomas', sharers: ['mei', 'tomas', 'priya'] },
  ...listPayments(92, ['mei', 'priya'], 'tomas', 12_000),
  { daysAgo: 57, kind: 'fine', description: 'Phone rang during a deep dive', cents: 5000, payer: KITTY_ID, sharers: ['samir'] },
  { daysAgo: 29, description: 'Dinner at Maison Verre', cents: 132_000, correctedCents: 144_000, payer: 'nora' },
  { daysAgo: 28, description: 'Wine at dinner (already on the bill)', cents: 24_000, payer: 'lena', isVoided: true },
  ...listPayments(24, ['mei', 'priya', 'tomas', 'idris'], 'nora', 18_000),
  { daysAgo: 9, description: 'Flowers for Lena’s opening', cents: 10_500, payer: 'priya', sharers: MEMBER_KEYS.filter((key) => key !== 'lena') },
  { daysAgo: 5, description: 'Notebooks and a timer', cents: 8640, payer: KITTY_ID, sharers: [KITTY_ID] },
  { daysAgo: 2, description: 'Room for the next forum', cents: 48_000, payer: 'idris' },
];

function createEntryStep({ members, today }: DemoForum, entry: DemoEntry): DemoStep {
  const { kind = 'expense', description = '', payer, sharers = MEMBER_KEYS } = entry;
  const date = today.subtract({ days: entry.daysAgo });
  const getPartyId = (key: PartyKey): string => (key === KITTY_ID ? key : members[key].memberId);

  function buildContent(cents: number): EntryContent {
    const amountMinor = toMinorUnits(cents);
    const paid = { [getPartyId(payer)]: amountMinor };
    const shares = splitEqually(amountMinor, sharers.map(getPartyId), getPartyId(payer));
    return { kind, description, date: date.toString(), currency: 'USD', amountMinor, paid, shares };
  }

  return {
    at: getDemoInstant(date, '19:30'),
    actor: members[payer === KITTY_ID ? 'nora' : payer],
    async run(sync) {
      const id = await saveEntry(sync, buildContent(entry.cents));
      if (entry.correctedCents) await saveEntry(sync, buildContent(entry.correctedCents), id);
      if (entry.isVoided) await sync.execute(voidEntry, { id });
    },
  };
}

export function listFinanceSteps(forum: DemoForum): DemoStep[] {
  return DEMO_ENTRIES.map((entry) => createEntryStep(forum, entry));
}
