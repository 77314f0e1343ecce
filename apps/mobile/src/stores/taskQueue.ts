type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Creates a function that runs tasks one at a time, in the order of the calls. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
