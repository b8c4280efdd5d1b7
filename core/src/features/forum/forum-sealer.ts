import { Mutex } from 'async-mutex';
import { union } from 'es-toolkit/array/union';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createNextEpoch } from '../../keys/epochs';
import type { ForumKey } from '../../keys/forum-key';
import { getForumKey, type KeyHolder, type Vouch } from '../../keys/forum-trust';
import { canSkipEpochsAfter } from '../../keys/key-rows';
import type { Keyring } from '../../keys/keyring';
import { advancePin, EMPTY_PIN, isKeyExclusive, listUnapprovedMemberIds, redactPin, type Pin } from '../../keys/pin';
import { createValueCipher } from '../../keys/value-cipher';
import type { KeyValueStorage, Platform } from '../../platform';
import type { KeyScope } from '../../sync/sealed';
import type { ListKeyRows, Sealer } from '../../sync/sealer';
import { forums, members } from '../../sync/system-tables';
import { rotateForumKey } from './commands';
import type { KeyRotation } from './key-rotation';
import { forumKeyCopies, forumRosters, memberCards } from './tables';

const PIN_STORAGE_KEY = 'keys/pin';

/** Per start of the app. It stops two devices that trust different keys from replacing each other's epochs for ever. */
const MAX_REPLACED_EPOCHS = 5;

export interface KeyStatus {
  /** The vouches that this device has verified since its first sync. */
  vouches: Vouch[];
  /** Members whose access a database restore brought back. Shared writes wait until they are removed or approved. */
  unapprovedMemberIds: string[];
}

export interface ForumSealer extends Sealer {
  status: Pick<StoreApi<KeyStatus>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Throws unless the device has verified the forum's current epoch. */
  getCurrentForumKey: () => ForumKey;
  /** Builds the next epoch for the active members other than `excludedMemberId`. */
  buildKeyRotation: (excludedMemberId?: string) => Promise<KeyRotation>;
  /** Builds the next epoch, whose roster names the current identity of `keyring` as this member's. */
  buildKeyReplacement: (keyring: Keyring) => Promise<KeyRotation>;
  /** Lets this device share with `status.unapprovedMemberIds`. */
  approveRestoredMembers: () => Promise<void>;
}

export function createKeyStatusStore(): StoreApi<KeyStatus> {
  return createStore<KeyStatus>(() => ({ vouches: [], unapprovedMemberIds: [] }));
}

/** Connects the cryptography in `core/keys` to the forum's tables and the device's pin. */
export async function createForumSealer(
  holder: KeyHolder,
  storage: KeyValueStorage<unknown>,
  logError: Platform['logError'],
): Promise<ForumSealer> {
  // Values under `account/` are kept when the forum is erased from the device.
  const redactedPinKey = `account/pin/${holder.forumId}`;

  async function readStoredPin(): Promise<Pin> {
    const [storedPin, redactedPin] = (await storage.getMany([PIN_STORAGE_KEY, redactedPinKey])) as [Pin?, Pin?];
    return storedPin ?? redactedPin ?? EMPTY_PIN;
  }

  let pin = await readStoredPin();
  let cipher = await createValueCipher(holder, pin.trust);
  let serverState = {
    epoch: 0,
    keyRotationRequired: false,
    cardCount: 0,
    activeMemberIds: [] as string[],
    canSkipEpochs: false,
  };
  const replacedEpochs = new Set<number>();
  const status = createKeyStatusStore();
  const pinMutex = new Mutex();

  async function setState(nextPin: Pin, nextServerState = serverState): Promise<void> {
    if (!isEqual(nextPin, pin)) {
      // On a full device the keys still work, and are verified again at the next start.
      await storage
        .writeBatch([
          [PIN_STORAGE_KEY, nextPin],
          [redactedPinKey, redactPin(nextPin)],
        ])
        .catch((error: unknown) => logError('Failed to store the key pin', error));
      cipher = await createValueCipher(holder, nextPin.trust);
    }
    pin = nextPin;
    serverState = nextServerState;
    const unapprovedMemberIds = listUnapprovedMemberIds(pin, serverState.activeMemberIds);
    status.setState({ vouches: pin.trust.vouches, unapprovedMemberIds });
  }

  async function approveKeys(publicKeys: readonly string[]): Promise<void> {
    if (pin.approvedKeys) await setState({ ...pin, approvedKeys: union(pin.approvedKeys, publicKeys) });
  }

  /** The member may have given their approval in another tab. */
  async function adoptStoredApproval(): Promise<void> {
    if (!pin.approvedKeys) return;
    const { approvedKeys, trust } = await readStoredPin();
    await approveKeys(approvedKeys ?? Object.values(trust.activeKeys));
  }

  async function loadKeys(listRows: ListKeyRows): Promise<void> {
    const [forum] = listRows(forums);
    if (!forum) return;
    const { epoch, keyRotationRequired } = forum;
    const activeMemberIds = listRows(members).flatMap(({ id, active }) => (active ? [id] : []));
    const rows = {
      rosters: listRows(forumRosters),
      copies: listRows(forumKeyCopies),
      cards: listRows(memberCards),
      activeMemberIds,
    };
    await adoptStoredApproval();
    const nextPin = await advancePin(holder, pin, forum, rows, logError);
    const canSkipEpochs = canSkipEpochsAfter(rows, holder.memberId, nextPin.trust.epoch);
    await setState(nextPin, {
      epoch,
      keyRotationRequired,
      cardCount: rows.cards.length,
      activeMemberIds,
      canSkipEpochs,
    });
  }

  /** An older key may be known to a removed member, so nothing new is sealed with it. */
  function assertCurrentEpoch(): void {
    if (pin.trust.epoch < serverState.epoch) throw new Error(`Epoch ${serverState.epoch} is not verified`);
  }

  function assertSealable(scope: KeyScope): void {
    if (scope === 'forum') {
      assertCurrentEpoch();
      const isExclusive = isKeyExclusive(pin, serverState.activeMemberIds);
      if (!isExclusive) throw new Error(`The key of epoch ${pin.trust.epoch} must be rotated before use`);
    } else if (scope !== 'account' && listUnapprovedMemberIds(pin, [scope.pairWith]).length > 0) {
      throw new Error(`The public key of recipient ${scope.pairWith} is not approved after a rollback`);
    }
  }

  /** Whether this device rejected the current epoch, or its roster would cost a new member some history. */
  function isEpochDefective(): boolean {
    return pin.trust.epoch < serverState.epoch ? serverState.canSkipEpochs : pin.trust.hasUnsharedKeys;
  }

  function needsKeyRotation(): boolean {
    if (status.getState().unapprovedMemberIds.length > 0) return false;
    if (isEpochDefective() && replacedEpochs.size < MAX_REPLACED_EPOCHS) return true;
    if (pin.trust.epoch < serverState.epoch) return false;
    return serverState.keyRotationRequired || !isKeyExclusive(pin, serverState.activeMemberIds);
  }

  async function buildRotation(keyring: Keyring, excludedMemberId?: string): Promise<KeyRotation> {
    const { activeMemberIds, cardCount, canSkipEpochs } = serverState;
    if (!canSkipEpochs) assertCurrentEpoch();
    const memberIds = activeMemberIds.filter((id) => id !== excludedMemberId);
    const epoch = Math.max(pin.trust.epoch, serverState.epoch) + 1;
    return { ...(await createNextEpoch({ ...holder, keyring }, pin.trust, memberIds, epoch)), cardCount };
  }

  return {
    status,
    keyTables: [forums, members, forumRosters, forumKeyCopies, memberCards],
    loadKeys: (listRows) => pinMutex.runExclusive(() => loadKeys(listRows)),
    async sealValue(location, scope, value) {
      if (pin.approvedKeys) await pinMutex.runExclusive(adoptStoredApproval);
      assertSealable(scope);
      return cipher.sealValue(location, scope, value);
    },
    openValue: (location, ciphertext) => cipher.openValue(location, ciphertext),
    needsKeyRotation,
    async createKeyRotation() {
      if (isEpochDefective()) replacedEpochs.add(serverState.epoch);
      return { command: rotateForumKey, args: await buildRotation(holder.keyring) };
    },
    buildKeyRotation: (excludedMemberId) => buildRotation(holder.keyring, excludedMemberId),
    buildKeyReplacement: (keyring) => buildRotation(keyring),
    approveRestoredMembers() {
      const publicKeys = serverState.activeMemberIds.flatMap((memberId) => pin.trust.activeKeys[memberId] ?? []);
      return pinMutex.runExclusive(() => approveKeys(publicKeys));
    },
    getCurrentForumKey() {
      assertCurrentEpoch();
      return getForumKey(pin.trust, holder.forumId, pin.trust.epoch);
    },
  };
}
