import { on } from 'node:events';
import { appendFileSync } from 'node:fs';
import path from 'node:path';
import { createClient } from '@forum/core/client/client';
import { getSyncClient } from '../../../dev/headless-forum';
import { createNodePlatform } from '../../../dev/node-platform';
import { openFileDevice } from './file-device';
import { generateCommands } from './workload';

// The process behind `createWriter`: one member's real client.

const MAX_PENDING_COUNT = 3;

const [serverUrl, directory, peerId] = process.argv.slice(2);
const requests = on(process, 'message');
process.on('disconnect', () => process.exit());

const { storage, keyStore } = openFileDevice(directory);
let crash: { remainingWriteCount: number; isWriteStored: boolean } | undefined;

async function writeBatch(entries) {
  if (!crash || crash.remainingWriteCount-- > 0) return storage.writeBatch(entries);
  if (crash.isWriteStored) await storage.writeBatch(entries);
  process.kill(process.pid, 'SIGKILL');
}

const platform = createNodePlatform(serverUrl, { keyStore, storage: { ...storage, writeBatch } });
const sync = getSyncClient(await createClient(platform));
const commands = generateCommands(peerId);

async function waitForOutboxCapacity() {
  while (sync.status.getState().pendingCount >= MAX_PENDING_COUNT) {
    await new Promise<void>((resolve) => {
      const unsubscribe = sync.status.subscribe(() => resolve(unsubscribe()));
    });
  }
}

async function executeNextCommand() {
  const [command, args] = commands.next().value;
  const line = `${command.name} ${args.id ?? args.messageId}\n`;
  appendFileSync(path.join(directory, 'attempted'), line);
  await sync.execute(command, args);
  appendFileSync(path.join(directory, 'acknowledged'), line);
}

for await (const [request] of requests) {
  crash = request.crash;
  for (let index = 0; index < request.commandCount; index += 1) {
    await waitForOutboxCapacity();
    await executeNextCommand();
  }
  await sync.waitUntilSynced();
  process.send('synced');
}
