import { Mutex } from 'async-mutex';
import { createNextEpoch } from '../../keys/epochs';
import type { ForumKey } from '../../keys/forum-key';
import { EMPTY_TRUST, extendTrust, getForumKey, type ForumTrust, type KeyHolder } from '../../keys/forum-trust';
import { createValueCipher } from '../../keys/value-cipher';
import type { KeyValueStorage, Platform } from '../../platform';
import type { ListKeyRows, Sealer } from '../../sync/sealer';
import { forums, members } from '../../sync/system-tables';
import { rotateForumKey } from './commands';
import type { KeyRotation } from './key-rotation';
import { forumKeyCopies, forumRosters, memberCards } from './tables';

const PIN_STORAGE_KEY = 'keys/pin';

interface Pin {
  trust: ForumTrust;
  /** The forum's `restoredAt` when `trust` was verified. A restore may undo epochs, so it voids the pin. */
  restoredAt: string | null;
}

export interface ForumSealer extends Sealer {
  /** Throws unless the device has verified the forum's current epoch. */
  getCurrentForumKey: () => ForumKey;
  /** Builds the next epoch for the active members other than `excludedMemberId`. */
  buildKeyRotation: (excludedMemberId?: string) => Promise<KeyRotation>;
}

/** Connects the cryptography in `core/keys` to the forum's tables and the device's pin. */
export async function createForumSealer(
  holder: KeyHolder,
  storage: KeyValueStorage<unknown>,
  logError: Platform['logError'],
): Promise<ForumSealer> {
  const [storedPin] = (await storage.getMany([PIN_STORAGE_KEY])) as [Pin | undefined];
  let pin = storedPin ?? { trust: EMPTY_TRUST, restoredAt: null };
  let cipher = await createValueCipher(holder, pin.trust);
  let serverState = { epoch: 0, cardCount: 0, activeMemberIds: [] as string[] };
  const loadMutex = new Mutex();

  async function loadKeys(listRows: ListKeyRows): Promise<void> {
    const [forum] = listRows(forums);
    if (!forum) return;
    const rows = { rosters: listRows(forumRosters), copies: listRows(forumKeyCopies), cards: listRows(memberCards) };
    const activeMemberIds = listRows(members).flatMap(({ id, active }) => (active ? [id] : []));
    const pinnedTrust = pin.restoredAt === forum.restoredAt ? pin.trust : EMPTY_TRUST;
    const trust = await extendTrust(holder, pinnedTrust, rows, logError);
    if (trust !== pin.trust) {
      cipher = await createValueCipher(holder, trust);
      pin = { trust, restoredAt: forum.restoredAt };
      // On a full device the keys still work, and are verified again at the next start.
      await storage
        .writeBatch([[PIN_STORAGE_KEY, pin]])
        .catch((error: unknown) => logError('Failed to store the key pin', error));
    }
    serverState = { epoch: forum.epoch, cardCount: rows.cards.length, activeMemberIds };
  }

  /** An older key may be known to a removed member, so nothing new is sealed with it. */
  function assertCurrentEpoch(): void {
    if (pin.trust.epoch < serverState.epoch) throw new Error(`Epoch ${serverState.epoch} is not verified`);
  }

  async function buildKeyRotation(excludedMemberId?: string): Promise<KeyRotation> {
    assertCurrentEpoch();
    const { activeMemberIds, cardCount } = serverState;
    const memberIds = activeMemberIds.filter((id) => id !== excludedMemberId);
    return { ...(await createNextEpoch(holder, pin.trust, memberIds)), cardCount };
  }

  return {
    keyTables: [forums, members, forumRosters, forumKeyCopies, memberCards],
    loadKeys: (listRows) => loadMutex.runExclusive(() => loadKeys(listRows)),
    async sealValue(location, scope, value) {
      if (scope === 'forum') assertCurrentEpoch();
      return cipher.sealValue(location, scope, value);
    },
    openValue: (location, ciphertext) => cipher.openValue(location, ciphertext),
    createKeyRotation: async () => ({ command: rotateForumKey, args: await buildKeyRotation() }),
    buildKeyRotation,
    getCurrentForumKey() {
      assertCurrentEpoch();
      return getForumKey(pin.trust, holder.forumId, pin.trust.epoch);
    },
  };
}
