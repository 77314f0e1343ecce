import { downloadBytes, type Fetch, STALL_TIMEOUT_MS } from './httpDownload';

const URL = 'https://api.test/catalog';

/** Responds with one byte after each delay. */
function createSlowFetch(delaysMs: number[]): Fetch {
  const body = new ReadableStream<Uint8Array<ArrayBuffer>>({
    async start(controller) {
      for (const [index, delayMs] of delaysMs.entries()) {
        await new Promise((resolve) => setTimeout(resolve, delayMs));
        controller.enqueue(Uint8Array.of(index));
      }
      controller.close();
    },
  });
  return async () => ({ ok: true, status: 200, body });
}

beforeEach(() => jest.useFakeTimers());

test('a slow download that keeps making progress completes', async () => {
  const download = downloadBytes(createSlowFetch([9000, 9000, 9000]), URL);

  await jest.advanceTimersByTimeAsync(27_000);

  expect([...(await download)]).toEqual([0, 1, 2]);
});

test('a stall in the body times out', async () => {
  const download = downloadBytes(createSlowFetch([1000, 60_000]), URL).catch(String);

  await jest.advanceTimersByTimeAsync(1000 + STALL_TIMEOUT_MS);

  expect(await download).toMatch('stalled for 10000 ms');
});

test('a request without response headers is aborted at the timeout', async () => {
  const fetch = jest.fn<ReturnType<Fetch>, Parameters<Fetch>>(() => new Promise(() => undefined));
  void downloadBytes(fetch, URL).catch(String);

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(fetch.mock.calls[0]?.[1].signal.aborted).toBe(true);
});
