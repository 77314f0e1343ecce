/** Resolves to `response`, or to the response of a later call if that has already arrived. */
type ResolveLatest<Value> = (response: Value | Promise<Value>) => Promise<Value>;

/** Orders responses by sequence number, because the device clock can move backwards. */
export function createResponseSequencer<Value>(): ResolveLatest<Value> {
  let requestCount = 0;
  let latest: { sequenceNumber: number; value: Value } | undefined;

  return async (response) => {
    requestCount += 1;
    const sequenceNumber = requestCount;
    const value = await response;
    if (!latest || sequenceNumber > latest.sequenceNumber) latest = { sequenceNumber, value };
    return latest.value;
  };
}
