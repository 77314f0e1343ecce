import type { Fetch } from '../../src/services/httpDownload';
import type { Catalog, MediaFile } from '../../src/types/catalog';

export const API_URL = 'https://api.test';
const MEDIA_FILE_BYTES = 10_000;

type FetchResponse = Awaited<ReturnType<Fetch>>;

/** Answers the real catalog client's requests from memory. */
export interface FakeServer {
  catalog: Catalog;
  isReachable: boolean;
  requestedPaths: string[];
  /** Replaces the response to a path, unless it returns undefined. */
  interceptRequest?: (path: string) => FetchResponse | Promise<FetchResponse> | undefined;
  fetch: Fetch;
}

export function createResponse(content: string | Uint8Array, status = 200): FetchResponse {
  const chunks = [
    typeof content === 'string' ? new TextEncoder().encode(content) : content,
  ].values();
  const body = { getReader: () => ({ read: async () => chunks.next() }) };
  return { ok: status === 200, status, body: body as unknown as FetchResponse['body'] };
}

function listMediaFiles(catalog: Catalog, topicId: string): MediaFile[] {
  return catalog.terms
    .filter((term) => term.topicId === topicId)
    .flatMap(({ id, imagePath, audioPath }) => [
      { termId: id, kind: 'image' as const, path: imagePath },
      { termId: id, kind: 'audio' as const, path: audioPath },
    ])
    .map((file) => ({ ...file, url: `${API_URL}/${file.path}`, sizeBytes: MEDIA_FILE_BYTES }));
}

function createContent(catalog: Catalog, path: string): string | Uint8Array {
  if (path === '/catalog') return JSON.stringify(catalog);
  if (path === '/catalog?version') return JSON.stringify({ version: catalog.version });
  const topicId = /^\/media\/([^/]+)$/.exec(path)?.[1];
  return topicId
    ? JSON.stringify({ topicId, files: listMediaFiles(catalog, topicId) })
    : new Uint8Array(MEDIA_FILE_BYTES);
}

export function createFakeServer(catalog: Catalog): FakeServer {
  const server: FakeServer = {
    catalog,
    isReachable: true,
    requestedPaths: [],
    async fetch(url) {
      if (!server.isReachable) throw new TypeError('Network request failed');
      const path = url.slice(API_URL.length);
      server.requestedPaths.push(path);
      return server.interceptRequest?.(path) ?? createResponse(createContent(server.catalog, path));
    },
  };
  return server;
}
