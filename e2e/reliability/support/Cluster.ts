import {execFileSync, spawn} from 'node:child_process';
import type {ChildProcess} from 'node:child_process';
import {randomBytes, randomInt} from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import getPort, {portNumbers} from 'get-port';
import {stopProcess} from '../../../dev/scripts/goServer';
import {serverBinaryPath} from './buildServer';
import {LoadBalancer} from './LoadBalancer';
import {PostgresInstance} from './PostgresInstance';
import {waitUntilPasses} from './waitUntil';

/** Stays below the ephemeral range, from which an outgoing connection could take the port of a stopped process. */
const getLoopbackPort = () =>
  getPort({host: '127.0.0.1', port: portNumbers(randomInt(20_000, 30_000), 32_000)});

/** Two production nodes behind a load balancer, on a PostgreSQL instance of their own. */
export class Cluster {
  serverUrl = '';
  readonly loadBalancer: LoadBalancer;

  private readonly directory = fs.mkdtempSync(path.join(os.tmpdir(), 'gigbag-cluster-'));
  private readonly logPath = path.join(this.directory, 'nodes.log');
  private readonly backupPath = path.join(this.directory, 'gigbag.dump');
  private readonly nodes: ChildProcess[] = [];
  private readonly environment: Record<string, string>;

  private constructor(
    readonly postgres: PostgresInstance,
    private readonly nodePorts: number[],
    smtpPort: number,
  ) {
    this.loadBalancer = new LoadBalancer(nodePorts);
    this.environment = {
      DATABASE_URL: postgres.url,
      JWT_SECRET: randomBytes(32).toString('hex'),
      TLS_PROXY_CIDRS: '127.0.0.1/32',
      PUBLIC_URL: 'https://gigbag.example.com',
      SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
      MAIL_FROM: 'gigbag@example.com',
      STORAGE_DIRECTORY: path.join(this.directory, 'files'),
      ATTEMPTS_PER_ADDRESS: '100000',
    };
  }

  /** No SMTP server listens on the cluster's SMTP port: these tests read no mail. */
  static async create(): Promise<Cluster> {
    const postgres = new PostgresInstance(await getLoopbackPort());
    return new Cluster(
      postgres,
      [await getLoopbackPort(), await getLoopbackPort()],
      await getLoopbackPort(),
    );
  }

  async start(): Promise<void> {
    await this.postgres.start();
    await this.postgres.runClientProgram('createdb', 'gigbag');
    await this.startNodes();
    this.serverUrl = await this.loadBalancer.start();
  }

  async destroy(): Promise<void> {
    this.loadBalancer.stop();
    await this.stopNodes('SIGKILL');
    await this.postgres.destroy();
    fs.rmSync(this.directory, {recursive: true});
  }

  async restartNode(index: number, signal: 'SIGKILL' | 'SIGTERM'): Promise<void> {
    await stopProcess(this.nodes[index], signal);
    await this.startNode(index);
  }

  async restartPostgres(signal: 'SIGINT' | 'SIGQUIT'): Promise<void> {
    await this.postgres.stop(signal);
    await this.postgres.start();
    await Promise.all(this.nodePorts.map(port => this.waitUntilReady(port)));
  }

  createBackup(): Promise<void> {
    return this.postgres.runClientProgram(
      'pg_dump',
      '--format=custom',
      `--file=${this.backupPath}`,
      'gigbag',
    );
  }

  /** Follows docs/deployment.md. */
  async restoreBackup(): Promise<void> {
    await this.stopNodes('SIGTERM');
    await this.postgres.runClientProgram('dropdb', 'gigbag');
    await this.postgres.runClientProgram('createdb', 'gigbag');
    await this.postgres.runClientProgram(
      'pg_restore',
      '--no-owner',
      '--exit-on-error',
      '--dbname=gigbag',
      this.backupPath,
    );
    execFileSync(serverBinaryPath, ['reset-sync-epoch'], {env: this.environment, stdio: 'pipe'});
    await this.startNodes();
  }

  /** Returns the lines of both nodes' logs that contain text. */
  findLogLines(text: string): string[] {
    return fs
      .readFileSync(this.logPath, 'utf8')
      .split('\n')
      .filter(line => line.includes(text));
  }

  private async startNodes(): Promise<void> {
    await Promise.all(this.nodePorts.map((_port, index) => this.startNode(index)));
  }

  private async stopNodes(signal: 'SIGKILL' | 'SIGTERM'): Promise<void> {
    await Promise.all(this.nodes.map(node => stopProcess(node, signal)));
  }

  private startNode(index: number): Promise<void> {
    const logFile = fs.openSync(this.logPath, 'a');
    const env = {...this.environment, HTTP_ADDR: `127.0.0.1:${this.nodePorts[index]}`};
    this.nodes[index] = spawn(serverBinaryPath, {env, stdio: ['ignore', logFile, logFile]});
    fs.closeSync(logFile);
    return this.waitUntilReady(this.nodePorts[index]);
  }

  private waitUntilReady(port: number): Promise<void> {
    return waitUntilPasses(async () => {
      const isReady = await fetch(`http://127.0.0.1:${port}/readyz`).then(
        response => response.ok,
        () => false,
      );
      if (!isReady) {
        throw new Error(
          `node on port ${port} is not ready: ${this.findLogLines('"ERROR"').slice(-3).join('\n')}`,
        );
      }
    });
  }
}
