/**
 * Like Promise.all, but rejects only after every task has settled, so that no task is still
 * running when writeQueue starts the next action.
 */
export async function awaitAllTasks(tasks: Array<Promise<void>>): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
