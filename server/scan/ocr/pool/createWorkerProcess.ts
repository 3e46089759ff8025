import workerpool from 'workerpool';

import { apiErrorSchema } from '@core/api/errors';

import { ApiError } from '../../../ApiError';

const WORKER_ENVIRONMENT = {
  ORT_DISABLE_TELEMETRY: '1',
  // These make glibc return freed image buffers to the operating system.
  MALLOC_ARENA_MAX: '2',
  MALLOC_MMAP_THRESHOLD_: '1048576',
};

export interface WorkerProcessOptions {
  /** A TypeScript module that registers its methods with `workerpool.worker`. */
  scriptPath: string;
  /** A process that spends longer on one task is killed. */
  taskTimeoutMs: number;
}

export interface WorkerProcess {
  runTask<Result>(method: string, input: unknown): Promise<Result>;
  close(): Promise<void>;
}

/**
 * Starts one child process, which workerpool replaces after a crash. A worker thread is unsafe:
 * terminating one during ONNX Runtime inference aborts the server.
 */
export function createWorkerProcess({
  scriptPath,
  taskTimeoutMs,
}: WorkerProcessOptions): WorkerProcess {
  // workerpool only sends SIGTERM, which does not end a stopped process.
  let killController: AbortController;
  const pool = workerpool.pool(scriptPath, {
    workerType: 'process',
    minWorkers: 1,
    maxWorkers: 1,
    onCreateWorker: () => {
      killController = new AbortController();
      return {
        forkOpts: {
          // Unlike `--import tsx`, this starts no loader thread.
          execArgv: ['--require', 'tsx/cjs'],
          env: { ...process.env, ...WORKER_ENVIRONMENT },
          serialization: 'advanced',
          // Ctrl-C signals the server's process group, and open scans must still finish.
          detached: true,
          signal: killController.signal,
          killSignal: 'SIGKILL',
        },
      };
    },
  });

  return {
    async runTask(method, input) {
      const taskController = killController;
      const timer = setTimeout(() => {
        taskController.abort(new ApiError('scan_timeout', `OCR exceeded ${taskTimeoutMs} ms`));
      }, taskTimeoutMs);
      try {
        return await pool.exec(method, [input]);
      } catch (error) {
        taskController.signal.throwIfAborted();
        throw restoreApiError(error);
      } finally {
        clearTimeout(timer);
      }
    },
    async close() {
      await pool.terminate(true);
    },
  };
}

/** An error loses its class between processes and keeps its properties. */
function restoreApiError(error: unknown): unknown {
  const { data } = apiErrorSchema.safeParse(error);
  return data ? new ApiError(data.code, data.message) : error;
}
