import { readAllOwnUpdates } from '@forum/core/features/updates/draft';
import { parseDateTime } from '@internationalized/date';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createTestForum } from '../support/forum';
import { MONTH, writeAndShare } from '../updates/support';
import { createTestLocalization } from './support/device/localization';
import { renderAppAs } from './support/render-app';
import { server } from './support/server';
import { createTestDevice } from './support/test-device';

test('an update is written section by section and shared', async () => {
  const [nora] = await createTestForum(server, ['Nora']);
  await renderAppAs(nora, { url: '/updates' });

  await fireEventAsync.changeText(await screen.findByLabelText('Peak'), 'Signed the contract');
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Family' }));
  await fireEventAsync(screen.getByLabelText('Family rating'), 'valueChange', 8);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Share' }));
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Share with the forum' }));

  const sections = { business: { peak: 'Signed the contract', rating: null }, family: { rating: 8 } };
  await waitFor(async () =>
    expect(await readAllOwnUpdates(nora.sync)).toMatchObject([{ shared: { content: { sections } } }]),
  );
});

test.each([
  ['America/Los_Angeles', '2027-01-31T17:30', 'January 2027'],
  ['Pacific/Auckland', '2027-02-01T00:30', 'February 2027'],
])('in %s at %s an update defaults to %s', async (timeZone, localTime, expectedMonth) => {
  const [nora] = await createTestForum(server, ['Nora']);
  const device = { ...createTestDevice(), localization: createTestLocalization('en-US', timeZone) };
  device.clock.setTime(parseDateTime(localTime).toDate(timeZone).getTime());

  await renderAppAs(nora, { url: '/updates', device });

  expect(await screen.findByRole('button', { name: `Month: ${expectedMonth}` })).toBeOnTheScreen();
});

describe('printing', () => {
  async function openOwnUpdate() {
    const [nora] = await createTestForum(server, ['Nora']);
    await writeAndShare(nora, { topic: 'Succession' });
    const device = { ...createTestDevice(), logError: jest.fn() };
    return renderAppAs(nora, { url: `/updates/${MONTH}/${nora.memberId}`, device });
  }

  test('passes the update to the print dialog', async () => {
    const { printing } = await openOwnUpdate();

    await fireEventAsync.press(await screen.findByRole('button', { name: 'Print' }));

    await waitFor(() => expect(printing.printHtml).toHaveBeenCalledWith(expect.stringContaining('Succession')));
  });

  test('reports a print service that is unavailable', async () => {
    const { printing } = await openOwnUpdate();
    printing.printHtml.mockRejectedValue(new Error('No print service'));

    await fireEventAsync.press(await screen.findByRole('button', { name: 'Print' }));

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  test('is not offered for the update of another member', async () => {
    const [nora, idris] = await createTestForum(server, ['Nora', 'Idris']);
    await writeAndShare(nora, { topic: 'Succession' });

    await renderAppAs(idris, { url: `/updates/${MONTH}/${nora.memberId}` });

    await screen.findByText('Succession');
    expect(screen.queryByRole('button', { name: 'Print' })).toBeNull();
  });
});
