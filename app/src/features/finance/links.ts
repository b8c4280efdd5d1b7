export const BACK_TO_FINANCE = { label: 'Finance', href: '/finance' };

export function getBalanceHref(partyId: string, currency: string): string {
  return `/finance/balances/${partyId}?currency=${currency}`;
}
