import { sendAssistantMessage } from '@forum/core/features/assistant/conversation';
import { DEMO_TIME_ZONE } from './members';
import { getDemoInstant, type DemoForum, type DemoStep } from './timeline';

const MESSAGES = [
  { daysAgo: 20, text: 'Remember that my board meets on the first Monday of each month' },
  { daysAgo: 9, text: 'Remember that I keep Friday afternoons free for family' },
  { daysAgo: 1, text: 'What’s my next meeting?' },
];

/** Only fixed commands, so the first AI request in the demo still shows what leaves the device. */
export function listAssistantSteps({ members: { nora }, today }: DemoForum): DemoStep[] {
  const options = { timeZone: DEMO_TIME_ZONE, authorizeAiRequest: (): Promise<boolean> => Promise.resolve(false) };
  return MESSAGES.map(({ daysAgo, text }) => ({
    at: getDemoInstant(today.subtract({ days: daysAgo }), '08:10'),
    actor: nora,
    async run() {
      await sendAssistantMessage(nora.client.session, text, options);
    },
  }));
}
