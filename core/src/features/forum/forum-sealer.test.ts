import { expect, it } from 'vitest';
import { createMemoryStorage } from '../../memory-storage';
import { createKeyMaterial } from '../../../../test/support/key-material';
import type { KeyRows } from '../../keys/key-rows';
import type { ListKeyRows } from '../../sync/sealer';
import type { Forum } from '../../sync/system-tables';
import { createForumSealer } from './forum-sealer';

const LOCATION = { tableName: 'notes', rowId: 'row-1', columnName: 'text' };

async function createRotatedForum() {
  const { forum, ann, ben } = await createKeyMaterial();
  const firstEpochRows = forum.rows;
  await forum.rotateKey(ann, [ben]);
  const storage = createMemoryStorage<unknown>();

  async function restartSealer(rows: KeyRows, forumRow: Pick<Forum, 'epoch' | 'restoredAt'>) {
    const sealer = await createForumSealer(ben, storage, (message) => expect.unreachable(message));
    const rowsByTable: Record<string, readonly object[]> = {
      forums: [forumRow],
      forum_rosters: rows.rosters,
      forum_key_copies: rows.copies,
      member_cards: rows.cards,
    };
    await sealer.loadKeys((({ name }) => rowsByTable[name] ?? []) as ListKeyRows);
    return sealer;
  }

  return { firstEpochRows, secondEpochRows: forum.rows, restartSealer };
}

it('seals nothing for the forum while its current epoch is unverified', async () => {
  const { firstEpochRows, restartSealer } = await createRotatedForum();

  const sealer = await restartSealer(firstEpochRows, { epoch: 2, restoredAt: null });

  await expect(sealer.sealValue(LOCATION, 'forum', 'text')).rejects.toThrow('Epoch 2 is not verified');
});

it('keeps its pinned epoch if the server presents an earlier one', async () => {
  const { firstEpochRows, secondEpochRows, restartSealer } = await createRotatedForum();
  await restartSealer(secondEpochRows, { epoch: 2, restoredAt: null });

  const sealer = await restartSealer(firstEpochRows, { epoch: 1, restoredAt: null });

  expect(sealer.getCurrentForumKey().epoch).toBe(2);
});

it('returns to an earlier epoch after an announced restore', async () => {
  const { firstEpochRows, secondEpochRows, restartSealer } = await createRotatedForum();
  await restartSealer(secondEpochRows, { epoch: 2, restoredAt: null });

  const sealer = await restartSealer(firstEpochRows, { epoch: 1, restoredAt: '2027-03-01T00:00:00.000Z' });

  expect(sealer.getCurrentForumKey().epoch).toBe(1);
});
