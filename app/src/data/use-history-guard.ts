/** On a phone every way back goes through the navigator, which `useDiscardGuard` handles. */
export const useHistoryGuard: (isEnabled: boolean, confirmLeaving: () => Promise<boolean>) => void = () => undefined;
