import { indexCatalog } from '../domain/catalogIndex';
import type { Catalog, CatalogIndex } from '../types/catalog';
import type { Device, FileStore } from '../types/services';

/** The file name carries the cache format version. */
export const CATALOG_CACHE_PATH = 'catalog/v1.jsonl';

export interface CacheServices {
  fileStore: Pick<FileStore, 'readText' | 'writeFile'>;
  device: Pick<Device, 'computeChecksum'>;
}

/**
 * The file holds two lines: the checksum of the second line, then the catalog JSON.
 * Only validated catalogs are written, so a launch verifies the checksum instead of every field.
 */
export async function writeCachedCatalog(
  { fileStore, device }: CacheServices,
  catalog: Catalog,
): Promise<void> {
  const json = JSON.stringify(catalog);
  await fileStore.writeFile(CATALOG_CACHE_PATH, `${await device.computeChecksum(json)}\n${json}`);
}

/** Resolves to undefined when the cache is missing or damaged. */
export async function readCachedCatalog({
  fileStore,
  device,
}: CacheServices): Promise<CatalogIndex | undefined> {
  try {
    const text = (await fileStore.readText(CATALOG_CACHE_PATH)) ?? '';
    const newlineIndex = text.indexOf('\n');
    const json = text.slice(newlineIndex + 1);
    // The checksum is computed on a native thread while this thread parses.
    const [checksum, catalog] = await Promise.all([device.computeChecksum(json), JSON.parse(json)]);
    return checksum === text.slice(0, newlineIndex) ? indexCatalog(catalog as Catalog) : undefined;
  } catch {
    return undefined;
  }
}
