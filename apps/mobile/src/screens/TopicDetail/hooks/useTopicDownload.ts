import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useEnvironmentStore, useMediaStore } from '../../../context/storeHooks';
import { listTopicTerms } from '../../../domain/catalogIndex';
import { listMediaReferences, type MediaReference } from '../../../domain/mediaReferences';
import { useCatalog } from '../../../hooks/useStudyContext';
import type { MediaStatus } from '../../../stores/mediaStore';
import type { MediaFile } from '../../../types/catalog';

type DownloadStatus = 'available' | 'downloading' | 'complete' | 'failed' | 'offline';

interface TopicDownload {
  status: DownloadStatus;
  /** From 0 to 1. */
  progress: number;
  /** Undefined until the server has listed the topic's files. */
  size?: { cachedBytes: number; totalBytes: number };
  startDownload: () => void;
}

function getDownloadStatus(fileStatuses: MediaStatus[], isOnline: boolean): DownloadStatus {
  if (fileStatuses.every((status) => status === 'cached')) return 'complete';
  if (!isOnline) return 'offline';
  // Thumbnails download on their own. Only a request for the whole topic leaves no file absent.
  if (fileStatuses.includes('absent')) return 'available';
  return fileStatuses.includes('downloading') ? 'downloading' : 'failed';
}

function sumFileSizes(files: MediaFile[], references: MediaReference[]): number {
  const getKey = ({ kind, termId }: MediaFile | MediaReference): string => `${kind}/${termId}`;
  const keys = new Set(references.map(getKey));
  return files.reduce((sum, file) => sum + (keys.has(getKey(file)) ? file.sizeBytes : 0), 0);
}

export function useTopicDownload(topicId: string): TopicDownload {
  const catalog = useCatalog();
  const isOnline = useEnvironmentStore((state) => state.isOnline);
  const fetchTopicFiles = useMediaStore((state) => state.fetchTopicFiles);
  const requestFiles = useMediaStore((state) => state.requestFiles);
  const [files, setFiles] = useState<MediaFile[]>([]);
  const references = useMemo(
    () => listMediaReferences(listTopicTerms(catalog, topicId)),
    [catalog, topicId],
  );
  const fileStatuses = useMediaStore(
    useShallow((state) => references.map((reference) => state.getEntry(reference).status)),
  );
  const status = getDownloadStatus(fileStatuses, isOnline);

  useEffect(() => {
    // A failure only omits the size. The request is repeated when `status` changes.
    if (isOnline) fetchTopicFiles(topicId).then(setFiles, () => undefined);
  }, [fetchTopicFiles, topicId, isOnline, status]);

  const cachedReferences = references.filter((_, index) => fileStatuses[index] === 'cached');
  const cachedBytes = sumFileSizes(files, cachedReferences);
  const totalBytes = sumFileSizes(files, references);
  return {
    status,
    progress: totalBytes > 0 ? cachedBytes / totalBytes : 0,
    size: totalBytes > 0 ? { cachedBytes, totalBytes } : undefined,
    startDownload: () => requestFiles(references, 'low'),
  };
}
