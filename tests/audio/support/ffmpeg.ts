import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs `use` with the path of a file in a folder of its own. FFmpeg can't seek in a pipe. */
function withPath(name, use) {
  const folder = mkdtempSync(join(tmpdir(), 'eq-ffmpeg-'));
  try {
    return use(join(folder, name));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

const withFile = (bytes, use) =>
  withPath('input', (path) => {
    writeFileSync(path, bytes);
    return use(path);
  });

const ffmpeg = (...args) =>
  execFileSync('ffmpeg', ['-v', 'fatal', ...args], { maxBuffer: 2 ** 30 });

/** Makes a file from FFmpeg's arguments. */
export const make = (extension, ...args) =>
  withPath(`made.${extension}`, (path) => {
    ffmpeg(...args, path);
    return readFileSync(path);
  });

export const convert = (bytes, extension, ...args) =>
  withFile(bytes, (path) => make(extension, '-i', path, ...args));

/** Interleaved floats, in one channel or two. More are mixed with gains that add up to 1. */
export function decode(bytes) {
  const mix =
    'aresample=rematrix_maxval=1:internal_sample_fmt=fltp,aformat=channel_layouts=mono|stereo';
  const raw = withFile(bytes, (path) => ffmpeg('-i', path, '-af', mix, '-f', 'f32le', '-'));
  return new Float32Array(new Uint8Array(raw).buffer);
}

export function tagsOf(bytes) {
  const args = ['-v', 'fatal', '-show_entries', 'format_tags', '-of', 'json'];
  return JSON.parse(withFile(bytes, (path) => execFileSync('ffprobe', [...args, path]))).format
    .tags;
}

/** By FFmpeg's `ebur128` filter. */
export function loudnessOf(bytes) {
  const filter = 'ebur128=peak=true:metadata=1,ametadata=print';
  const log = withFile(bytes, (path) =>
    String(spawnSync('ffmpeg', ['-i', path, '-af', filter, '-f', 'null', '-']).stderr),
  );
  const last = (key) =>
    Number([...log.matchAll(RegExp(`r128\\.${key}=(\\S+)`, 'g'))].at(-1)?.[1] ?? 0);
  const truePeak = Math.max(last('true_peaks_ch0'), last('true_peaks_ch1'));
  return { integratedLufs: last('I'), truePeakDb: 20 * Math.log10(truePeak) };
}
