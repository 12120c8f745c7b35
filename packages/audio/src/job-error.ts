import type { JobErrorCode } from './messages';

/** A failure with a cause that the app can name. The code is the message, so it survives cloning. */
export class JobError extends Error {
  constructor(code: JobErrorCode) {
    super(code);
    this.name = 'JobError';
  }
}

/** True also for a `JobError` that came from a worker, and so has lost its class. */
export const isJobError = (error: unknown): error is { message: JobErrorCode } =>
  error instanceof Error && error.name === 'JobError';

export const errorCode = (error: unknown): JobErrorCode =>
  isJobError(error) ? error.message : 'unexpected';
