import { fork } from 'node:child_process';
import path from 'node:path';

export default async function startServerProcess() {
  const serverProcess = fork(path.join(__dirname, 'server-process.ts'), { execArgv: ['--import', 'tsx'] });
  const serverDetails = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) => reject(new Error(`The test server exited with code ${exitCode}`)));
  });
  process.env.PHONE_TEST_SERVER = JSON.stringify(serverDetails);
  globalThis.serverProcess = serverProcess;
}
