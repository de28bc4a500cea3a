import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type AppOptions, createApp } from './app';

export interface ServerOptions extends AppOptions {
  /** 0 selects a free port. */
  port: number;
  /** Defaults to every interface. */
  host?: string;
}

export interface RunningServer {
  port: number;
  /** Stops listening, drains active requests and closes the repository. Idempotent. */
  stop(): Promise<void>;
}

/** Exceeds the 60 s idle timeout of common load balancers, which otherwise reuse closed sockets. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Releases the file descriptor of a download whose client stopped reading. */
const SOCKET_INACTIVITY_TIMEOUT_MS = 120_000;
const DRAIN_TIMEOUT_MS = 15_000;
const DRAIN_POLL_INTERVAL_MS = 100;

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(options));
  server.setTimeout(SOCKET_INACTIVITY_TIMEOUT_MS);
  await once(server.listen(options.port, options.host), 'listening');
  const { port } = server.address() as AddressInfo;
  options.logger.info({ port }, 'Server listening');

  async function stopServer(): Promise<void> {
    await drainConnections(server);
    await options.purchaseRepository.close();
    options.logger.info('Server stopped');
  }

  let shutdown: Promise<void> | undefined;
  return { port, stop: () => (shutdown ??= stopServer()) };
}

export function registerShutdownHandlers(server: RunningServer): void {
  process.on('SIGINT', server.stop);
  process.on('SIGTERM', server.stop);
}

async function drainConnections(server: Server): Promise<void> {
  // close() ends only the keep-alive connections that are idle at the time of the call.
  const pollTimer = setInterval(() => server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(pollTimer);
  clearTimeout(deadlineTimer);
}
