import { act } from '@testing-library/react-native';

/** Sends the app to the background, advances the device's two clocks and brings the app back. */
export async function stayInBackground(device, { wallMs, monotonicMs = wallMs }) {
  await act(async () => device.lifecycle.setActivity('background'));
  device.clock.advanceTime(wallMs);
  device.lifecycle.advanceMonotonicTime(monotonicMs);
  await act(async () => device.lifecycle.setActivity('active'));
}
