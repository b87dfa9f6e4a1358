import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { getPortOffset } from '@/dev/emulatorEnvironment';
import { getEmulatorPorts, LOOPBACK_HOST } from '@/dev/emulatorSettings';

/** One device's TCP route to the emulators. Disconnecting also cuts the requests in flight. */
export async function createNetworkProxy() {
  const sockets = new Set<Socket>();
  let isConnected = true;

  function forwardSocket(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.setNoDelay().pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  async function startServer(emulatorPort: number) {
    const server = createServer((deviceSocket) => {
      if (!isConnected) return void deviceSocket.resetAndDestroy();
      const emulatorSocket = connect(emulatorPort, LOOPBACK_HOST);
      forwardSocket(deviceSocket, emulatorSocket);
      forwardSocket(emulatorSocket, deviceSocket);
    });
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    return { port: (server.address() as AddressInfo).port, close: () => server.close() };
  }

  function setConnected(value: boolean): void {
    isConnected = value;
    if (!isConnected) sockets.forEach((socket) => socket.destroy());
  }

  const emulatorPorts = getEmulatorPorts(getPortOffset());
  const auth = await startServer(emulatorPorts.auth);
  const firestore = await startServer(emulatorPorts.firestore);
  const functions = await startServer(emulatorPorts.functions);

  return {
    ports: { auth: auth.port, firestore: firestore.port, functions: functions.port },
    setConnected,
    close(): void {
      setConnected(false);
      [auth, firestore, functions].forEach((server) => server.close());
    },
  };
}
