import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { subscribeToConnectivity } from './connectivity';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

let listener;

beforeEach(() => {
  listener = jest.fn();
  subscribeToConnectivity(listener);
});

function emitAppState(state) {
  AppState.addEventListener.mock.lastCall[1](state);
}

test.each([true, false])('reports a network change to isConnected: %s', (isConnected) => {
  addNetworkStateListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(isConnected);
});

test('reports a return to the foreground as online', () => {
  emitAppState('active');

  expect(listener).toHaveBeenCalledWith(true);
});

test('reports nothing on a move to the background', () => {
  emitAppState('background');

  expect(listener).not.toHaveBeenCalled();
});
