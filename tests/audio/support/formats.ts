// Files of many kinds, made by FFmpeg, and the check that each opens as FFmpeg decodes it.
import assert from 'node:assert';
import { decode, make } from './ffmpeg';
import { rmsDb } from './sound';

const CHANNEL_COUNTS = {
  mono: 1,
  stereo: 2,
  2.1: 3,
  '3.0': 3,
  '4.0': 4,
  quad: 4,
  3.1: 4,
  '5.0': 5,
  5.1: 6,
  '6.0': 6,
  6.1: 7,
  7.1: 8,
};

/** Of a tone for each channel, with `t` in seconds. A square wave decodes past full scale once lossy. */
const CONTENTS = {
  quiet: (tone) => `0.002*${tone}+0.00002*random(0)`,
  fading: (tone) => `0.8*exp(-14*t)*${tone}`,
  loud: (tone) => `0.98*tanh(40*${tone})`,
};

/** The three contents in a row, or one of them alone. No two channels have the same pitch. */
export function makeFile(
  kind,
  { layout = 'stereo', rate = 48_000, content = null, seconds = 1.23 } = {},
) {
  const [extension, codec, ...more] = kind.split(' ');
  const channels = Array.from({ length: CHANNEL_COUNTS[layout] }, (_, channel) => {
    const tone = `sin(2*PI*${[220, 330, 415, 70, 587, 740, 880, 1175][channel]}*t)`;
    const [quiet, fading, loud] = Object.values(CONTENTS).map((of) => of(tone));
    const all = `if(lt(t,0.3),${quiet},if(lt(t,0.6),${loud},${fading.replace('*t)', '*(t-0.6))')}))`;
    return content ? CONTENTS[content](tone) : all;
  });
  const source = `aevalsrc='${channels.join('|')}':c=${layout}:s=${rate}:d=${seconds}`;
  return make(extension, '-f', 'lavfi', '-i', source, '-c:a', codec, ...more);
}

/** Lossy decoders agree only so far. FFmpeg keeps the padding of an MP4 file's last packet. */
export const toleranceOf = (kind) => ({
  errorDb: /aac|mp2|opus/.test(kind) ? -60 : -110,
  slackFrames: { 'm4a aac': 1024, 'mp4 libmp3lame': 1152 }[kind] ?? 0,
});

/** `slackFrames` allows for padding at the end, which decoders trim differently. */
export async function expectAsFfmpeg(host, name, file, { errorDb = -110, slackFrames = 0 } = {}) {
  const end = await host.open(file);
  assert(end.track, `${name}: ${JSON.stringify(end)}`);
  const [ours, theirs] = [await host.decoded(), decode(file)];
  const extraFrames = (ours.length - theirs.length) / Math.min(2, end.track.channels);
  assert(Math.abs(extraFrames) <= slackFrames, `${name}: ${extraFrames} frames too many`);
  const foundDb = rmsDb(theirs.slice(0, ours.length).map((sample, i) => sample - ours[i]));
  assert(foundDb < errorDb, `${name}: an error of ${foundDb} dB`);
}
