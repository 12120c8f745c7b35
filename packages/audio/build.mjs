// Bundles the host with its three threads inside: dist/host.js for the web app, and dist/page.js,
// the same host as one HTML page, for the web view on phones.
import { mkdirSync, writeFileSync } from 'node:fs';
import { bundler, inlineScript } from './bundle.mjs';

const ROOT = import.meta.dirname;

/** The page may run its own code and nothing else, and can reach no network. */
const POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:; worker-src blob:; media-src blob:";

const bundle = bundler(ROOT);
const [worklet, stream, job] = await Promise.all([
  bundle('worklet/index'),
  bundle('workers/stream'),
  // The WebAssembly decoders extend `Worker` as they load, which older Safari lacks in a worker.
  bundle('workers/job', { define: { Worker: 'Object' } }),
]);
const define = { BUNDLED_SCRIPTS: JSON.stringify({ worklet, stream, job }) };
const host = await bundle('host/index', { define, format: 'esm' });
const script = await bundle('page/index', { define });

const html = [
  '<!doctype html><meta charset="utf-8">',
  `<meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
  inlineScript(script),
].join('');

mkdirSync(`${ROOT}/dist`, { recursive: true });
writeFileSync(`${ROOT}/dist/host.js`, host);
writeFileSync(`${ROOT}/dist/page.js`, `export const AUDIO_PAGE_HTML = ${JSON.stringify(html)};\n`);
