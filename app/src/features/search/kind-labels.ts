import type { SearchKind } from '@forum/core/features/search/kinds';

export const KIND_LABELS: Record<SearchKind, string> = {
  minutes: 'Minutes',
  actions: 'Actions',
  updates: 'Updates',
  parking: 'Parking lot',
  chat: 'Chat',
};
