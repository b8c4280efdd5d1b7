import { readCheckIns } from '@forum/core/features/wellness/check-ins';
import { listDates } from '@forum/core/features/wellness/days';
import { parseDateTime } from '@internationalized/date';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createTestForum } from '../support/forum';
import { submitCheckIn } from '../wellness/support';
import { createTestLocalization } from './support/device/localization';
import { renderApp, renderAppAs } from './support/render-app';
import { server } from './support/server';
import { createTestDevice } from './support/test-device';

describe.each(['America/Chicago', 'Europe/Berlin', 'Pacific/Auckland'])('in %s', (timeZone) => {
  let nora;
  let device;

  beforeEach(async () => {
    [nora] = await createTestForum(server, ['Nora']);
    device = { ...createTestDevice(), localization: createTestLocalization('en-US', timeZone) };
  });

  function setLocalTime(dateTime) {
    device.clock.setTime(parseDateTime(dateTime).toDate(timeZone).getTime());
  }

  async function saveBusinessScore(score) {
    await fireEventAsync(await screen.findByLabelText('Business'), 'valueChange', score);
    await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
    await screen.findByLabelText(new RegExp(`^Today: Business ${score}`));
  }

  /** Reads on Nora's other device, so it passes only once the server has the check-ins. */
  function expectSyncedCheckIns(expected) {
    return waitFor(async () => expect(await readCheckIns(nora.sync, '2027-03-31', 90)).toMatchObject(expected));
  }

  test('check-ins at 08:00 and 20:30 make one entry with the later scores', async () => {
    setLocalTime('2027-03-01T08:00');
    await renderAppAs(nora, { url: '/wellness', device });
    await saveBusinessScore(3);

    setLocalTime('2027-03-01T20:30');
    await fireEventAsync.press(screen.getByLabelText('Back to Wellness'));
    await saveBusinessScore(9);

    await expectSyncedCheckIns([{ date: '2027-03-01', scores: { business: 9 } }]);
  });

  test('a check-in saved offline on Monday at 23:55 stays on Monday, and Tuesday still prompts', async () => {
    setLocalTime('2027-03-01T23:55');
    await renderAppAs(nora, { url: '/wellness', device });
    await screen.findByLabelText('Business');
    await act(async () => device.network.setMode('offline'));
    await saveBusinessScore(3);
    screen.unmount();

    setLocalTime('2027-03-02T07:00');
    device.network.setMode('online');
    renderApp({ device });

    await expectSyncedCheckIns([{ date: '2027-03-01', scores: { business: 3 } }]);
    expect(await screen.findByText('Start check-in')).toBeOnTheScreen();
  });

  test('on 29 March 2027 at 00:30 the seven-day view lists 23 to 29 March once each', async () => {
    for (const date of listDates('2027-03-30', 10)) await submitCheckIn(nora, date, Number(date.slice(-2)) - 20);
    setLocalTime('2027-03-29T00:30');

    await renderAppAs(nora, { url: '/wellness/history', device });

    const rows = await screen.findAllByLabelText(/: Business \d/);
    expect(rows.map(({ props }) => props.accessibilityLabel.split(',')[0])).toEqual([
      'Today: Business 9',
      'Yesterday: Business 8',
      'Mar 27: Business 7',
      'Mar 26: Business 6',
      'Mar 25: Business 5',
      'Mar 24: Business 4',
      'Mar 23: Business 3',
    ]);
  });
});
