import { z } from 'zod';

import { catalogSchema, catalogVersionSchema, topicMediaSchema } from '../types/catalogSchemas';
import type { CatalogClient } from '../types/services';
import { downloadBytes, type Fetch } from './httpDownload';

export function createCatalogClient(apiUrl: string, fetch: Fetch): CatalogClient {
  async function fetchJson(path: string): Promise<unknown> {
    return JSON.parse(new TextDecoder().decode(await downloadBytes(fetch, `${apiUrl}${path}`)));
  }

  return {
    async fetchVersion() {
      return catalogVersionSchema.parse(await fetchJson('/catalog?version')).version;
    },
    async fetchCatalog() {
      return z.compile(catalogSchema).parse(await fetchJson('/catalog'));
    },
    async fetchTopicMedia(topicId) {
      return topicMediaSchema.parse(await fetchJson(`/media/${encodeURIComponent(topicId)}`)).files;
    },
    async fetchMediaFile({ url, sizeBytes }) {
      const bytes = await downloadBytes(fetch, url);
      if (bytes.length !== sizeBytes) {
        throw new Error(`GET ${url} returned ${bytes.length} bytes; expected ${sizeBytes}.`);
      }
      return bytes;
    },
  };
}
