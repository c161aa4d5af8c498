import {execFile, execFileSync, spawn} from 'node:child_process';
import type {ChildProcess} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {Client} from 'pg';
import type {QueryResultRow} from 'pg';
import which from 'which';
import {stopProcess} from '../../../dev/scripts/goServer';
import {waitUntilPasses} from './waitUntil';

/** PostgreSQL refuses to run as root, so root runs it as "nobody". */
const owner = process.getuid?.() === 0 ? {uid: 65534, gid: 65534} : undefined;

/** Debian and Ubuntu keep the server programs out of PATH. */
function findProgram(name: string): string {
  const initdbPath = which.sync('initdb', {nothrow: true});
  const directory = initdbPath
    ? path.dirname(fs.realpathSync(initdbPath))
    : execFileSync('pg_config', ['--bindir'], {encoding: 'utf8'}).trim();
  return path.join(directory, name);
}

/** A PostgreSQL server of the test's own, on loopback, which it may crash. */
export class PostgresInstance {
  private readonly directory = fs.mkdtempSync(path.join(os.tmpdir(), 'gigbag-postgres-'));
  private process?: ChildProcess;

  constructor(private readonly port: number) {
    if (owner) {
      fs.chownSync(this.directory, owner.uid, owner.gid);
    }
    const options = [
      '--no-sync',
      '--no-locale',
      '--encoding=UTF8',
      '--auth=trust',
      '--username=postgres',
    ];
    execFileSync(findProgram('initdb'), [...options, this.directory], {
      ...owner,
      cwd: this.directory,
    });
  }

  get url(): string {
    return `postgres://postgres@127.0.0.1:${this.port}/gigbag`;
  }

  async start(): Promise<void> {
    // An empty -k opens no Unix socket.
    const options = ['-D', this.directory, '-h', '127.0.0.1', '-p', String(this.port), '-k', ''];
    this.process = spawn(findProgram('postgres'), options, {
      ...owner,
      cwd: this.directory,
      stdio: 'ignore',
    });
    await waitUntilPasses(() => this.runClientProgram('pg_isready'));
  }

  /** SIGINT is a clean shutdown. SIGQUIT skips the checkpoint, so the next start runs crash recovery. */
  async stop(signal: 'SIGINT' | 'SIGQUIT'): Promise<void> {
    if (this.process) {
      await stopProcess(this.process, signal);
    }
  }

  async destroy(): Promise<void> {
    await this.stop('SIGQUIT');
    fs.rmSync(this.directory, {recursive: true});
  }

  /** Runs a program such as pg_dump against this instance. */
  async runClientProgram(name: string, ...args: string[]): Promise<void> {
    const address = ['--host=127.0.0.1', `--port=${this.port}`, '--username=postgres'];
    await promisify(execFile)(findProgram(name), [...address, ...args]);
  }

  async queryRows<Row extends QueryResultRow>(statement: string): Promise<Row[]> {
    const client = new Client(this.url);
    await client.connect();
    try {
      return (await client.query<Row>(statement)).rows;
    } finally {
      await client.end();
    }
  }
}
