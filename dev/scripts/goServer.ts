import {spawn} from 'node:child_process';
import type {ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import which from 'which';
import {projectRoot, runCommand} from './runCommand';

const START_TIMEOUT_MS = 120_000;
const binaryPath = path.join(
  projectRoot,
  'build',
  process.platform === 'win32' ? 'dev-server.exe' : 'dev-server',
);

export function buildDevServer(): void {
  if (!which.sync('go', {nothrow: true})) {
    throw new Error('Go is not on PATH. Install Go 1.26 or later from https://go.dev/dl/.');
  }
  runCommand('go', ['-C', 'server', 'build', '-o', binaryPath, './dev']);
}

export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = 'SIGTERM',
): Promise<void> {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill(signal);
    await once(child, 'exit');
  }
}

/** Runs the binary of buildDevServer, and resolves when it answers on port. */
export async function startDevServer(
  port: number,
  environment: Record<string, string>,
): Promise<ChildProcess> {
  const child = spawn(binaryPath, {
    cwd: path.join(projectRoot, 'server'),
    env: {...process.env, HTTP_ADDR: `localhost:${port}`, ...environment},
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadline) {
    if (
      await fetch(`http://localhost:${port}/healthz`).then(
        response => response.ok,
        () => false,
      )
    ) {
      return child;
    }
    await sleep(100);
  }
  await stopProcess(child);
  throw new Error(`The Go server did not start on port ${port}. Its output is above.`);
}
