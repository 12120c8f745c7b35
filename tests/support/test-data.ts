import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/** Recordings that may not be shipped with the project live in a folder outside it. */
const folder = resolve(process.env.TEST_DATA ?? '../shared');

export const hasTestData = existsSync(resolve(folder, 'keys/labels.csv'));

export const testData = (...parts) => resolve(folder, ...parts);
