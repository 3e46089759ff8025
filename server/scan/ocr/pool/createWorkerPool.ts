import {
  createWorkerProcess,
  type WorkerProcess,
  type WorkerProcessOptions,
} from './createWorkerProcess';
import { ApiError } from '../../../ApiError';

interface WorkerPoolOptions extends WorkerProcessOptions {
  workerCount: number;
  maxQueueLength: number;
}

interface WorkerPool {
  /** Rejects with `signal.reason` as soon as `signal` aborts. */
  runTask<Result>(method: string, input: unknown, signal?: AbortSignal): Promise<Result>;
  close(): Promise<void>;
}

interface QueuedTask {
  run(worker: WorkerProcess): Promise<void>;
  cancel(reason: unknown): void;
}

/**
 * Has its own queue because a cancelled task keeps its slot in workerpool's. A task that is
 * aborted while it runs is left to finish, which takes less time than restarting its process.
 */
export function createWorkerPool(options: WorkerPoolOptions): WorkerPool {
  const workers = Array.from({ length: options.workerCount }, () => createWorkerProcess(options));
  const idleWorkers = [...workers];
  const queue = new Set<QueuedTask>();

  async function runQueuedTasks(): Promise<void> {
    const worker = idleWorkers.pop();
    if (!worker) return;
    for (const task of queue) {
      queue.delete(task);
      await task.run(worker);
    }
    idleWorkers.push(worker);
  }

  return {
    runTask: <Result>(method: string, input: unknown, signal?: AbortSignal) =>
      new Promise<Result>((resolve, reject) => {
        signal?.throwIfAborted();
        if (queue.size >= options.maxQueueLength) {
          throw new ApiError('server_busy', `${queue.size} scans are already queued`);
        }
        const task: QueuedTask = {
          run: (worker) => worker.runTask<Result>(method, input).then(resolve, reject),
          cancel: (reason) => {
            queue.delete(task);
            reject(reason);
          },
        };
        signal?.addEventListener('abort', () => task.cancel(signal.reason));
        queue.add(task);
        void runQueuedTasks();
      }),
    async close() {
      queue.forEach((task) => task.cancel(new ApiError('server_busy', 'The server is closing')));
      await Promise.all(workers.map((worker) => worker.close()));
    },
  };
}
