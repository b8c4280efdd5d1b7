import { randomBytes, randomUUID } from 'node:crypto';
import type { BlobStore } from '@forum/server/blobs/blob-store';
import { expect, test } from 'vitest';

const generateBlobKey = () => `${randomUUID()}/${randomUUID()}`;

/** Defines the tests that every `BlobStore` must pass. */
export function defineBlobStoreContract(getStore: () => BlobStore): void {
  test('a part of the largest size is read back unchanged', async () => {
    const [blobKey, content] = [generateBlobKey(), randomBytes(1024 * 1024 + 28)];
    await getStore().writePart(blobKey, '0', content);

    expect(content.equals(await getStore().readPart(blobKey, '0'))).toBe(true);
  });

  test('writing a part again replaces it', async () => {
    const blobKey = generateBlobKey();
    await getStore().writePart(blobKey, '0', Uint8Array.of(1, 2, 3));
    await getStore().writePart(blobKey, '0', Uint8Array.of(4));

    expect([...(await getStore().readPart(blobKey, '0'))]).toEqual([4]);
  });

  test('concurrent writes of one part leave one of them whole', async () => {
    const blobKey = generateBlobKey();
    const contents = Array.from({ length: 4 }, () => randomBytes(1024 * 1024));
    await Promise.all(contents.map((content) => getStore().writePart(blobKey, '0', content)));
    const storedContent = await getStore().readPart(blobKey, '0');

    expect(contents.some((content) => content.equals(storedContent))).toBe(true);
  });

  test('a missing part reads as null', async () => {
    expect(await getStore().readPart(generateBlobKey(), '0')).toBeNull();
  });

  test('listParts returns the parts of one blob only', async () => {
    const blobKey = generateBlobKey();
    for (const partName of ['0', '10', 'thumbnail']) await getStore().writePart(blobKey, partName, Uint8Array.of(1));
    await getStore().writePart(generateBlobKey(), '1', Uint8Array.of(1));

    expect((await getStore().listParts(blobKey)).sort()).toEqual(['0', '10', 'thumbnail']);
  });

  test('deleteBlob erases one blob and keeps the others', async () => {
    const [deletedKey, keptKey] = [generateBlobKey(), generateBlobKey()];
    for (const blobKey of [deletedKey, keptKey]) await getStore().writePart(blobKey, '0', Uint8Array.of(1));

    await getStore().deleteBlob(deletedKey);

    expect(await getStore().listParts(deletedKey)).toEqual([]);
    expect(await getStore().listParts(keptKey)).toEqual(['0']);
  });

  test('deleting a missing blob succeeds', async () => {
    await expect(getStore().deleteBlob(generateBlobKey())).resolves.toBeUndefined();
  });
}
