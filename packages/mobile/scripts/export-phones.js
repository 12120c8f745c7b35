// Writes the iOS and Android bundles to dist-phones, compiled by Hermes as in a release build.
const assert = require('node:assert');
const { execSync } = require('node:child_process');
const { readFileSync } = require('node:fs');
const os = require('node:os');

const FOLDER = 'dist-phones';
const EXPORT = `corepack pnpm expo export --platform ios --platform android --output-dir ${FOLDER}`;
const BYTECODE_MAGIC = 'c61fbc03c103191f';

// It runs beside the browser tests, in the time that they spend listening.
os.setPriority(os.constants.priority.PRIORITY_LOW);

if (process.platform === 'linux' && process.arch !== 'x64') {
  console.warn(`Hermes has no compiler for Linux on ${process.arch}: the bundles stay JavaScript.`);
  execSync(`${EXPORT} --no-bytecode`, { stdio: 'inherit' });
} else {
  execSync(EXPORT, { stdio: 'inherit' });
  const { ios, android } = JSON.parse(readFileSync(`${FOLDER}/metadata.json`)).fileMetadata;
  for (const { bundle } of [ios, android]) {
    const magic = readFileSync(`${FOLDER}/${bundle}`).toString('hex', 0, 8);
    assert.equal(magic, BYTECODE_MAGIC, `${bundle} is not Hermes bytecode`);
  }
}
