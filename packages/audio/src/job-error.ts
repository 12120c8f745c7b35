import type { JobErrorCode } from './messages';

/** A failure with a cause that the app can name. It is all in the message, which survives cloning. */
export class JobError extends Error {
  constructor(code: JobErrorCode, format?: string) {
    super(format ? `${code}:${format}` : code);
    this.name = 'JobError';
  }
}

/** True also for a `JobError` that came from a worker, and so has lost its class. */
export const isJobError = (error: unknown): error is Error =>
  error instanceof Error && error.name === 'JobError';

export function failureOf(error: unknown): {
  code: JobErrorCode;
  format?: string;
  detail?: string;
} {
  if (!isJobError(error)) return { code: 'unexpected', detail: String(error) };
  const [code, format] = error.message.split(':');
  return { code: code as JobErrorCode, format };
}
