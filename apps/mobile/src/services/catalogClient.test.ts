import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { CATALOG } from '../../test/factories';
import { createCatalogClient } from './catalogClient';

let server: Server;

async function startServer(handleRequest: RequestListener): Promise<string> {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('a catalog split inside a multi-byte character arrives intact', async () => {
  const bytes = Buffer.from(JSON.stringify(CATALOG));
  const splitIndex = bytes.indexOf('ó') + 1;
  const url = await startServer((_, response) =>
    response.write(bytes.subarray(0, splitIndex), () => response.end(bytes.subarray(splitIndex))),
  );

  expect(await createCatalogClient(url, fetch).fetchCatalog()).toEqual(CATALOG);
});

test('an error status rejects with the status', async () => {
  const url = await startServer((_, response) => response.writeHead(503).end());

  await expect(createCatalogClient(url, fetch).fetchVersion()).rejects.toThrow('status 503');
});

test('a topic id is sent as one path segment', async () => {
  const requestedPaths: unknown[] = [];
  const url = await startServer((request, response) => {
    requestedPaths.push(request.url);
    response.end('{"topicId":"a","files":[]}');
  });

  await createCatalogClient(url, fetch).fetchTopicMedia('a/b?c');

  expect(requestedPaths).toEqual(['/media/a%2Fb%3Fc']);
});

test('a connection that closes during a media file rejects', async () => {
  const url = await startServer((_, response) => {
    response
      .writeHead(200, { 'Content-Length': 10_000 })
      .write(Buffer.alloc(4000), () => response.destroy());
  });

  const download = createCatalogClient(url, fetch).fetchMediaFile({
    termId: 'pulse',
    kind: 'audio',
    path: 'pulse.mp3',
    url,
    sizeBytes: 10_000,
  });

  await expect(download).rejects.toThrow('terminated');
});
