import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { S3Settings } from '@forum/server/settings';
import getPort from 'get-port';

const CREDENTIALS = { accessKey: 'test-access-key', secretKey: 'test-secret-key' };

/** Starts SeaweedFS on loopback. It accepts writes some seconds later, and creates the bucket at the first one. */
export async function startSeaweedFs(executablePath: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'forum-seaweedfs-'));
  const configPath = path.join(directory, 's3.json');
  const identity = { name: 'test', credentials: [CREDENTIALS], actions: ['Admin'] };
  await writeFile(configPath, JSON.stringify({ identities: [identity] }));

  const flags: Record<string, string | number | boolean> = {
    dir: directory,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 64,
    'volume.max': 32,
    'filer.localSocket': path.join(directory, 'filer.sock'),
    s3: true,
    's3.config': configPath,
    's3.localSocket': path.join(directory, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const service of ['master', 'volume', 'filer', 's3']) {
    flags[`${service}.port`] = await getPort({ host: '127.0.0.1' });
    flags[`${service}.port.grpc`] = await getPort({ host: '127.0.0.1' });
  }
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const child = spawn(executablePath, ['-logtostderr', 'server', ...args], { cwd: directory, stdio: 'ignore' });
  const exited = once(child, 'exit');

  const settings: S3Settings = {
    S3_ENDPOINT: `http://127.0.0.1:${flags['s3.port']}`,
    S3_REGION: 'us-east-1',
    S3_BUCKET: 'forum-test',
    S3_ACCESS_KEY_ID: CREDENTIALS.accessKey,
    S3_SECRET_ACCESS_KEY: CREDENTIALS.secretKey,
  };
  return {
    settings,
    async stop() {
      child.kill('SIGKILL');
      await exited;
      await rm(directory, { recursive: true });
    },
  };
}
