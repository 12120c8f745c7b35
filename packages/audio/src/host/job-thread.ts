import { wrap, type Endpoint, type Remote } from 'comlink';
import type { JobWorker } from '../workers/job';
import { scriptUrl } from './scripts';

export interface JobThread {
  remote: Remote<JobWorker>;
  end(): void;
}

/**
 * Comlink holds an endpoint for as long as its remote lives. So once the worker has ended, nothing
 * may lead from the endpoint to the remote's owner, or both stay for ever, with their Blobs. That
 * rules out listeners, and closures that share a scope with the owner's.
 */
const endpointOf = (worker: Worker, signal: AbortSignal): Endpoint => ({
  postMessage: worker.postMessage.bind(worker),
  addEventListener: (type, listener) => worker.addEventListener(type, listener, { signal }),
  removeEventListener: worker.removeEventListener.bind(worker),
});

export function startJobThread(onError: (error: Error) => void): JobThread {
  const worker = new Worker(scriptUrl('job'));
  const listening = new AbortController();
  const { signal } = listening;
  worker.addEventListener('error', ({ message }) => onError(new Error(message)), { signal });
  return {
    remote: wrap(endpointOf(worker, signal)),
    end() {
      worker.terminate();
      // The default reason is an error, whose stack trace would lead to the owner.
      listening.abort('ended');
    },
  };
}
