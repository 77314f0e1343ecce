import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '../types/services';

export function createFileExchange(): FileExchange {
  return {
    async shareTextFile(fileName, text) {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
    async pickFile() {
      // No MIME type filter: messaging and cloud apps label JSON files inconsistently.
      const asset = (await getDocumentAsync()).assets?.[0];
      if (!asset) return undefined;
      const file = new File(asset.uri);
      return { sizeBytes: file.size, readText: () => file.text() };
    },
  };
}
