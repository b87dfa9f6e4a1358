import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import { LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { getMetroPort } from '@/scripts/lib/preview';
import { assertPortIsFree } from '@/scripts/lib/prerequisites';

const CONTENT_TYPES: Record<string, string> = { '.html': 'text/html', '.js': 'text/javascript' };

/** Serves an export at the preview's address. Files are cacheable, as a phone has them on disk. */
export async function servePreview(directory: string): Promise<void> {
  await assertPortIsFree(getMetroPort(), 'preview');
  const server = createServer(async (request, response) => {
    // URL resolves dot segments, so the path cannot leave `directory`.
    const { pathname } = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`);
    const filePath = path.join(directory, path.extname(pathname) ? pathname : 'index.html');
    const content = await readFile(filePath).catch(() => null);
    response.writeHead(content ? 200 : 404, {
      'Content-Type': CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
      'Cache-Control': 'max-age=3600',
    });
    response.end(content);
  });
  await once(server.listen(getMetroPort(), LOOPBACK_HOST), 'listening');
}
