import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createTestForum } from '../support/forum';
import { renderAppAs } from './support/render-app';
import { server } from './support/server';

async function openAssistant() {
  const [nora] = await createTestForum(server, ['Nora']);
  const device = await renderAppAs(nora, { url: '/assistant' });
  await screen.findByText('How can I help?');
  return device;
}

const getMicrophone = () => screen.getByRole('button', { name: 'Hold to speak' });
const holdMicrophone = () => fireEventAsync(getMicrophone(), 'pressIn');
const releaseMicrophone = () => fireEventAsync(getMicrophone(), 'pressOut');
const pressSend = () => fireEventAsync.press(screen.getByRole('button', { name: 'Send' }));

test('a spoken command shows its live transcript, and is carried out when sent', async () => {
  const { speech } = await openAssistant();

  await holdMicrophone();
  await act(async () => speech.emitTranscript('add parking lot'));
  expect(screen.getByText('Listening…')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('add parking lot');

  await act(async () => speech.emitTranscript('add parking lot item replace the CFO urgent and important'));
  await releaseMicrophone();
  expect(speech.isMicrophoneOpen()).toBe(false);
  await pressSend();

  expect(await screen.findByText('Replace the CFO')).toBeOnTheScreen();
  expect(screen.getByText('Urgent, important')).toBeOnTheScreen();
});

test.each([
  ['denied', 'The microphone is off'],
  ['unavailable', 'Voice isn’t available here'],
])('a microphone that is %s is explained', async (failure, expectedTitle) => {
  const { speech } = await openAssistant();
  speech.requestAccess.mockResolvedValue(failure);

  await holdMicrophone();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(speech.isMicrophoneOpen()).toBe(false);
});

test('the microphone stays closed if the button is released during the permission prompt', async () => {
  const { speech } = await openAssistant();
  let answerPrompt;
  speech.requestAccess.mockReturnValue(new Promise((resolve) => (answerPrompt = resolve)));

  await holdMicrophone();
  await releaseMicrophone();
  await act(async () => answerPrompt(null));

  expect(screen.getByText('Hold the microphone down while you speak.')).toBeOnTheScreen();
  expect(speech.isMicrophoneOpen()).toBe(false);
});

test('offline, a question shows "Needs connection" and keeps its text', async () => {
  const { network } = await openAssistant();
  await act(async () => network.setMode('offline'));

  await fireEventAsync.changeText(screen.getByLabelText('Message'), 'How do I tell the board?');
  await pressSend();

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('How do I tell the board?');
});
