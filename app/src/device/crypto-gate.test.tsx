import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { nodeCrypto } from '../../../dev/node-platform';
import { CryptoGate } from './crypto-gate';
import { DeviceProvider } from './device-context';

function renderGate(crypto) {
  render(
    <DeviceProvider device={{ crypto, logError: jest.fn() }}>
      <CryptoGate>
        <Text>The app</Text>
      </CryptoGate>
    </DeviceProvider>,
  );
}

test('renders the app when every primitive returns its known answer', async () => {
  renderGate(nodeCrypto);

  expect(await screen.findByText('The app')).toBeOnTheScreen();
});

test('does not render the app when a primitive returns a wrong answer', async () => {
  renderGate({ ...nodeCrypto, deriveArgon2id: async () => new Uint8Array(32) });

  await screen.findByText('Update the app, then open it again.');

  expect(screen.queryByText('The app')).toBeNull();
});
