import {once} from 'node:events';
import net from 'node:net';
import {pipeline} from 'node:stream';

/** Forwards each TCP connection on loopback to the next of targetPorts. */
export class LoadBalancer {
  private readonly targetsByClient = new Map<net.Socket, net.Socket>();
  private readonly server = net.createServer({noDelay: true}, client =>
    this.forwardConnection(client),
  );
  private connectionCount = 0;

  constructor(private readonly targetPorts: number[]) {}

  /** Resolves with the URL of the balancer. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as net.AddressInfo).port}`;
  }

  cutConnections(): void {
    this.targetsByClient.forEach((_target, client) => client.destroy());
  }

  /** Cuts each open connection when its node next answers, so a write commits and its acknowledgement is lost. */
  cutConnectionsAtResponse(): void {
    this.targetsByClient.forEach((target, client) =>
      target.prependOnceListener('data', () => client.destroy()),
    );
  }

  stop(): void {
    this.server.close();
    this.cutConnections();
  }

  private forwardConnection(client: net.Socket): void {
    const port = this.targetPorts[this.connectionCount++ % this.targetPorts.length];
    const target = net.connect({host: '127.0.0.1', port, noDelay: true});
    this.targetsByClient.set(client, target);
    pipeline(client, target, client, () => this.targetsByClient.delete(client));
  }
}
