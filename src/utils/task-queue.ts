export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Tasks run one at a time, in order. A rejected task does not affect the next. */
export const createTaskQueue = (): EnqueueTask => {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
};
