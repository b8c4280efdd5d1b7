import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const LISTENING_PATTERN = /Server listening at (http:\/\/127\.0\.0\.1:(\d+))/;

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the production entry point on an ephemeral port. Rejects with its output if it exits before it listens. */
export async function startServerProcess(settings: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: { PGPASSWORD: process.env.PGPASSWORD, HOME: process.env.HOME, PORT: '0', ...settings },
  });
  const outputLines: string[] = [];
  const exited = once(child, 'close').then(([exitCode]) => exitCode);
  const [, url, port] = await new Promise<RegExpMatchArray>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        outputLines.push(line);
        if (LISTENING_PATTERN.test(line)) resolve(line.match(LISTENING_PATTERN));
      });
    }
    void exited.then((exitCode) => reject(new Error(`Server exited with ${exitCode}:\n${outputLines.join('\n')}`)));
  });

  return {
    url,
    port: Number(port),
    outputLines,
    isRunning: () => child.exitCode === null && !child.killed,
    /** Resolves to the exit code, or to `null` if the signal ended the process. */
    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return exited;
    },
  };
}
