import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { transform } from 'esbuild';

async function downloadFile(url: URL) {
  const response = await fetch(url);
  let body = Buffer.from(await response.arrayBuffer());
  if (response.ok && url.pathname.endsWith('.bundle')) {
    // A quarter of the bundle is comments and indentation. Identifiers stay, so stack traces keep their names.
    body = Buffer.from((await transform(body, { minifyWhitespace: true })).code);
  }
  return { status: response.status, contentType: response.headers.get('Content-Type') ?? '', body };
}

/**
 * Serves the files of `metroUrl` as immutable, and downloads each once. Metro forbids caching, which makes the page
 * and both of its iframes download and compile the same bundle.
 */
export async function startCachingProxy(metroUrl: string) {
  const filesByPath = new Map<string, ReturnType<typeof downloadFile>>();
  const server = createServer(async ({ url: path = '/' }, response) => {
    if (!filesByPath.has(path)) filesByPath.set(path, downloadFile(new URL(metroUrl + path)));
    const { status, contentType, body } = await filesByPath.get(path)!;
    response.writeHead(status, { 'Content-Type': contentType, 'Cache-Control': 'max-age=86400, immutable' }).end(body);
  });
  await once(server.listen(0, 'localhost'), 'listening');
  return { url: `http://localhost:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
