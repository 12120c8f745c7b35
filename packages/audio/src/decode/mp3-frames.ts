// The frames of MPEG audio (layers I to III). Counting them gives the exact length before decoding.
import { byteText } from './file-bytes';

export interface Mp3Frame {
  offset: number;
  sizeBytes: number;
  sampleRate: number;
  channels: number;
  /** Samples for each channel. */
  length: number;
}

/** What a first frame that holds no sound says of the others. */
export interface XingHeader {
  frameCount: number;
  byteCount: number;
  /** The samples that the encoder and decoder add at the start, and that are left at the end. */
  skipAtStart: number;
  skipAtEnd: number;
}

const SAMPLE_RATES = [44_100, 48_000, 32_000];
const LOW_RATE_KBPS = [8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
/** For MPEG-1 and for the later versions, by layer. */
const KBPS = [
  [
    [32, 64, 96, 128, 160, 192, 224, 256, 288, 320, 352, 384, 416, 448],
    [32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384],
    [32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
  ],
  [[32, 48, 56, 64, 80, 96, 112, 128, 144, 160, 176, 192, 224, 256], LOW_RATE_KBPS, LOW_RATE_KBPS],
];
const DECODER_DELAY = 529;
/** After junk, this many frames in a row show that the first is no chance pattern. */
const FRAMES_TO_CONFIRM = 4;

export function frameAt(bytes: Uint8Array, offset: number): Mp3Frame | null {
  if (bytes[offset] !== 0xff || !(bytes[offset + 1] >= 0xe0)) return null;
  const rateDivisor = [4, NaN, 2, 1][(bytes[offset + 1] >> 3) & 3];
  const layer = 4 - ((bytes[offset + 1] >> 1) & 3);
  const kbps = KBPS[rateDivisor === 1 ? 0 : 1][layer - 1]?.[(bytes[offset + 2] >> 4) - 1];
  const sampleRate = SAMPLE_RATES[(bytes[offset + 2] >> 2) & 3] / rateDivisor;
  if (!kbps || !sampleRate) return null;

  const length = layer === 1 ? 384 : layer === 3 && rateDivisor > 1 ? 576 : 1152;
  const slotBytes = layer === 1 ? 4 : 1;
  const padding = (bytes[offset + 2] >> 1) & 1;
  const slots = Math.floor((125 * kbps * length) / sampleRate / slotBytes) + padding;
  const channels = bytes[offset + 3] >> 6 === 3 ? 1 : 2;
  return { offset, sizeBytes: slots * slotBytes, sampleRate, channels, length };
}

export const endOf = (frame: Mp3Frame): number => frame.offset + frame.sizeBytes;

function isConfirmed(bytes: Uint8Array, first: Mp3Frame): boolean {
  for (let frame = first, count = 1; count < FRAMES_TO_CONFIRM; count++) {
    // A file of very few frames.
    if (endOf(frame) >= bytes.length - 3 && first.offset === 0) return count > 1;
    const next = frameAt(bytes, endOf(frame));
    if (next?.sampleRate !== first.sampleRate || next.length !== first.length) return false;
    frame = next;
  }
  return true;
}

export function findFrame(bytes: Uint8Array, from: number): Mp3Frame | null {
  for (let at = bytes.indexOf(0xff, from); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const frame = frameAt(bytes, at);
    if (frame && isConfirmed(bytes, frame)) return frame;
  }
  return null;
}

/** Every whole frame from `first` on, passing over tags and junk between them. */
export function listFrames(bytes: Uint8Array, first: Mp3Frame): Mp3Frame[] {
  const frames: Mp3Frame[] = [];
  for (let frame: Mp3Frame | null = first; frame && endOf(frame) <= bytes.length;) {
    frames.push(frame);
    const next = frameAt(bytes, endOf(frame));
    const follows: boolean = next?.sampleRate === frame.sampleRate && next.length === frame.length;
    frame = follows ? next : findFrame(bytes, endOf(frame) - 1);
  }
  return frames;
}

/** Reads a Xing, Info or VBRI header, with LAME's extension for gapless playback. */
export function readXingHeader(bytes: Uint8Array, frame: Mp3Frame): XingHeader | null {
  const body = bytes.slice(frame.offset, endOf(frame));
  const [text, view] = [byteText(body), new DataView(body.buffer)];
  const header = { frameCount: 0, byteCount: 0, skipAtStart: 0, skipAtEnd: 0 };
  if (text.startsWith('VBRI', 36)) {
    return { ...header, byteCount: view.getUint32(46), frameCount: view.getUint32(50) };
  }
  // It follows the side information, whose size depends on the version and the channels.
  const start = [13, 21, 36].find((at) => /^(Xing|Info)/.test(text.slice(at)));
  if (start === undefined) return null;

  const flags = view.getUint32(start + 4);
  let at = start + 8;
  if (flags & 1) header.frameCount = view.getUint32((at += 4) - 4);
  if (flags & 2) header.byteCount = view.getUint32((at += 4) - 4);
  at += (flags & 4 ? 100 : 0) + (flags & 8 ? 4 : 0);
  if (/^(LAME|Lavf|Lavc)/.test(text.slice(at))) {
    header.skipAtStart = (view.getUint16(at + 21) >> 4) + DECODER_DELAY;
    header.skipAtEnd = Math.max(0, (view.getUint16(at + 22) & 0xfff) - DECODER_DELAY);
  }
  return header;
}
