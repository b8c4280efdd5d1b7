import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getSyncClient } from '../../../dev/headless-forum';
import { createNodePlatform } from '../../../dev/node-platform';
import { createTestForum, openTestClient } from '../../support/forum';
import type { Deployment } from './deployment';
import { openFileDevice } from './file-device';

function forkWriter(args: string[]) {
  const child = fork(path.join(import.meta.dirname, 'writer-main.ts'), args, { execArgv: ['--import', 'tsx'] });
  return { child, exited: once(child, 'exit') };
}

function createWriter(deployment: Deployment, directory: string, memberId: string, peerId: string) {
  const args = [deployment.url, directory, peerId];
  let { child, exited } = forkWriter(args);
  const readLines = (fileName: string) => readFileSync(path.join(directory, fileName), 'utf8').trimEnd().split('\n');

  /** Resolves once the server has confirmed the commands. */
  async function writeCommands(commandCount: number) {
    child.send({ commandCount });
    const [reply] = await Promise.race([once(child, 'message'), exited]);
    if (reply !== 'synced') throw new Error(`Writer exited with code ${reply}`);
  }

  async function killProcess() {
    child.kill('SIGKILL');
    await exited;
  }

  deployment.addCleanup(killProcess);
  return {
    memberId,
    writeCommands,
    /** The commands for which `execute` was called, in order, as `<name> <target id>`. */
    listAttempted: () => readLines('attempted'),
    /** The commands for which `execute` resolved. */
    listAcknowledged: () => readLines('acknowledged'),
    /** Like `writeCommands`, but the process gets SIGKILL inside one storage write and is started again. */
    async writeCommandsWithCrash(commandCount: number, crash: { remainingWriteCount: number; isWriteStored: boolean }) {
      const targetCount = readLines('acknowledged').length + commandCount;
      child.send({ commandCount, crash });
      const [exitCode, signal] = await exited;
      if (signal !== 'SIGKILL') throw new Error(`Writer exited with code ${exitCode}`);
      ({ child, exited } = forkWriter(args));
      await writeCommands(targetCount - readLines('acknowledged').length);
    },
    /** Ends the process and opens its device in this one. */
    async openReplica() {
      await killProcess();
      const platform = createNodePlatform(deployment.url, openFileDevice(directory));
      const sync = getSyncClient(await openTestClient(deployment, platform));
      await sync.waitUntilSynced();
      return sync;
    },
  };
}

/** Creates a forum whose members each run in a process of their own. The first is the Moderator. */
export async function createWriters(deployment: Deployment, writerCount: number) {
  const names = Array.from({ length: writerCount }, (_, index) => `Member ${index}`);
  function overridePlatform() {
    const directory = path.join(deployment.directory, randomUUID());
    return { ...openFileDevice(directory), directory };
  }
  const members = await createTestForum(deployment, names, { overridePlatform });
  await Promise.all(members.map(({ client }) => client.close()));
  return members.map(({ platform, memberId }, index) =>
    createWriter(deployment, platform.directory, memberId, members.at(index - 1).memberId),
  );
}
