import { getPlainDate } from '@forum/core/time/plain-date';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestForum } from '../support/forum';
import { getMiddayTimeZone, submitCheckIn } from '../wellness/support';
import { createTestLocalization } from './support/device/localization';
import { renderApp, renderAppAs } from './support/render-app';
import { server } from './support/server';
import { createTestDevice } from './support/test-device';

const timeZone = getMiddayTimeZone();
const today = getPlainDate(Date.now(), timeZone);

function openScreen(member, url) {
  const device = { ...createTestDevice(), localization: createTestLocalization('en-US', timeZone) };
  return renderAppAs(member, { url, device });
}

test('check 4: a second check-in today replaces the first', async () => {
  const [nora] = await createTestForum(server, ['Nora'], { timeZone });
  await submitCheckIn(nora, today, 4);
  await openScreen(nora, '/wellness');
  await screen.findByText('Saving again replaces today’s check-in.');

  await fireEventAsync(screen.getByLabelText('Business'), 'valueChange', 9);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: /^Today: Business 9, Family 4/ })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Today: / })).toHaveLength(1);
});

test('check 5: two of five check-ins are not enough, and a third shows the average', async () => {
  const [nora, idris, mei, tomas] = await createTestForum(server, ['Nora', 'Idris', 'Mei', 'Tomas', 'Priya'], {
    timeZone,
  });
  await submitCheckIn(idris, today, 8);
  await submitCheckIn(mei, today, 9);
  await openScreen(nora, '/wellness/trends');
  expect(await screen.findAllByText('Not enough check-ins')).toHaveLength(7);

  await act(() => submitCheckIn(tomas, today, 4));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Refresh' }));

  expect(await screen.findByRole('button', { name: /^Today: Business 7, Family 7/ })).toBeOnTheScreen();
});

test('touching the rim of a sector sets its score to 10', async () => {
  const [nora] = await createTestForum(server, ['Nora']);
  await openScreen(nora, '/wellness');
  await screen.findByLabelText(/^Wellness wheel: Business 5/);

  await act(async () => fireGestureHandler(getByGestureTestId('drag-surface'), [{ x: 84, y: 0 }]));

  expect(await screen.findByLabelText(/^Wellness wheel: Business 10, Family 5/)).toBeOnTheScreen();
});

test('tapping the chart opens the nearest check-in', async () => {
  const [nora] = await createTestForum(server, ['Nora'], { timeZone });
  await submitCheckIn(nora, today, 4);
  await openScreen(nora, '/wellness/history');
  await fireEventAsync(await screen.findByLabelText(/^Line chart/), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });

  await fireEventAsync(await screen.findByTestId('score-lines'), 'responderRelease', {
    nativeEvent: { locationX: 200 },
  });

  expect(await screen.findByLabelText(/^Your scores: Business 4/)).toBeOnTheScreen();
});

test('a note over the limit shows the limit and keeps its text', async () => {
  const [nora] = await createTestForum(server, ['Nora']);
  const note = 'a'.repeat(501);
  await openScreen(nora, '/wellness');

  await fireEventAsync.changeText(await screen.findByLabelText('Note'), note);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByText('Only you · 501/500')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
});

test('an unsaved note survives a restart', async () => {
  const [nora] = await createTestForum(server, ['Nora']);
  const device = await openScreen(nora, '/wellness');
  await fireEventAsync.changeText(await screen.findByLabelText('Note'), 'Short on sleep.');
  await waitFor(async () => expect(await device.storage.listKeys('wellness/')).not.toEqual([]));

  screen.unmount();
  renderApp({ url: '/wellness', device });

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Short on sleep.');
});
