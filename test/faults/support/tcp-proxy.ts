import { once } from 'node:events';
import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import pg from 'pg';

/** Forwards loopback connections to `listTargets()` in turn. */
export async function startTcpProxy(listTargets: () => NetConnectOpts[]) {
  const links = new Set<{ client: Socket; target: Socket }>();
  const sockets = new Set<Socket>();
  let connectionCount = 0;
  let isRefusing = false;

  const server = createServer({ noDelay: true }, (client) => {
    connectionCount += 1;
    const targets = listTargets();
    if (isRefusing || targets.length === 0) return void client.resetAndDestroy();
    const target = connect({ noDelay: true, ...targets[connectionCount % targets.length] });
    const link = { client, target };
    links.add(link);
    for (const [source, destination] of [
      [client, target],
      [target, client],
    ]) {
      sockets.add(source);
      source.pipe(destination);
      source.on('error', () => undefined);
      source.on('close', () => {
        sockets.delete(source);
        if (links.delete(link)) destination.destroySoon();
      });
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function dropConnections() {
    for (const socket of sockets) socket.destroy();
  }

  return {
    port: server.address().port,
    getConnectionCount: () => connectionCount,
    dropConnections,
    setRefusing: (value: boolean) => void (isRefusing = value),
    /** Each open connection delivers its next request and loses the reply. */
    dropConnectionsAtNextReply() {
      for (const { client, target } of links)
        target
          .unpipe(client)
          .once('data', () => client.destroy())
          .resume();
    },
    /** The open connections fall silent for good: neither end learns that the other has closed. */
    stallConnections() {
      for (const { client, target } of links) {
        client.unpipe(target);
        target.unpipe(client);
      }
      links.clear();
    },
    close() {
      server.close();
      dropConnections();
    },
  };
}

/** Returns a proxy in front of PostgreSQL, and the URL that reaches the same database through it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const proxy = await startTcpProxy(() => [
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  ]);
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(proxy.port));
  return { ...proxy, url: url.href };
}
