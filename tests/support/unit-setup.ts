import { setTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import { beforeEach } from 'vitest';

fc.configureGlobal({ seed: Number(process.env.SEED ?? 440) });

// Vitest fails a run if a worker reads no message for a minute, as in a file of long synchronous tests.
beforeEach(() => setTimeout(2));

// The decoders ask which browser they are in, and Node 20 has no answer.
globalThis.navigator ??= { userAgent: 'Node.js' };
