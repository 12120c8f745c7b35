import {
  AudioSample,
  AudioSampleSource,
  Output,
  StreamTarget,
  WavOutputFormat,
  type StreamTargetChunk,
} from 'mediabunny';
import { storeBytes } from '../track/store-track';
import type { Block } from '../track/track';

const PART_BYTES = 4 * 2 ** 20;

/** Writes a 24-bit WAV file into a Blob, holding only a few megabytes of it at a time. */
export async function encodeWav(blocks: AsyncIterable<Block>, sampleRate: number): Promise<Blob> {
  let file = new Blob();
  // Writes come in order, but for the sizes in the header, which are filled in last.
  const write = async ({ data, position }: StreamTargetChunk) => {
    const parts = [
      file.slice(0, position),
      await storeBytes(data),
      file.slice(position + data.length),
    ];
    file = new Blob(parts, { type: 'audio/wav' });
  };
  const output = new Output({
    format: new WavOutputFormat(),
    target: new StreamTarget(new WritableStream({ write }), {
      chunked: true,
      chunkSize: PART_BYTES,
    }),
  });
  const source = new AudioSampleSource({ codec: 'pcm-s24' });
  output.addAudioTrack(source);
  await output.start();

  let written = 0;
  for await (const block of blocks) {
    const frames = block[0].length;
    const data = new Float32Array(block.length * frames);
    block.forEach((samples, channel) => data.set(samples, channel * frames));
    const sample = new AudioSample({
      data,
      format: 'f32-planar',
      numberOfChannels: block.length,
      sampleRate,
      timestamp: written / sampleRate,
    });
    await source.add(sample);
    sample.close();
    written += frames;
  }
  await output.finalize();
  return file;
}
