import { formatAmount } from './money/format-money';
import { toMinorUnits, type MinorUnits } from './money/minor-units';
import type { AmountsByParty } from './tables';

/**
 * Splits `amountMinor` among `partyIds`, given in joining order. The whole remainder goes to the payer's share. If the
 * payer has no share, it goes one unit each to the first parties.
 */
export function splitEqually(
  amountMinor: MinorUnits,
  partyIds: readonly string[],
  payerId: string | null = null,
): AmountsByParty {
  const baseShare = Math.floor(amountMinor / partyIds.length);
  const remainder = amountMinor % partyIds.length;
  const includesPayer = payerId !== null && partyIds.includes(payerId);

  function getRemainderPart(partyId: string, index: number): number {
    if (includesPayer) return partyId === payerId ? remainder : 0;
    return index < remainder ? 1 : 0;
  }

  return Object.fromEntries(
    partyIds.map((partyId, index) => [partyId, toMinorUnits(baseShare + getRemainderPart(partyId, index))]),
  );
}

/** Returns "0.01 too much" or "20.00 left to assign", unless `shares` sum to `amountMinor`. */
export function findSplitProblem(
  amountMinor: MinorUnits,
  shares: AmountsByParty,
  currency: string,
): string | undefined {
  const unassigned = Object.values(shares).reduce<number>((rest, share) => rest - share, amountMinor);
  if (unassigned === 0) return undefined;
  if (!Number.isSafeInteger(unassigned)) return 'The shares are too large.';
  return `${formatAmount(toMinorUnits(unassigned), currency)} ${unassigned > 0 ? 'left to assign' : 'too much'}`;
}
