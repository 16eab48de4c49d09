export interface TaskQueue {
  /** Runs task after every previously enqueued task has settled. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
}
