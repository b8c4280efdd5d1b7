import { verifyKnownAnswers } from '@forum/core/keys/known-answers';
import { hashRawSync } from '@node-rs/argon2';
import QuickCrypto from 'react-native-quick-crypto';
import { cryptoProvider } from './crypto';

// The native module cannot load in Node, so these tests cover only our use of its callback and parameter names.
jest.mock('react-native-quick-crypto', () => {
  const { subtle, randomFillSync } = jest.requireActual('node:crypto');
  return { subtle, randomFillSync, argon2: jest.fn() };
});

test('passes the Argon2id parameters under the names of the library', async () => {
  QuickCrypto.argon2.mockImplementation((_algorithm, parameters, callback) => {
    const { message, nonce, memory, passes, parallelism, tagLength } = parameters;
    const options = { salt: nonce, memoryCost: memory, timeCost: passes, parallelism, outputLen: tagLength };
    callback(null, hashRawSync(message, options));
  });

  await expect(verifyKnownAnswers(cryptoProvider)).resolves.toBeUndefined();
});

test('rejects when the native Argon2id fails', async () => {
  QuickCrypto.argon2.mockImplementation((_algorithm, _parameters, callback) => callback(new Error('out of memory')));

  await expect(verifyKnownAnswers(cryptoProvider)).rejects.toThrow('out of memory');
});
