import { indexCatalog } from '../domain/catalogIndex';
import type { Catalog, CatalogIndex } from '../types/catalog';
import type { FileStore } from '../types/services';

/** The file name carries the cache format version. */
export const CATALOG_CACHE_PATH = 'catalog/v1.jsonl';

/**
 * The file holds two lines: the character count of the second line, then the catalog JSON.
 * Only validated catalogs are written, so a launch checks the count instead of every field.
 */
export async function writeCachedCatalog(
  fileStore: Pick<FileStore, 'writeFile'>,
  catalog: Catalog,
): Promise<void> {
  const json = JSON.stringify(catalog);
  await fileStore.writeFile(CATALOG_CACHE_PATH, `${json.length}\n${json}`);
}

/** Resolves to undefined when the cache is missing or damaged. */
export async function readCachedCatalog(
  fileStore: Pick<FileStore, 'readText'>,
): Promise<CatalogIndex | undefined> {
  try {
    const text = (await fileStore.readText(CATALOG_CACHE_PATH)) ?? '';
    const newlineIndex = text.indexOf('\n');
    const json = text.slice(newlineIndex + 1);
    if (Number(text.slice(0, newlineIndex)) !== json.length) return undefined;
    return indexCatalog(JSON.parse(json) as Catalog);
  } catch {
    return undefined;
  }
}
