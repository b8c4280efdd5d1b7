import type { Argon2Parameters, Bytes, CryptoProvider, Network, Platform } from '@forum/core/platform';
import { createSingleTabCoordinator } from '@forum/core/single-tab';
import { hashRaw } from '@node-rs/argon2';
import { WebSocket } from 'ws';
import { createMemoryKeyStore, createMemoryStorage } from '@forum/core/memory-storage';

async function deriveArgon2id(parameters: Argon2Parameters): Promise<Bytes> {
  const { password, salt, memoryKiB, iterations, parallelism, outputLength } = parameters;
  const options = { salt, parallelism, memoryCost: memoryKiB, timeCost: iterations, outputLen: outputLength };
  return new Uint8Array(await hashRaw(password, options));
}

export const nodeCrypto: CryptoProvider = {
  subtle: crypto.subtle,
  getRandomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  deriveArgon2id,
};

/** Minimum-cost Argon2id for tests. Accounts and invites made with it do not work in the real app. */
export const lowCostCrypto: CryptoProvider = {
  ...nodeCrypto,
  deriveArgon2id: (parameters) => deriveArgon2id({ ...parameters, memoryKiB: 8, iterations: 1, parallelism: 1 }),
};

export function createNodeNetwork(serverUrl: string): Network {
  return {
    serverUrl,
    fetch,
    openSocket(url, { onOpen, onMessage, onClose }) {
      const socket = new WebSocket(url);
      socket.on('open', onOpen);
      socket.on('message', (data: Buffer) => onMessage(data.toString()));
      socket.on('close', onClose);
      // `ws` emits 'close' after every 'error'.
      socket.on('error', () => undefined);
      return { send: (text) => socket.send(text), close: () => socket.terminate() };
    },
    subscribeToConnectivity: () => () => undefined,
  };
}

/** A device that lives in this process's memory. Opening a second client on the same platform simulates a restart. */
export function createNodePlatform(serverUrl: string, overrides: Partial<Platform> = {}): Platform {
  return {
    name: 'Headless client',
    storage: createMemoryStorage(),
    keyStore: createMemoryKeyStore(),
    crypto: nodeCrypto,
    network: createNodeNetwork(serverUrl),
    tabs: createSingleTabCoordinator(),
    clock: Date,
    logError: (message, error) => console.error(message, error),
    ...overrides,
  };
}
