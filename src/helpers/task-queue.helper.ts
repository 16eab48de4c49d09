import type { TaskQueue } from '@/interfaces/task-queue.interface';

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    enqueue(task) {
      const result = lastTask.then(task);
      // The caller receives the rejection through result; later tasks still run.
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
