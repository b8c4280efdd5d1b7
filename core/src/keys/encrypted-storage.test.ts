import { expect, it } from 'vitest';
import { createNodePlatform } from '../../../dev/node-platform';
import { createEncryptedStorage } from './encrypted-storage';

async function storeDraft() {
  const platform = createNodePlatform('http://127.0.0.1');
  const storage = createEncryptedStorage(platform);
  await storage.writeBatch([['draft', { text: 'confidential' }]]);
  const [payload = new Uint8Array()] = await platform.storage.getMany(['draft']);
  return { platform, storage, payload };
}

it('reads a value after a restart', async () => {
  const { platform } = await storeDraft();

  expect(await createEncryptedStorage(platform).getMany(['draft', 'missing'])).toEqual([
    { text: 'confidential' },
    undefined,
  ]);
});

it('stores no plaintext', async () => {
  const { payload } = await storeDraft();

  expect(payload).not.toHaveLength(0);
  expect(new TextDecoder().decode(payload)).not.toContain('confidential');
});

it('rejects a value that was moved to another key', async () => {
  const { platform, storage, payload } = await storeDraft();

  await platform.storage.writeBatch([['other', payload]]);

  await expect(storage.getMany(['other'])).rejects.toThrow();
});

it('makes a leftover copy unreadable when cleared', async () => {
  const { platform, storage, payload } = await storeDraft();

  await storage.clear();
  await platform.storage.writeBatch([['draft', payload]]);

  await expect(storage.getMany(['draft'])).rejects.toThrow();
});

it('applies concurrent writes in call order', async () => {
  const { storage } = await storeDraft();

  await Promise.all([storage.writeBatch([['draft', 'x'.repeat(5_000_000)]]), storage.writeBatch([['draft', null]])]);

  expect(await storage.listKeys('')).toEqual([]);
});
