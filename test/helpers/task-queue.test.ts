import { setImmediate } from 'node:timers/promises';
import { createTaskQueue } from '@/helpers/task-queue.helper';

test('resolves to the result of the task', async () => {
  expect(await createTaskQueue().enqueue(async () => 42)).toBe(42);
});

test('starts a task only after the previous task has settled', async () => {
  const queue = createTaskQueue();
  const finishedTasks: string[] = [];

  await Promise.all([
    queue.enqueue(async () => {
      await setImmediate();
      finishedTasks.push('slow');
    }),
    queue.enqueue(async () => finishedTasks.push('fast')),
  ]);

  expect(finishedTasks).toEqual(['slow', 'fast']);
});

test('passes the rejection of a task to its caller', async () => {
  const result = createTaskQueue().enqueue(() => Promise.reject(new Error('Disk full')));

  await expect(result).rejects.toThrow('Disk full');
});

test('runs the next task after a rejection', async () => {
  const queue = createTaskQueue();

  const [, secondResult] = await Promise.allSettled([
    queue.enqueue(() => Promise.reject(new Error('Disk full'))),
    queue.enqueue(async () => 'done'),
  ]);

  expect(secondResult).toEqual({ status: 'fulfilled', value: 'done' });
});
