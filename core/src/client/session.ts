import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApi, type Api } from '../http/api';
import { createEncryptedStorage } from '../keys/encrypted-storage';
import { isCurrentAccountKey, openKeyring } from '../keys/keyring';
import type { KeyValueStorage, Platform } from '../platform';
import type { AccessEndReason } from '../sync/protocol';
import type { Registry } from '../sync/registry';
import { isSameState, type ClientState } from './client-state';
import { openForumConnection, type ForumConnection } from './forum-connection';
import { loadSessionRecord, saveSessionRecord, wipeDevice, wipeForum, type SessionRecord } from './session-record';

/** Names both the lock and the broadcast channel that the tabs share. */
const SESSION_CHANNEL = 'session';

type RecordUpdate = (stored: SessionRecord | null) => SessionRecord | null;

/** The context of every account and membership operation. `state` is derived from the stored record. */
export interface Session {
  platform: Platform;
  api: Api;
  storage: KeyValueStorage<unknown>;
  state: Pick<StoreApi<ClientState>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Counts the grants for which the member proved a secret in this tab. `state` also changes without one. */
  grantCount: StoreApi<number>;
  getRecord: () => SessionRecord | null;
  getForumConnection: () => ForumConnection | null;
  /**
   * Replaces the stored record and updates `state` in every tab. `null` or another account wipes the device; another
   * membership wipes the forum.
   */
  updateRecord: (update: RecordUpdate) => Promise<void>;
  close: () => Promise<void>;
}

function applyAccessEnd(record: SessionRecord, reason: AccessEndReason): SessionRecord | null {
  if (reason === 'token-expired') return { ...record, token: null };
  return reason === 'membership-ended' ? { ...record, membership: null } : null;
}

/** The parts of a record that an open forum connection depends on. A renewed token is not one of them. */
function getConnectionInputs(record: SessionRecord | null): unknown[] {
  return [record?.deviceId, record?.membership, record?.sealedKeys?.sealedKeyring, Boolean(record?.token)];
}

export function createSession(platform: Platform, registry: Registry): Session {
  const { keyStore, network, tabs, logError } = platform;
  const storage = createEncryptedStorage(platform);
  const stores = { keyStore, storage };
  const state = createStore<ClientState>(() => ({ phase: 'signed-out', expiredAccount: null }));
  let record: SessionRecord | null = null;
  let connection: ForumConnection | null = null;
  let isClosed = false;

  async function closeConnection(): Promise<void> {
    await connection?.sync.close();
    connection = null;
  }

  function endAccess(reason: AccessEndReason, isAffected: (stored: SessionRecord) => boolean): Promise<void> {
    return updateRecord((stored) => (stored && isAffected(stored) ? applyAccessEnd(stored, reason) : stored));
  }

  async function resolveState(): Promise<ClientState> {
    if (!record?.token) return { phase: 'signed-out', expiredAccount: record?.account ?? null };
    const { account, accountKey, deviceId, sealedKeys, membership, token } = record;
    if (!accountKey || !sealedKeys) return { phase: 'needs-unlock', account };
    // A crash between the two writes of a record can leave a new keyring beside the replaced account key.
    const hasCurrentKey = await isCurrentAccountKey(platform.crypto, accountKey, sealedKeys.sealedKeyring);
    if (!hasCurrentKey) return { phase: 'needs-unlock', account };
    if (!membership) return { phase: 'no-forum', account };
    const keyring = await openKeyring(platform.crypto, accountKey, sealedKeys.sealedKeyring);
    connection ??= await openForumConnection(membership, keyring, {
      platform,
      storage,
      registry,
      getToken: () => record?.token ?? token,
      onAccessEnded(reason) {
        const ending = endAccess(reason, (stored) => stored.deviceId === deviceId);
        ending.catch((error: unknown) => logError('Failed to end access', error));
      },
    });
    return { phase: 'member', account, sync: connection.sync };
  }

  async function storeRecord(stored: SessionRecord | null, next: SessionRecord | null): Promise<void> {
    // Every tab repeats a wipe once its own connection is closed, which erases anything that it wrote in between.
    if (!next || next.account.id !== stored?.account.id) await wipeDevice(stores);
    else if (!next.membership || !isEqual(next.membership, stored.membership)) await wipeForum(stores);
    if (next && next !== stored) await saveSessionRecord(stores, next);
    if (next !== stored) tabs.broadcast(SESSION_CHANNEL, 'changed');
  }

  function updateRecord(update: RecordUpdate): Promise<void> {
    return tabs.runExclusive(SESSION_CHANNEL, async () => {
      if (isClosed) return;
      storage.discardCachedKey();
      const stored = await loadSessionRecord(stores);
      const next = update(stored);
      if (!isEqual(getConnectionInputs(next), getConnectionInputs(record))) await closeConnection();
      await storeRecord(stored, next);
      record = next;
      const nextState = await resolveState();
      if (!isSameState(nextState, state.getState())) state.setState(nextState, true);
    });
  }

  const unsubscribeFromTabs = tabs.subscribe(SESSION_CHANNEL, () => {
    updateRecord((stored) => stored).catch((error: unknown) => logError('Failed to reload the session', error));
  });

  return {
    platform,
    storage,
    state,
    updateRecord,
    api: createApi({
      network,
      getToken: () => record?.token ?? null,
      onAccessEnded: (reason, token) => endAccess(reason, (stored) => stored.token === token),
    }),
    grantCount: createStore(() => 0),
    getRecord: () => record,
    getForumConnection: () => connection,
    close() {
      isClosed = true;
      unsubscribeFromTabs();
      return tabs.runExclusive(SESSION_CHANNEL, closeConnection);
    },
  };
}
