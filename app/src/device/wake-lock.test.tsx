import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { wakeLock } from './wake-lock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

test('releases the tag that it activated', () => {
  const releaseLock = wakeLock.keepScreenAwake();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseLock();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
});

test('a lock that the system rejected can still be released', () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('Unable to activate keep awake'));
  deactivateKeepAwake.mockRejectedValueOnce(new Error('Unable to deactivate keep awake'));

  expect(wakeLock.keepScreenAwake()).not.toThrow();
});

test('releasing one lock leaves another in place', () => {
  const releaseFirstLock = wakeLock.keepScreenAwake();
  wakeLock.keepScreenAwake();

  releaseFirstLock();

  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
});
