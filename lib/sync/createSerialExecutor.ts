type SerialExecutor = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in the order of submission. A task must not wait for a later one. */
export function createSerialExecutor(): SerialExecutor {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The submitter receives the rejection; the next task only needs to know that this one ended.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
