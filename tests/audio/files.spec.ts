import { readFileSync } from 'node:fs';
import { CHUNK_BYTES, MAX_FILE_BYTES, MAX_TRACK_MINUTES } from '../../packages/audio/src/messages';
import { expect, test } from './support/fixtures';
import { differenceDb, noise, readWav, sineDb, tone, wav } from './support/sound';

const codeOf = async (job) => (await job).code;

/** A silent 8-bit mono WAV file at 8 kHz, which is small for its length. */
function longWav(seconds) {
  const header = wav(8000, new Float64Array(0)).subarray(0, 44);
  const file = Buffer.concat([header, Buffer.alloc(seconds * 8000, 128)]);
  file.writeUInt32LE(file.length - 8, 4);
  file.writeUInt16LE(1, 20);
  file.writeUInt32LE(8000, 28);
  file.writeUInt16LE(1, 32);
  file.writeUInt16LE(8, 34);
  file.writeUInt32LE(file.length - 44, 40);
  return file;
}

/** Runs of empty frames, each 24 ms of stereo at 48 kHz, as a bit rate in kbit/s and a count. */
const silentMp3 = (...runs) =>
  Buffer.concat(
    runs.map(([kbps, count]) => {
      const frame = Buffer.alloc(3 * kbps);
      frame.set([0xff, 0xfb, { 32: 0x14, 128: 0x94, 320: 0xe4 }[kbps]]);
      return Buffer.alloc(count * frame.length, frame);
    }),
  );

test('a bad file names its cause, and what was loaded plays on', async ({ host }) => {
  const good = wav(48_000, tone(1000, -20, 1, 48_000));
  await host.open(good);
  host.send({ type: 'loop', enabled: true }, { type: 'play' });

  const unknownCodec = Buffer.from(good);
  unknownCodec.writeUInt16LE(0x1234, 20);
  const junk = Buffer.from(Uint8Array.from(noise(4, 48_000), (sample) => sample * 1e5));
  const cases = [
    ['empty', Buffer.alloc(0)],
    ['empty', wav(48_000, new Float64Array(0))],
    ['notAudio', Buffer.from('Dear diary, this is not a song.\n'.repeat(100))],
    ['notAudio', Buffer.from('a')],
    ['notAudio', junk],
    ['notAudio', readFileSync('package.json')],
    ['cutShort', good.subarray(0, 100_000)],
    ['unsupportedFormat', unknownCodec],
    ['cutShort', Buffer.concat([Buffer.from('caff\0\x01\0\0desc'), Buffer.alloc(999)])],
  ];
  for (const [code, file] of cases) expect.soft(await codeOf(host.open(file))).toBe(code);
  expect(await codeOf(host.open(good.subarray(0, 5000), 'main', good.length))).toBe('unreadable');

  expect(host.last('status').status.playing).toBe(true);
  expect(sineDb((await host.listen(0.2))[0])).toBeCloseTo(-20, 1);
});

test('a WAV file from a recorder that could not fill in its sizes opens whole', async ({
  host,
}) => {
  for (const placeholder of [0, 0x7ffff024, 0xffffffff]) {
    const file = longWav(2);
    file.writeUInt32LE(placeholder, 4);
    file.writeUInt32LE(placeholder, 40);
    expect((await host.open(file)).track?.durationSec).toBe(2);
  }
});

test('a file at the length limit opens, and one past it is refused from its header', async ({
  host,
}) => {
  const limitSec = MAX_TRACK_MINUTES * 60;
  expect(await codeOf(host.open(Buffer.alloc(0), 'main', MAX_FILE_BYTES + 1))).toBe('tooLarge');
  expect(await codeOf(host.open(longWav(limitSec + 5)))).toBe('tooLong');
  expect(host.bytesRead).toBe(CHUNK_BYTES);
  expect((await host.open(longWav(limitSec))).track.durationSec).toBe(limitSec);
  expect(host.last('progress').fraction).toBeGreaterThan(0.8);
});

test('a long MP3 file with no header frame opens at its true length, whatever its first bit rate', async ({
  host,
}) => {
  for (const [first, rest] of [
    [32, 128],
    [320, 32],
  ]) {
    const { track } = await host.open(silentMp3([first, 100], [rest, 13_900]));
    expect(track?.durationSec).toBeCloseTo(336, 1);
  }
  expect(await codeOf(host.open(silentMp3([320, 100], [32, 60_000])))).toBe('tooLong');
});

test('surround is mixed down with the centre on both sides', async ({ host }) => {
  const silence = new Float64Array(4800);
  const centre = tone(1000, -6, 0.1, 48_000);
  const { track } = await host.open(
    wav(48_000, silence, silence, centre, silence, silence, silence),
  );
  expect(track.channels).toBe(6);
  const [left, right] = readWav(await host.export()).channels;
  expect(sineDb(left)).toBeCloseTo(-16.7, 1);
  expect(differenceDb(left, right)).toBe(-Infinity);
});

test('a later open cancels an earlier one, and so does cancel', async ({ host }) => {
  const [first, second] = [host.open(longWav(600)), host.open(longWav(1))];
  expect(await codeOf(first)).toBe('cancelled');
  expect((await second).track.durationSec).toBe(1);

  const third = host.open(longWav(600));
  host.send({ type: 'cancel', id: third.id });
  expect(await codeOf(third)).toBe('cancelled');
  expect(readWav(await host.export()).channels[0]).toHaveLength(8000);
});
