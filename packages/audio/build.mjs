import { mkdirSync, writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';

process.chdir(import.meta.dirname);
mkdirSync('dist', { recursive: true });
buildSync({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/host/index.ts'],
  outfile: 'dist/host.js',
  bundle: true,
  format: 'esm',
});
writeFileSync('dist/page.js', `export const AUDIO_PAGE_HTML = '<!doctype html>';\n`);
