/** Applies to the response headers and to each pause in the body, not to the whole download. */
export const STALL_TIMEOUT_MS = 10_000;

export type Fetch = (
  url: string,
  options: { signal: AbortSignal },
) => Promise<Pick<Response, 'ok' | 'status' | 'body'>>;

export async function downloadBytes(fetch: Fetch, url: string): Promise<Uint8Array<ArrayBuffer>> {
  const abortController = new AbortController();

  function applyTimeout<Result>(operation: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(new Error(`GET ${url} stalled for ${STALL_TIMEOUT_MS} ms.`));
        abortController.abort();
      }, STALL_TIMEOUT_MS);
      void operation.then(resolve, reject).finally(() => clearTimeout(timer));
    });
  }

  const response = await applyTimeout(fetch(url, { signal: abortController.signal }));
  if (!response.ok || !response.body) {
    throw new Error(`GET ${url} returned status ${response.status}.`);
  }

  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  for (;;) {
    const { done, value } = await applyTimeout(reader.read());
    if (done) return concatenateChunks(chunks);
    chunks.push(value);
  }
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
