import { isSubset } from 'es-toolkit/array/isSubset';
import { union } from 'es-toolkit/array/union';
import type { Platform } from '../platform';
import { EMPTY_TRUST, extendTrust, findNewestOwnCopy, type ForumTrust, type KeyHolder } from './forum-trust';
import type { KeyRows } from './key-rows';

/** What a device stores about a forum's keys. */
export interface Pin {
  trust: ForumTrust;
  /** The forum's `restoredAt` when `trust` was verified. */
  restoredAt: string | null;
  /** The forum keys pinned before a rollback. Someone who was removed since may hold them. */
  abandonedKeys: string[];
  /** The newest epoch pinned before this device erased the forum. Keys up to it count as abandoned too. */
  erasedEpoch: number;
  /** Set from a rollback until there is a new forum key that only these public keys can read. */
  approvedKeys: string[] | null;
}

export const EMPTY_PIN: Pin = {
  trust: EMPTY_TRUST,
  restoredAt: null,
  abandonedKeys: [],
  erasedEpoch: 0,
  approvedKeys: null,
};

/**
 * Returns the part of `pin` that outlasts a membership. It holds no secret. Without it, a server could void the pin by
 * reporting the membership as ended and then as active again.
 */
export function redactPin({ trust, erasedEpoch, approvedKeys }: Pin): Pin {
  return {
    ...EMPTY_PIN,
    erasedEpoch: Math.max(erasedEpoch, trust.epoch),
    approvedKeys: approvedKeys ?? Object.values(trust.activeKeys),
  };
}

function isContinuation(trust: ForumTrust, pinned: ForumTrust): boolean {
  const hasPinnedKey = trust.keysByEpoch[pinned.epoch] === pinned.keysByEpoch[pinned.epoch];
  return hasPinnedKey && isSubset(Object.keys(trust.keyOwners), Object.keys(pinned.keyOwners));
}

function hasAbandonedKey({ trust, abandonedKeys, erasedEpoch }: Pin): boolean {
  return trust.epoch <= erasedEpoch || abandonedKeys.some((key) => key === trust.keysByEpoch[trust.epoch]);
}

function rollBackPin(pin: Pin, restoredTrust: ForumTrust): Pin {
  return {
    ...pin,
    trust: { ...restoredTrust, vouches: pin.trust.vouches },
    abandonedKeys: union(pin.abandonedKeys, Object.values(pin.trust.keysByEpoch)),
    approvedKeys: pin.approvedKeys ?? Object.values(pin.trust.activeKeys),
  };
}

/**
 * Extends `pin` with what `rows` prove. A restored database may have lost epochs and cards, and a device cannot tell
 * that from a server that lies about it. It follows the rollback in order to read, and seals nothing until it is over.
 */
export async function advancePin(
  holder: KeyHolder,
  pin: Pin,
  forum: { epoch: number; restoredAt: string | null },
  rows: KeyRows,
  logError: Platform['logError'],
): Promise<Pin> {
  const { restoredAt } = forum;
  if (pin.trust.epoch === 0) {
    const trust = await extendTrust(holder, EMPTY_TRUST, rows, logError);
    // Every departure rotates the key, so a member who has really rejoined did so in a later epoch.
    const ownEpoch = (await findNewestOwnCopy(holder, rows.copies))?.epoch ?? 0;
    const approvedKeys = trust.epoch > 0 && ownEpoch > pin.erasedEpoch ? null : pin.approvedKeys;
    return { ...pin, restoredAt, approvedKeys, trust: { ...trust, vouches: [] } };
  }

  let nextPin = { ...pin, restoredAt };
  if (restoredAt !== pin.restoredAt) {
    const trust = await extendTrust(holder, EMPTY_TRUST, rows, logError);
    const isVerified = trust.epoch > 0 && trust.epoch === forum.epoch;
    if (isVerified && !isContinuation(trust, pin.trust)) nextPin = rollBackPin(nextPin, trust);
  }
  nextPin = { ...nextPin, trust: await extendTrust(holder, nextPin.trust, rows, logError) };

  const { trust, approvedKeys } = nextPin;
  const isRollbackOver = approvedKeys && !hasAbandonedKey(nextPin) && isSubset(approvedKeys, trust.readerKeys);
  return isRollbackOver ? { ...nextPin, approvedKeys: null } : nextPin;
}

/** Whether the current forum key is held by nobody but `activeMemberIds`, with their current public keys. */
export function isKeyExclusive(pin: Pin, activeMemberIds: readonly string[]): boolean {
  const activeKeys = activeMemberIds.map((memberId) => pin.trust.activeKeys[memberId]);
  return pin.approvedKeys === null && !hasAbandonedKey(pin) && isSubset(activeKeys, pin.trust.readerKeys);
}

/** Returns those of `activeMemberIds` who had left, had other keys or were unknown before a rollback. */
export function listUnapprovedMemberIds({ trust, approvedKeys }: Pin, activeMemberIds: readonly string[]): string[] {
  if (approvedKeys === null) return [];
  return activeMemberIds.filter((memberId) => !approvedKeys.some((key) => key === trust.activeKeys[memberId]));
}
