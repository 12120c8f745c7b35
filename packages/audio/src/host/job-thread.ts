import { wrap, type Remote } from 'comlink';
import type { JobWorker } from '../workers/job';
import { scriptUrl } from './scripts';

export interface JobThread {
  remote: Remote<JobWorker>;
  end(): void;
}

export function startJobThread(onError: (error: Error) => void): JobThread {
  const worker = new Worker(scriptUrl('job'));
  worker.onerror = ({ message }) => onError(new Error(message));
  // Comlink holds its endpoint for as long as `remote` lives. A listener that leads back to the
  // thread's owner would then keep both for ever, with every Blob that the owner holds.
  const listening = new AbortController();
  const remote = wrap<JobWorker>({
    postMessage: worker.postMessage.bind(worker),
    addEventListener: (type, listener) =>
      worker.addEventListener(type, listener, { signal: listening.signal }),
    removeEventListener: worker.removeEventListener.bind(worker),
  });
  return {
    remote,
    end() {
      worker.terminate();
      worker.onerror = null;
      // The default reason is an error, whose stack trace would also lead back to the owner.
      listening.abort('ended');
    },
  };
}
