import { JobError } from '../job-error';
import { splitLeadingTags, splitTrailingTags } from '../tags/outer-tags';
import { probeAiff } from './aiff';
import { probeCaf } from './caf';
import { readText, type FileBytes } from './file-bytes';
import { measureFlac, scanFlac } from './flac';
import { openInput, probeMedia } from './media';
import { probeMp3 } from './mp3';
import { checkOgg } from './ogg';
import type { Probe } from './probe';
import { probeWav } from './wav';

async function probeFlac(tagged: FileBytes): Promise<Probe> {
  const { rest: file } = await splitTrailingTags(tagged);
  const { audio, frames } = await measureFlac(file);
  const { facts, ...probe } = await probeMedia(file);
  const durationSec = frames ? frames / facts.sampleRate : facts.durationSec;
  return {
    ...probe,
    facts: { ...facts, durationSec, shortestSec: durationSec - 0.001 },
    async scan(onCoded) {
      const isIntact = await scanFlac(audio, onCoded);
      return frames && isIntact ? { delaySec: 0, durationSec } : null;
    },
  };
}

const CONTAINERS: [signature: RegExp, probe: (file: FileBytes) => Promise<Probe>][] = [
  [/^(RIFF|RIFX|RF64|BW64)....WAVE/s, probeWav],
  [/^FORM....AIF[FC]/s, probeAiff],
  [/^caff/, probeCaf],
  [/^fLaC/, probeFlac],
  [/^OggS/, (file) => checkOgg(file).then(() => probeMedia(file))],
  // MP4 and QuickTime, then Matroska and WebM.
  [/^\0...(ftyp|moov|mdat|wide|free)/s, (file) => probeMedia(file)],
  [/^.E\xdf\xa3/s, (file) => probeMedia(file)],
];

/** Audio and video that is not read here, by how it begins. */
const UNREAD_FORMATS = {
  '.snd': 'Sun AU',
  'riff.': 'Wave64',
  '0&\xb2u': 'WMA',
  wvpk: 'WavPack',
  'MAC ': 'Monkey’s Audio',
  TTA1: 'TTA',
  MPCK: 'Musepack',
  '#!AMR': 'AMR',
  'DSD ': 'DSD',
  FRM8: 'DSD',
  MThd: 'MIDI',
  FLV: 'Flash video',
  '\0\0\x01\xba': 'MPEG video',
  'G@\0': 'MPEG transport stream',
  'G@\x11': 'MPEG transport stream',
  '\x06\x0e+4': 'MXF',
  '\x0bw': 'AC-3',
  '\x7f\xfe\x80\x01': 'DTS',
};

/** A container's signature decides first, since samples can look like MP3 or AAC frames. */
export async function probeFile(file: FileBytes): Promise<Probe> {
  const { rest: body } = await splitLeadingTags(file);
  const head = await readText(body, 0, 12);
  const container = CONTAINERS.find(([signature]) => signature.test(head));
  if (container) return container[1](body);
  const unread = Object.entries(UNREAD_FORMATS).find(([signature]) => head.startsWith(signature));
  if (unread) throw new JobError('unsupportedFormat', unread[1]);
  if (head.endsWith('AVI ')) throw new JobError('unsupportedFormat', 'AVI');

  const { rest: frames } = await splitTrailingTags(body);
  const mp3 = await probeMp3(frames);
  if (mp3) return mp3;
  if (await openInput(frames).canRead()) return probeMedia(frames);
  throw new JobError(body === file ? 'notAudio' : 'cutShort');
}
