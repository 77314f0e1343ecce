export type DownloadPriority = 'high' | 'low';

interface DownloadQueue<Item> {
  /** An item that is already waiting keeps one entry, and a high priority moves it forward. */
  enqueueItems(items: readonly Item[], priority: DownloadPriority): void;
  clearWaitingItems(): void;
}

interface DownloadQueueOptions<Item> {
  concurrency: number;
  getKey: (item: Item) => string;
  /** Must not reject. */
  downloadItem: (item: Item) => Promise<void>;
}

export function createDownloadQueue<Item>({
  concurrency,
  getKey,
  downloadItem,
}: DownloadQueueOptions<Item>): DownloadQueue<Item> {
  const activeKeys = new Set<string>();
  let waitingItems = new Map<string, Item>();

  function startDownloads(): void {
    for (const [key, item] of waitingItems) {
      if (activeKeys.size >= concurrency) return;
      waitingItems.delete(key);
      activeKeys.add(key);
      void downloadItem(item).then(() => {
        activeKeys.delete(key);
        startDownloads();
      });
    }
  }

  return {
    enqueueItems(items, priority) {
      const entries = items
        .map((item) => [getKey(item), item] as const)
        .filter(([key]) => !activeKeys.has(key));
      waitingItems = new Map(
        priority === 'high' ? [...entries, ...waitingItems] : [...waitingItems, ...entries],
      );
      startDownloads();
    },
    clearWaitingItems: () => waitingItems.clear(),
  };
}
