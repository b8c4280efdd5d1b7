import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { insertRow } from '@forum/core/sync/changes';
import { MAX_FRAME_BYTES } from '@forum/core/sync/protocol';
import { createRegistry } from '@forum/core/sync/registry';
import { openSyncClient } from '@forum/core/sync/sync-client';
import { forums, members } from '@forum/core/sync/system-tables';
import { createSyncEngine } from '@forum/server/sync/engine';
import { pino } from 'pino';
import { afterAll, onTestFinished } from 'vitest';
import { WebSocketServer } from 'ws';
import { createMemoryStorage } from '@forum/core/memory-storage';
import { createNodeNetwork, createNodePlatform } from '../../../dev/node-platform';
import { createTestDatabase } from '../../support/database';
import { createFaultyNetwork } from '../../support/faulty-network';
import { createTabGroup } from '../../support/tab-group';
import * as fixtureFeature from './fixture-feature';
import { createFixtureSealer } from './fixture-sealer';

const registry = createRegistry([fixtureFeature]);

/** The engine on a bare WebSocket server. A token is the id of the user, the device and the member. */
async function startEngine(db) {
  const authenticate = async (token) => ({ userId: token, deviceId: token });
  const findDisconnections = async () => [];
  const logger = pino({ level: 'error' });
  const engine = await createSyncEngine({
    db,
    registry,
    effects: [],
    clock: Date,
    logger,
    authenticate,
    findDisconnections,
  });
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0, maxPayload: MAX_FRAME_BYTES });
  server.on('connection', (socket) => engine.acceptSocket(socket.on('error', () => undefined)));
  await once(server, 'listening');
  return { engine, server, url: `http://127.0.0.1:${server.address().port}` };
}

async function openDevice(
  url,
  forumId,
  memberId,
  shared = { storage: createMemoryStorage(), createTabs: createTabGroup() },
) {
  const network = createFaultyNetwork(createNodeNetwork(url));
  const accessEndReasons = [];
  const openSync = () =>
    openSyncClient({
      platform: createNodePlatform(url, { network, tabs: shared.createTabs(), logError: () => undefined }),
      storage: shared.storage,
      registry,
      sealer: createFixtureSealer(),
      forumId,
      memberId,
      getToken: () => memberId,
      onAccessEnded: (reason) => accessEndReasons.push(reason),
    });
  const device = {
    memberId,
    network,
    accessEndReasons,
    storage: shared.storage,
    sync: await openSync(),
    async restart() {
      await device.sync.close();
      device.sync = await openSync();
    },
    openTab: () => openDevice(url, forumId, memberId, shared),
    openSecondDevice: () => openDevice(url, forumId, memberId),
  };
  onTestFinished(() => device.sync.close());
  await device.sync.waitUntilSynced();
  return device;
}

/** Starts two engines on one database for the calling test file. A forum's devices alternate between them. */
export async function startEngineFixture() {
  const db = await createTestDatabase();
  await fixtureFeature.createFixtureTables(db.kysely);
  const processes = [await startEngine(db), await startEngine(db)];
  afterAll(async () => {
    for (const { engine, server } of processes) await engine.close().then(() => server.close());
    await db.close();
  });

  async function createForum(memberCount) {
    const forumId = randomUUID();
    const memberIds = Array.from({ length: memberCount }, () => randomUUID());
    const member = { displayName: 'Member', active: true, leftAt: null, syncGeneration: 0 };
    const forum = { name: 'Forum', timeZone: 'UTC', epoch: 1, keyRotationRequired: false, restoredAt: null };
    await processes[0].engine.createForum(forumId, ({ now }) => ({
      changes: [
        insertRow(forums, { ...forum, id: forumId, moderatorId: memberIds[0], createdAt: now }),
        ...memberIds.map((id) => insertRow(members, { ...member, id, userId: id, joinedAt: now })),
      ],
    }));
    const devices = await Promise.all(memberIds.map((id, index) => openDevice(processes[index % 2].url, forumId, id)));
    return { forumId, devices };
  }

  return { db, engine: processes[0].engine, url: processes[0].url, createForum };
}

/** Waits until every device has sent its outbox and received the other devices' changes. */
export async function syncDevices(devices) {
  await Promise.all(devices.map((device) => device.sync.waitUntilSynced()));
  await Promise.all(devices.map((device) => device.sync.waitUntilSynced()));
}

export async function addNote(device, values = {}) {
  const note = { id: randomUUID(), topic: 'general', isShared: true, text: 'A note', ...values };
  await device.sync.execute(fixtureFeature.addNotes, { notes: [note] });
  return note;
}

export async function listNoteTexts(device) {
  return (await device.sync.listRows(fixtureFeature.notes)).map((note) => note.text);
}

export function getCount(device) {
  return device.sync.getLoadedRows(fixtureFeature.counters)[0]?.count ?? 0;
}
