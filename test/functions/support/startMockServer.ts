import { once } from 'node:events';
import { createServer } from 'node:http';

/** `handleRequest` returns `{ status, body }`, or null to drop the connection. */
export async function startMockServer(handleRequest) {
  const server = createServer((request, response) => {
    const result = handleRequest(request);
    if (!result) return request.socket.destroy();
    response.writeHead(result.status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(result.body ?? {}));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  async function stopServer() {
    server.closeAllConnections();
    await once(server.close(), 'close');
  }

  return { url: `http://127.0.0.1:${server.address().port}`, stopServer };
}
