import { messages } from '@forum/core/features/chat/tables';
import { mediaItems } from '@forum/core/features/media/tables';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { listBodies, listSyncedRows, sendText } from '../chat/support';
import { createTestForum } from '../support/forum';
import { renderAppAs } from './support/render-app';
import { server } from './support/server';

async function submitMessage(text) {
  await fireEventAsync.changeText(await screen.findByLabelText('Message'), text);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Send' }));
}

test('check 10: a message written in airplane mode goes from pending to sent, and arrives once', async () => {
  const [nora, idris] = await createTestForum(server, ['Nora', 'Idris']);
  const { network } = await renderAppAs(nora, { url: '/chat/forum' });
  await screen.findByText('No messages yet');

  act(() => network.setMode('offline'));
  await submitMessage('I land at noon.');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(await act(() => listBodies(idris))).toEqual([]);

  act(() => network.setMode('online'));
  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  expect(await act(() => listBodies(idris))).toEqual(['I land at noon.']);
});

test('Home leads to an unread direct message, and a long press replies to it', async () => {
  const [nora, idris] = await createTestForum(server, ['Nora', 'Idris']);
  const questionId = await sendText(idris, 'Coffee?', { recipientId: nora.memberId });
  await renderAppAs(nora);
  await fireEventAsync.press(await screen.findByRole('link', { name: '1 unread message' }));
  await fireEventAsync.press(await screen.findByRole('link', { name: 'Idris, 1 unread message, Coffee?' }));
  await screen.findByText('New messages');

  await fireEventAsync(screen.getByText('Coffee?'), 'longPress');
  await fireEventAsync.press(await screen.findByRole('menuitem', { name: 'Reply' }));
  await screen.findByRole('button', { name: 'Cancel reply' });
  await submitMessage('Gladly');

  await screen.findByText(/· Sent$/);
  expect(await act(() => listSyncedRows(idris, messages))).toMatchObject([
    {},
    { body: 'Gladly', replyToId: questionId },
  ]);
});

test('a photo from the library is sent without a caption', async () => {
  const [nora, idris] = await createTestForum(server, ['Nora', 'Idris']);
  await renderAppAs(nora, { url: `/chat/${idris.memberId}` });

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Add a photo' }));
  await screen.findByRole('img', { name: 'Photo to send' });
  await fireEventAsync.press(screen.getByRole('button', { name: 'Send' }));

  await screen.findByText(/· Sent$/);
  expect(await act(() => listSyncedRows(idris, mediaItems))).toMatchObject([
    { purpose: 'chat', recipientId: idris.memberId },
  ]);
});
