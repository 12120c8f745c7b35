// Writes dist/index.js, the module with its threads inside, and dist/editor.js, which it loads when
// the editor is first shown. Run `corepack pnpm build:plugin`, which exports the editor first.
import { copyFileSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { bundler, inlineScript } from '@musical-eq/audio/bundle';

const ROOT = import.meta.dirname;
const EDITOR = `${ROOT}/../mobile/dist-editor`;
const { version, description } = JSON.parse(readFileSync(`${ROOT}/package.json`, 'utf8'));

const descriptor = {
  identifier: 'org.musicalequalizer.plugin',
  name: 'Musical Equalizer',
  vendor: 'Musical Equalizer',
  description,
  version,
  apiVersion: '2.0.0',
  thumbnail: 'thumbnail.png',
  website: '',
  keywords: ['effect', 'equalizer'],
  isInstrument: false,
  hasAudioInput: true,
  hasAudioOutput: true,
  hasAutomationInput: true,
  hasAutomationOutput: false,
  ...Object.fromEntries(
    ['Midi', 'Mpe', 'Osc', 'Sysex'].flatMap((kind) => [
      [`has${kind}Input`, false],
      [`has${kind}Output`, false],
    ]),
  ),
  hasMidiInput: true,
};

/** The exported site as one page, which needs no address of its own and so works on any origin. */
function editorPage() {
  const read = (path, encoding = 'utf8') => readFileSync(`${EDITOR}/${path}`, encoding);
  const withFonts = (script) =>
    script.replace(
      /"(\.?\/assets\/[^"]+\.ttf)"/g,
      (_, path) => `"data:font/ttf;base64,${read(path, 'base64')}"`,
    );
  return read('index.html')
    .replace(/<link rel="(preload|icon)"[^>]*>/g, '')
    .replace(/<link rel="stylesheet" href="(.+?)">/g, (_, path) => `<style>${read(path)}</style>`)
    .replace(/<script src="(.+?)" defer><\/script>/g, (_, path) =>
      inlineScript(withFonts(read(path))),
    );
}

const bundle = bundler(ROOT);
const DESCRIPTOR = JSON.stringify(descriptor);
const [worklet, stream, job] = await Promise.all(
  ['worklet/index', 'workers/spectrum', 'workers/listener'].map((entry) =>
    bundle(entry, { define: { DESCRIPTOR } }),
  ),
);
const index = await bundle('index', {
  define: { DESCRIPTOR, BUNDLED_SCRIPTS: JSON.stringify({ worklet, stream, job }) },
  format: 'esm',
  external: ['./editor.js'],
});

rmSync(`${ROOT}/dist`, { recursive: true, force: true });
mkdirSync(`${ROOT}/dist`);
writeFileSync(`${ROOT}/dist/index.js`, index);
writeFileSync(`${ROOT}/dist/editor.js`, `export default ${JSON.stringify(editorPage())};\n`);
writeFileSync(`${ROOT}/dist/descriptor.json`, DESCRIPTOR);
copyFileSync(`${ROOT}/${descriptor.thumbnail}`, `${ROOT}/dist/${descriptor.thumbnail}`);
