import {
  addExchange,
  addMemory,
  clearConversation,
  deleteMemory,
  giveAiConsent,
  requestVideo,
  updateExchange,
} from '@forum/core/features/assistant/commands';
import { addPhoto, organizeDraft, sendMessage, startVideo, waitForVideo } from '../../assistant/support';
import { markText, type Scenario } from '../support/scenario';

// AI requests are readable by design, so they carry unmarked text here. test/assistant/privacy.test.ts covers them.
export const scenario: Scenario = {
  async run({ members: [, member] }) {
    const { sync } = member;
    const photo = await addPhoto(member);
    await sync.execute(giveAiConsent, {});
    await organizeDraft(member);
    await sendMessage(member, 'Good morning');
    await waitForVideo(member, await startVideo(member, [photo]));
    await sync.execute(clearConversation, {});

    const exchange = {
      id: sync.generateId(),
      content: { message: markText('Hello'), reply: { text: markText('Hi') } },
    };
    await sync.execute(addExchange, exchange);
    await sync.execute(updateExchange, exchange);
    await sendMessage(member, markText('Remember that I sail'));
    const memoryId = sync.generateId();
    await sync.execute(addMemory, { id: memoryId, fact: markText('I row') });
    await sync.execute(deleteMemory, { id: memoryId });
    const video = { id: sync.generateId(), fileKey: photo.fileKey, sourceIds: [photo.id], prompt: markText('Retreat') };
    await sync.execute(requestVideo, video);
  },
};
