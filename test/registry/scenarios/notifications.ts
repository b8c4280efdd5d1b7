import { markUpdatesRead, setEmailPreference } from '@forum/core/features/notifications/commands';
import type { Scenario } from '../support/scenario';

export const scenario: Scenario = {
  async run({ members: [, { sync }] }) {
    await sync.execute(setEmailPreference, { kind: 'unread', isEnabled: false });
    await sync.execute(markUpdatesRead, { month: '2027-01', lastReadSequence: 1 });
  },
};
